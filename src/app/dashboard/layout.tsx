import { REFERRAL_REASON_NAMES } from "@houselights/core/checkins/reasons";
import { may } from "@houselights/core/venues/permissions";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { Frame } from "@/components/layout/frame";
import { RefreshOn } from "@/components/live/live-topics";
import { ServerClock } from "@/components/live/server-clock";
import { listWaitingGuests } from "@/lib/checkins/referrals";
import { now } from "@/lib/runtime/runtime";
import { countUnpaidOrders } from "@/lib/sales/order-history";
import { ReferralAlerts } from "./_components/referral-alerts";

export default async function DashboardLayout({ children }: { children: ReactNode }): Promise<ReactNode> {
  const staff = await staffWhoMay("dashboard.open");
  const { name, role, venue } = staff;
  const [waiting, unpaid] = may(role, "desk.operate")
    ? await Promise.all([listWaitingGuests(staff), countUnpaidOrders(staff)])
    : [[], 0];
  const referrals = waiting.map(({ checkIn: { id, reason }, ...guest }) => ({
    id,
    name: guest.name,
    reason: reason && REFERRAL_REASON_NAMES[reason],
  }));
  return (
    // The key drops every half-filled form when another tab moves this session to another venue.
    <ServerClock key={venue.id} serverTime={now().getTime()}>
      <RefreshOn topics={["referrals", "orders"]} />
      <ReferralAlerts referrals={referrals} />
      <Frame viewer={{ name, role, venueName: venue.name }} counts={{ "/dashboard/desk": waiting.length + unpaid }}>
        {children}
      </Frame>
    </ServerClock>
  );
}
