import type { ReactNode } from "react";
import { KioskFrame } from "~/features/kiosk/kiosk-frame";
import { useVisitState } from "~/features/kiosk/use-visit";
import { KIOSK_ROUTES, routeOf } from "~/features/kiosk/visit/steps";
import { GuardedStack } from "~/lib/guarded-stack";

export default function KioskLayout(): ReactNode {
  return (
    <KioskFrame>
      <GuardedStack routes={KIOSK_ROUTES} open={[useVisitState(({ step }) => routeOf(step))]} />
    </KioskFrame>
  );
}
