import { fieldRefusal, notFound } from "../common/refusal";
import type { ItemVoid, KitchenOrder, OrderLine } from "./order-schemas";
import type { Ticket, TicketItem } from "./ticket-schemas";
import { isCancelled, isOpen } from "./ticket-state";

export type OrderHead = Omit<KitchenOrder, "tickets">;

/** One ticket for each station that the lines name, all under the order's number. */
export function splitIntoTickets(
  order: OrderHead,
  lines: (OrderLine & { id: string })[],
  arrival: Pick<Ticket, "receivedAt" | "isAddition">,
  newId: () => string,
): Ticket[] {
  return [...new Set(lines.map(({ stationId }) => stationId))].map((stationId) => ({
    id: newId(),
    orderId: order.id,
    orderNumber: String(order.number),
    stationId,
    label: order.label,
    ...arrival,
    status: "open",
    items: lines
      .filter((line) => line.stationId === stationId)
      .map(({ id, name, qty, options = [], note = null }) => ({
        id,
        name,
        qty,
        voidedQty: 0,
        options,
        note,
        bumpedAt: null,
      })),
    bumpedAt: null,
    turnedAt: null,
    closedItemIds: [],
    tapIds: [],
    version: 1,
  }));
}

/** The order that these tickets belong to. No tickets means no such order. */
export function orderOf(tickets: Ticket[]): KitchenOrder {
  const [first] = tickets;
  if (!first) throw notFound("order");
  return { id: first.orderId, number: Number(first.orderNumber), label: first.label, tickets };
}

export type OrderStage = "cooking" | "ready" | "cancelled";

/** A cancelled ticket that its cook has yet to clear doesn't hold up the rest of the order. */
export function stageOf(tickets: Ticket[]): OrderStage {
  const wanted = tickets.filter((ticket) => !isCancelled(ticket));
  if (wanted.length === 0) return "cancelled";
  return wanted.some(isOpen) ? "cooking" : "ready";
}

function voidItem(item: TicketItem, voidedQty: number = item.voidedQty): TicketItem {
  if (voidedQty > item.qty) throw fieldRefusal("voidedQty", `The line has only ${item.qty}.`);
  if (voidedQty < item.voidedQty && item.bumpedAt) {
    throw fieldRefusal("voidedQty", "The kitchen has finished with this line. Order it again.", "conflict");
  }
  return voidedQty === item.voidedQty ? item : { ...item, voidedQty };
}

/** The ticket with each line's voided total set, or nothing if that changes nothing. */
export function applyVoids(ticket: Ticket, voids: ItemVoid[]): Ticket | undefined {
  const items = ticket.items.map((item) => voidItem(item, voids.find(({ id }) => id === item.id)?.voidedQty));
  return items.some((item, index) => item !== ticket.items[index]) ? { ...ticket, items } : undefined;
}
