import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import type { Sound } from "~/lib/device/tablet-core";

/** How to tell the cook that the open tickets have changed. A colleague's bump needs no sound. */
export function soundFor(before: Ticket[], after: Ticket[]): Sound | undefined {
  const known = new Map(before.map((ticket) => [ticket.id, ticket]));
  const hasNewVoid = ({ id, items }: Ticket): boolean =>
    items.some(({ voidedQty }, index) => voidedQty !== (known.get(id)?.items[index]?.voidedQty ?? 0));
  if (after.some(hasNewVoid)) return "trouble";
  return after.some(({ id }) => !known.has(id)) ? "arrival" : undefined;
}

/** Whether a card has left its place. One that joins the end moves none. */
export function cardsMoved(before: Ticket[], after: Ticket[]): boolean {
  return before.some(({ id }, index) => after[index]?.id !== id);
}
