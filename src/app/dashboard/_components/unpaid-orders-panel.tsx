import { formatMoney } from "@houselights/core/venues/formats";
import { ReceiptText } from "lucide-react";
import type { ReactNode } from "react";
import { ButtonLink } from "@/components/ui/button";
import { Aside } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import { listOrders } from "@/lib/sales/order-history";
import type { Actor } from "@/lib/venues/actor";
import { GuestLink } from "./guest-link";
import { SettleOrder } from "./settle-order";

export async function UnpaidOrdersPanel({ staff }: { staff: Actor }): Promise<ReactNode> {
  const { items: orders, nextCursor } = await listOrders(staff, { status: "unpaid" });
  return (
    <Panel
      flush
      title="To pay at the counter"
      count={orders.length}
      actions={
        nextCursor && (
          <ButtonLink size="small" href={`/dashboard/orders?status=unpaid&cursor=${nextCursor}`}>
            Older ones
          </ButtonLink>
        )
      }
    >
      {orders.length === 0 && (
        <EmptyHint
          icon={ReceiptText}
          title="Nothing to pay"
          hint="Orders made at the kiosk appear here with their number."
        />
      )}
      <ul>
        {orders.map((order) => (
          <li key={order.id} className="flex flex-wrap items-center gap-x3 border-t px-x5 py-x3_5">
            <span className="grid h-12 min-w-12 place-items-center rounded-r3 bg-bg-neutral-weak px-x2 t7-bold tabular-nums">
              <span className="sr-only">Order</span> {order.number}
            </span>
            <div className="min-w-0 grow basis-40">
              <GuestLink id={order.guestId} name={order.guestName} />
              {order.friends.length > 0 && <Aside>With {order.friends.map(({ name }) => name).join(", ")}</Aside>}
              <Aside>
                {1 + order.friends.length} × {order.productName} ·{" "}
                <b className="text-fg-neutral">{formatMoney(order.totalMinor, staff.venue)}</b>
              </Aside>
            </div>
            <div className="ml-auto flex gap-x1_5">
              <SettleOrder order={order} region={staff.venue} />
            </div>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
