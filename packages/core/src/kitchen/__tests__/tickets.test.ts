import { expect, test } from "vitest";
import { applyVoids, splitIntoTickets, stageOf } from "../orders";
import { applyTap, lastBumped, nextTapTime } from "../taps";
import { allDayCounts, DEFAULT_THRESHOLDS, formatWait, isCancelled, ticketColour } from "../ticket-state";

const START = Date.parse("2030-01-31T19:00:00Z");
const after = (seconds) => START + seconds * 1000;
const instant = (seconds) => new Date(after(seconds)).toISOString();

const [TICKET] = splitIntoTickets(
  { id: "order", number: 7, label: "Table 4" },
  [
    { id: "burger", stationId: "grill", name: "Burger", qty: 4 },
    { id: "wrap", stationId: "grill", name: "Wrap", qty: 1 },
  ],
  { receivedAt: instant(0), isAddition: false },
  () => "ticket",
);

const tapping = (kind) => (ticket, seconds, itemId) =>
  applyTap(ticket, { kind, itemId, at: instant(seconds) }, after(3600));
const [bump, recall] = [tapping("bump"), tapping("recall")];
const voided = (ticket, counts) =>
  applyVoids(
    ticket,
    Object.entries(counts).map(([id, voidedQty]) => ({ id, voidedQty })),
  );

test.each([
  [-5, "0:00", "green"],
  [299.9, "4:59", "green"],
  [300, "5:00", "amber"],
  [600, "10:00", "amber"],
  [600.9, "10:00", "amber"],
  [601, "10:01", "red"],
  [50_400, "14 h", "red"],
])("after %d seconds a card reads %s and is %s", (seconds, reading, colour) => {
  expect(formatWait(TICKET, after(seconds))).toBe(reading);
  expect(ticketColour(TICKET, DEFAULT_THRESHOLDS, after(seconds))).toBe(colour);
});

test("a voided line leaves with the last thing to make, and comes back with it", () => {
  const closed = bump(voided(TICKET, { burger: 4 }), 10, "wrap");
  expect(closed.status).toBe("bumped");
  expect(recall(closed, 11).items).toMatchObject([{ voidedQty: 4, bumpedAt: null }, { bumpedAt: null }]);
});

test("a void never closes a ticket, and nor does a late bump of one cancelled line", () => {
  expect(voided(bump(TICKET, 10, "wrap"), { burger: 4 }).status).toBe("open");
  const cancelled = bump(voided(TICKET, { burger: 4, wrap: 1 }), 10, "wrap");
  expect([cancelled.status, isCancelled(cancelled)]).toEqual(["open", true]);
  expect(stageOf([cancelled, bump(TICKET, 10)])).toBe("ready");
});

test("one item's bump can be undone for five minutes, and an earlier bump doesn't redo it", () => {
  const started = bump(TICKET, 10, "wrap");
  expect(recall(started, 311, "wrap")).toBeUndefined();
  expect(recall(started, 20, "burger")).toBeUndefined();
  const undone = recall(started, 310, "wrap");
  expect(undone.items).toEqual(TICKET.items);
  expect(bump(undone, 300, "wrap")).toBeUndefined();
});

test("a wild clock spoils neither the ticket's time nor the next cook's tap", () => {
  expect(bump(TICKET, -9999).bumpedAt).toBe(instant(0));
  const closed = bump(TICKET, 99_999);
  expect(closed.bumpedAt).toBe(instant(3600));
  const recalled = recall(closed, 100_000);
  expect(applyTap(recalled, { kind: "bump", at: nextTapTime(recalled, after(3600)) }, after(3600)).status).toBe(
    "bumped",
  );
});

test("“Recall last” offers the latest bump, for five minutes", () => {
  const tickets = [bump(TICKET, 10), bump(TICKET, 20), TICKET];
  expect(lastBumped(tickets, after(30))).toBe(tickets[1]);
  expect(lastBumped(tickets, after(320))).toBe(tickets[1]);
  expect(lastBumped(tickets, after(321))).toBeUndefined();
});

test("the all-day counts leave out what is bumped or voided", () => {
  expect(allDayCounts([bump(TICKET, 1, "wrap"), voided(TICKET, { burger: 2 }), bump(TICKET, 1)])).toEqual([
    { name: "Burger", qty: 6 },
    { name: "Wrap", qty: 1 },
  ]);
});
