import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { Frame } from "@/components/layout/frame";
import { ServerClock } from "@/components/live/server-clock";
import { now } from "@/lib/runtime/runtime";

export default async function DashboardLayout({ children }: { children: ReactNode }): Promise<ReactNode> {
  const { name, role, venue } = await staffWhoMay("dashboard.open");
  return (
    // The key drops every half-filled form when another tab moves this session to another venue.
    <ServerClock key={venue.id} serverTime={now().getTime()}>
      <Frame viewer={{ name, role, venueName: venue.name }} counts={{}}>
        {children}
      </Frame>
    </ServerClock>
  );
}
