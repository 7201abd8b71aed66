import type { ReactNode } from "react";
import { useStore } from "zustand";
import { HotCorner } from "~/features/settings/hot-corner";
import { useStaffPlace } from "~/features/settings/use-staff-access";
import { Shell } from "~/features/shell/shell";
import { GuardedStack } from "~/lib/guarded-stack";
import { useTablet } from "~/lib/tablet";

const ROUTE_OF_ROLE = {
  unpaired: "index",
  unassigned: "waiting",
  kiosk: "(kiosk)",
  kitchen: "(kitchen)/board",
  scoreboard: "(scoreboard)/scores",
};
const ROUTES = [...Object.values(ROUTE_OF_ROLE), "(staff)"];

export default function RootLayout(): ReactNode {
  const role = useStore(useTablet().device.store, ({ config }) => config?.role);
  const isStaffOpen = useStaffPlace() !== undefined;
  return (
    <Shell>
      <GuardedStack routes={ROUTES} open={[ROUTE_OF_ROLE[role ?? "unpaired"], isStaffOpen && "(staff)"]} />
      {role && <HotCorner />}
    </Shell>
  );
}
