import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { KioskFrame } from "~/features/kiosk/kiosk-frame";
import { useVisitState } from "~/features/kiosk/use-visit";
import { FIXED_STACK } from "~/lib/fixed-stack";

const ROUTES = ["home", "result"] as const;

/** Only the visit's own route exists, so there is never a step back to an earlier guest. */
export default function KioskLayout(): ReactNode {
  const current = useVisitState(({ step }) => (step.name === "home" ? "home" : "result"));
  return (
    <KioskFrame>
      <Stack screenOptions={FIXED_STACK}>
        {ROUTES.map((route) => (
          <Stack.Protected key={route} guard={route === current}>
            <Stack.Screen name={route} />
          </Stack.Protected>
        ))}
      </Stack>
    </KioskFrame>
  );
}
