import { formatStopwatch, HOUR, SECOND } from "../common/time";
import type { Ticket, TicketItem } from "./ticket-schemas";

/** A recalled ticket is open again. */
export const isOpen = (ticket: Ticket): boolean => ticket.status !== "bumped";

export const wantedQty = (item: TicketItem): number => item.qty - item.voidedQty;

export const qtyToMake = (item: TicketItem): number => (item.bumpedAt ? 0 : wantedQty(item));

export const isCancelled = (ticket: Ticket): boolean => ticket.items.every((item) => wantedQty(item) === 0);

export function countItems(tickets: Ticket[], qtyOf: (item: TicketItem) => number): number {
  return tickets.flatMap(({ items }) => items).reduce((sum, item) => sum + qtyOf(item), 0);
}

export function oldestFirst(a: Ticket, b: Ticket): number {
  if (a.receivedAt !== b.receivedAt) return a.receivedAt < b.receivedAt ? -1 : 1;
  return Number(a.orderNumber) - Number(b.orderNumber) || (a.id < b.id ? -1 : 1);
}

/** "6:07", or "14 h" for a ticket that has been forgotten. */
export function formatWait(ticket: Ticket, now: number): string {
  const waited = now - Date.parse(ticket.receivedAt);
  return waited < 2 * HOUR ? formatStopwatch(waited) : `${Math.floor(waited / HOUR)} h`;
}

export const DEFAULT_THRESHOLDS = { amberAfterSeconds: 300, redAfterSeconds: 600 };
export type Thresholds = typeof DEFAULT_THRESHOLDS;

export type TicketColour = "green" | "amber" | "red";

/** Goes by the whole seconds that the card shows, so 5:00 and 10:00 are both amber. */
export function ticketColour(ticket: Ticket, thresholds: Thresholds, now: number): TicketColour {
  const seconds = Math.floor((now - Date.parse(ticket.receivedAt)) / SECOND);
  if (seconds > thresholds.redAfterSeconds) return "red";
  return seconds >= thresholds.amberAfterSeconds ? "amber" : "green";
}

export interface AllDayCount {
  name: string;
  qty: number;
}

/** Everything still to make, most first. */
export function allDayCounts(tickets: Ticket[]): AllDayCount[] {
  const totals = new Map<string, number>();
  for (const item of tickets.flatMap(({ items }) => items)) {
    if (qtyToMake(item) > 0) totals.set(item.name, (totals.get(item.name) ?? 0) + qtyToMake(item));
  }
  return [...totals].map(([name, qty]) => ({ name, qty })).sort((a, b) => b.qty - a.qty || (a.name < b.name ? -1 : 1));
}
