import { MINUTE } from "../common/time";
import type { Tap, Ticket, TicketItem } from "./ticket-schemas";
import { isOpen, wantedQty } from "./ticket-state";

export const RECALL_WINDOW = 5 * MINUTE;

const timeOf = (instant: string | null): number => (instant ? Date.parse(instant) : -Infinity);
const toInstant = (time: number): string => new Date(time).toISOString();
const latestBump = (items: TicketItem[]): number => Math.max(...items.map(({ bumpedAt }) => timeOf(bumpedAt)));

function stamp(items: TicketItem[], ids: string[], bumpedAt: string | null): TicketItem[] {
  return items.map((item) => (ids.includes(item.id) ? { ...item, bumpedAt } : item));
}

function bump(ticket: Ticket, { itemId }: Tap, at: number, now: number): Ticket | undefined {
  const waiting = ticket.items.filter(({ bumpedAt }) => !bumpedAt);
  const tapped = waiting.find(({ id }) => id === itemId);
  if (!isOpen(ticket) || (itemId && !tapped)) return undefined;

  const madeAt = toInstant(Math.min(at, now));
  if (tapped) {
    // Voided lines leave with the last thing to make, but tapping one mustn't hide the others.
    const left = waiting.filter((item) => item !== tapped && (wantedQty(item) > 0 || wantedQty(tapped) === 0));
    if (left.length > 0) return { ...ticket, items: stamp(ticket.items, [tapped.id], madeAt) };
  }
  const closedItemIds = waiting.map(({ id }) => id);
  const items = stamp(ticket.items, closedItemIds, madeAt);
  const bumpedAt = toInstant(Math.max(timeOf(ticket.receivedAt), latestBump(items)));
  return { ...ticket, status: "bumped", items, closedItemIds, bumpedAt, turnedAt: toInstant(at) };
}

function recall(ticket: Ticket, { itemId }: Tap, at: number): Ticket | undefined {
  const follows = (bumpedAt: string | null): boolean =>
    at >= timeOf(bumpedAt) && at - timeOf(bumpedAt) <= RECALL_WINDOW;
  const turnedAt = toInstant(at);

  if (itemId) {
    const canUndo = isOpen(ticket) && ticket.items.some(({ id, bumpedAt }) => id === itemId && follows(bumpedAt));
    return canUndo ? { ...ticket, items: stamp(ticket.items, [itemId], null), turnedAt } : undefined;
  }
  if (isOpen(ticket) || !follows(ticket.turnedAt)) return undefined;
  const items = stamp(ticket.items, ticket.closedItemIds, null);
  return { ...ticket, status: "recalled", items, closedItemIds: [], bumpedAt: null, turnedAt };
}

/**
 * The ticket after a bump or recall, or nothing if the tap is to be ignored. Only the taps' own times
 * decide, so the outcome is the same however late they arrive. Raising the version is left to the server.
 */
export function applyTap(ticket: Ticket, tap: Tap, now: number): Ticket | undefined {
  const at = timeOf(tap.at);
  if ((tap.id && ticket.tapIds.includes(tap.id)) || at < timeOf(ticket.turnedAt)) return undefined;
  const changed = tap.kind === "bump" ? bump(ticket, tap, at, now) : recall(ticket, tap, at);
  return changed && tap.id ? { ...changed, tapIds: [...ticket.tapIds, tap.id] } : changed;
}

/** Screens' clocks differ a little, and a tap must come after whatever the cook could see when making it. */
export function nextTapTime(ticket: Ticket, now: number): string {
  return toInstant(Math.max(now, timeOf(ticket.turnedAt) + 1, latestBump(ticket.items) + 1));
}

/** Open, or bumped so lately that it can still be recalled. */
export function isInPlay(ticket: Ticket, now: number): boolean {
  return isOpen(ticket) || now - timeOf(ticket.bumpedAt) <= RECALL_WINDOW;
}

/** The ticket that "Recall last" would bring back. */
export function lastBumped(tickets: Ticket[], now: number): Ticket | undefined {
  const recallable = tickets.filter((ticket) => !isOpen(ticket) && now - timeOf(ticket.turnedAt) <= RECALL_WINDOW);
  return recallable.sort((a, b) => timeOf(b.turnedAt) - timeOf(a.turnedAt))[0];
}
