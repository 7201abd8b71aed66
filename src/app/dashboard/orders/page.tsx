import { orderQuerySchema } from "@houselights/core/sales/order-schemas";
import { formatDateTime, formatMoney } from "@houselights/core/venues/formats";
import { ReceiptText } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { type PageInput, readPageInput } from "@/actions/support/page-input";
import { Aside, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { ListToolbar, PageLinks, PillFilter } from "@/components/ui/list-controls";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { listOrders } from "@/lib/sales/order-history";
import { GuestLink } from "../_components/guest-link";
import { SettleOrder } from "../_components/settle-order";

export const metadata: Metadata = { title: "Orders" };

const STATUS_NAMES = { unpaid: "Unpaid", paid: "Paid", cancelled: "Cancelled" };
const STATUS_TINTS = { paid: "positive", cancelled: "neutral" } as const;

export default async function OrdersPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("desk.operate");
  const orders = await listOrders(staff, await readPageInput(orderQuerySchema, page));
  return (
    <>
      <PageHeading title="Orders" description="Visits and packs ordered at the kiosk or sold at the desk." />
      <ListToolbar>
        <PillFilter label="Status" name="status" options={{ "": "All", ...STATUS_NAMES }} />
      </ListToolbar>
      <Panel flush>
        <DataTable
          label="Orders"
          rows={orders.items}
          rowKey={({ id }) => id}
          empty={
            <EmptyHint
              icon={ReceiptText}
              title="No orders"
              hint="Guests can order at the kiosk once a product is on sale."
            />
          }
          onPhone={["Guest", "Total", "No.", "Status"]}
          columns={[
            {
              heading: "No.",
              cell: ({ number }) => (
                <span className="tabular-nums sm:font-bold">
                  <span className="sm:hidden">Order </span>
                  {number}
                </span>
              ),
            },
            { heading: "When", minor: true, cell: ({ createdAt }) => formatDateTime(createdAt, staff.venue) },
            {
              heading: "Guest",
              cell: ({ guestId, guestName, friends }) => (
                <>
                  <GuestLink id={guestId} name={guestName} />
                  {friends.length > 0 && <Aside>With {friends.map(({ name }) => name).join(", ")}</Aside>}
                </>
              ),
            },
            {
              heading: "Product",
              minor: true,
              cell: ({ friends, productName }) => `${1 + friends.length} × ${productName}`,
            },
            { heading: "Total", kind: "number", cell: ({ totalMinor }) => formatMoney(totalMinor, staff.venue) },
            {
              heading: "Status",
              kind: "actions",
              cell: (order) =>
                order.status === "unpaid" ? (
                  <SettleOrder order={order} region={staff.venue} />
                ) : (
                  <Tag tint={STATUS_TINTS[order.status]}>{STATUS_NAMES[order.status]}</Tag>
                ),
            },
          ]}
        />
        <PageLinks nextCursor={orders.nextCursor} />
      </Panel>
    </>
  );
}
