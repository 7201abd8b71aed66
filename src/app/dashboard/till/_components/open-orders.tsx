import { stageOf } from "@houselights/core/kitchen/orders";
import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { countItems, formatWait, isOpen, qtyToMake, wantedQty } from "@houselights/core/kitchen/ticket-state";
import { formatMoney, type Region } from "@houselights/core/venues/formats";
import { clsx } from "clsx";
import { Check, CookingPot } from "lucide-react";
import { type ReactNode, useState } from "react";
import { markOrderServedAction } from "@/actions/till";
import { useServerTime } from "@/components/live/server-clock";
import { ActionButton } from "@/components/ui/action-button";
import { Button } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import type { OpenOrder } from "@/lib/kitchen/open-orders";
import { VoidModal } from "./void-modal";

const FIRST_SHOWN = 36;

interface OrderContext {
  stationNames: Record<string, string>;
  region: Region;
  onAddTo?: (order: OpenOrder) => void;
}

function Wait({ ticket }: { ticket: Ticket }): ReactNode {
  return <span className="t4-medium text-fg-neutral-muted tabular-nums">{formatWait(ticket, useServerTime())}</span>;
}

function StationProgress({ name = "Removed station", tickets }: { name?: string; tickets: Ticket[] }): ReactNode {
  const wanted = countItems(tickets, wantedQty);
  const stage = stageOf(tickets);
  const words = {
    ready: "Done",
    cancelled: "Voided",
    cooking: `${wanted - countItems(tickets, qtyToMake)} of ${wanted}`,
  };
  return (
    <li className="wrap-anywhere">
      <p className="flex justify-between gap-x2 t3-bold">
        {name}{" "}
        <span className={clsx("shrink-0 tabular-nums", stage === "ready" && "text-fg-positive")}>{words[stage]}</span>
      </p>
      {tickets
        .flatMap(({ items }) => items)
        .map((item) => (
          <p
            key={item.id}
            className={clsx("t3-regular text-fg-neutral-muted", wantedQty(item) === 0 && "line-through")}
          >
            {wantedQty(item) || item.qty} × {item.name}
          </p>
        ))}
    </li>
  );
}

function OrderCard({ order, stationNames, region, onAddTo }: OrderContext & { order: OpenOrder }): ReactNode {
  const { id, number, label, tickets, totalMinor } = order;
  const [isVoiding, setVoiding] = useState(false);
  const stage = stageOf(tickets);
  const oldest = tickets.find(isOpen);
  return (
    <article
      aria-label={`Order ${number}`}
      className={clsx(
        "flex min-w-0 flex-col gap-x3 rounded-r3 border p-x4",
        stage === "ready" && "border-stroke-positive-solid",
      )}
    >
      <header className="flex items-baseline gap-x2">
        <h3 className="min-w-0 grow t5-bold">
          #{number} <span className="font-medium">{label}</span>
        </h3>
        {stage === "cooking" && oldest && <Wait ticket={oldest} />}
        {stage === "ready" && <Tag tint="positive">Ready</Tag>}
        {stage === "cancelled" && <Tag tint="critical">Cancelled</Tag>}
      </header>
      <ul className="grid grow content-start gap-x2">
        {[...new Set(tickets.map(({ stationId }) => stationId))].map((station) => (
          <StationProgress
            key={station}
            name={stationNames[station]}
            tickets={tickets.filter(({ stationId }) => stationId === station)}
          />
        ))}
      </ul>
      {stage !== "cancelled" && (
        <footer className="flex flex-wrap items-center gap-x1_5">
          <b className="grow tabular-nums">{totalMinor !== null && formatMoney(totalMinor, region)}</b>
          {onAddTo && (
            <Button size="small" onClick={() => onAddTo(order)}>
              Add items
            </Button>
          )}
          <Button size="small" aria-haspopup="dialog" onClick={() => setVoiding(true)}>
            Void
          </Button>
          {stage === "ready" && (
            <ActionButton look="dark" className="w-full" icon={<Check />} action={markOrderServedAction} input={{ id }}>
              Served
            </ActionButton>
          )}
        </footer>
      )}
      {isVoiding && <VoidModal order={order} onClose={() => setVoiding(false)} />}
    </article>
  );
}

export function OpenOrders({ orders, ...context }: OrderContext & { orders: OpenOrder[] }): ReactNode {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const readiness = ({ tickets }: OpenOrder): number => Number(stageOf(tickets) === "ready");
  return (
    <Panel title="Open orders" count={orders.length}>
      {orders.length > 0 ? (
        <div className="grid grid-cols-[repeat(auto-fill,minmax(15rem,1fr))] gap-x3">
          {orders
            .toSorted((a, b) => readiness(b) - readiness(a))
            .slice(0, shown)
            .map((order) => (
              <OrderCard key={order.id} order={order} {...context} />
            ))}
        </div>
      ) : (
        <EmptyHint
          icon={CookingPot}
          title="Nothing in the kitchen"
          hint="Send an order, and follow it here until it is ready."
        />
      )}
      {orders.length > shown && (
        <Button className="mt-x3 w-full" onClick={() => setShown(Infinity)}>
          Show {orders.length - shown} more
        </Button>
      )}
    </Panel>
  );
}
