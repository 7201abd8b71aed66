import { may } from "@houselights/core/venues/permissions";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { RefreshOn } from "@/components/live/live-topics";
import { Callout } from "@/components/ui/callout";
import { PageHeading } from "@/components/ui/page-heading";
import { readMenu } from "@/lib/kitchen/menu";
import { listOpenOrders, MOST_OPEN_ORDERS } from "@/lib/kitchen/open-orders";
import { listStationLoads } from "@/lib/kitchen/station-loads";
import { UnpaidOrdersPanel } from "../_components/unpaid-orders-panel";
import { Till } from "./_components/till";

export const metadata: Metadata = { title: "Till" };

const EITHER = new Intl.ListFormat("en-GB", { type: "disjunction" });

export default async function TillPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("till.operate");
  const [menu, stations, orders] = await Promise.all([readMenu(staff), listStationLoads(staff), listOpenOrders(staff)]);
  const unwatched = stations.filter(({ screensOnline }) => screensOnline === 0).map(({ name }) => name);
  return (
    <>
      <RefreshOn topics={["tickets", "menu", "screens"]} />
      <PageHeading title="Till" description="Send orders to the kitchen and follow them.">
        {unwatched.length > 0 && (
          <Callout tint="warning">
            No screen is online at {EITHER.format(unwatched)}. Tickets will wait, so tell the cook what you send.
          </Callout>
        )}
      </PageHeading>
      <div className="grid grid-cols-1 gap-x5">
        <Till
          menu={menu.filter(({ items }) => items.length > 0)}
          orders={orders}
          stationNames={Object.fromEntries(stations.map(({ id, name }) => [id, name]))}
          region={staff.venue}
          mayEditMenu={may(staff.role, "kitchen.manage")}
        />
        {orders.length === MOST_OPEN_ORDERS && <Callout>Only the latest {MOST_OPEN_ORDERS} orders are shown.</Callout>}
        <UnpaidOrdersPanel staff={staff} />
      </div>
    </>
  );
}
