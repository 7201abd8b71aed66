import { MINUTE } from "@houselights/core/common/time";
import { Refusal } from "@houselights/core/common/refusal";
import { lastBumped } from "@houselights/core/kitchen/taps";
import { afterEach, expect, vi } from "vitest";
import { test } from "@dev/testing/fixtures";
import { until } from "@dev/testing/headless-tablet";
import { openStation } from "@dev/testing/station";
import { kitchenServices } from "@/server/device-api/kitchen";
import { startCook } from "./cook";

afterEach(() => vi.restoreAllMocks());

const drained = ({ queuedTaps }) => queuedTaps === 0;

async function withTicket(server, venue, parts) {
  const grill = await openStation(venue);
  const ticket = await grill.order();
  return { grill, ticket, cook: await startCook(server, venue, grill, parts) };
}

test("bump, recall, bump ends the same online and offline, even an hour later", async ({ server, venue }) => {
  const { grill, ticket: online, cook } = await withTicket(server, venue);
  const offline = await grill.order();
  await cook.sees(({ openTickets }) => openTickets === 2);
  const taps = ["bump", "recall", "bump"];

  for (const kind of taps) {
    cook.screen[kind](online.id);
    await cook.sees(drained);
  }
  await cook.goOffline();
  for (const kind of taps) cook.screen[kind](offline.id);
  expect(cook.board()).toMatchObject({ open: [], queuedTaps: 3 });
  server.clock.advance(60 * MINUTE);
  await cook.goOnline();
  await cook.sees(drained);

  expect(await grill.tickets()).toMatchObject(Array(2).fill({ status: "bumped", version: 4 }));
});

test("a tablet ten minutes wrong stamps its taps, and times its recall, by the server", async ({ server, venue }) => {
  const { grill, ticket, cook } = await withTicket(server, venue, { localNow: () => Date.now() - 10 * MINUTE });
  cook.screen.bump(ticket.id);
  await cook.sees(drained);

  const [stored] = await grill.tickets();
  expect(Math.abs(Date.parse(stored.turnedAt) - Date.now())).toBeLessThan(MINUTE);
  expect(lastBumped([stored], cook.screen.device.clock.now() + 4 * MINUTE)).toBe(stored);
  expect(lastBumped([stored], cook.screen.device.clock.now() + 6 * MINUTE)).toBeUndefined();
});

test("a tap shows at once, but isn't sent until it has been stored", async ({ server, venue }) => {
  const { grill, ticket, cook } = await withTicket(server, venue);
  const add = vi.spyOn(cook.screen.taps, "add").mockRejectedValue(new Error("The disk is busy."));
  cook.screen.bump(ticket.id);
  cook.screen.bump(ticket.id);
  expect(cook.board()).toMatchObject({ open: [], queuedTaps: 1 });
  await cook.screen.flush();
  expect(await grill.tickets()).toEqual([ticket]);

  add.mockRestore();
  await cook.screen.flush();
  expect(await grill.tickets()).toMatchObject([{ status: "bumped" }]);
});

test("the queue waits at a server fault, and goes on by itself", async ({ server, venue }) => {
  const { grill, ticket, cook } = await withTicket(server, venue);
  const fault = vi.spyOn(kitchenServices, "takeTap").mockRejectedValue(new Refusal("unavailable", "Try again."));
  cook.screen.bump(ticket.id);
  cook.screen.recall(ticket.id);
  await cook.sees(({ isStalled }) => isStalled);
  expect(fault.mock.calls.every(([, { kind }]) => kind === "bump")).toBe(true);
  expect(await cook.screen.taps.load()).toHaveLength(2);

  fault.mockRestore();
  await cook.sees((board) => drained(board) && !board.isStalled);
  expect(await grill.tickets()).toMatchObject([{ status: "recalled" }]);
});

test("a tap that can never apply blocks nothing", async ({ server, venue }) => {
  const { grill, ticket, cook } = await withTicket(server, venue);
  await cook.goOffline();
  await cook.screen.taps.add({ id: "damaged", kind: "bump", ticketId: "nonsense", at: "never" });
  cook.screen.bump(ticket.id);
  await cook.screen.flush();
  await cook.restart();
  expect(cook.board()).toMatchObject({ open: [], queuedTaps: 2 });

  await cook.goOnline();
  await cook.sees(drained);
  expect(await grill.tickets()).toMatchObject([{ status: "bumped" }]);
});

test.for(["another station", "another role"])(
  "the queue still drains after a move to %s",
  async (move, { server, venue }) => {
    const { grill, ticket, cook } = await withTicket(server, venue);
    await grill.order();
    const fault = vi.spyOn(kitchenServices, "takeTap").mockRejectedValue(new Refusal("unavailable", "Try again."));
    cook.screen.bump(ticket.id);
    await cook.assign(move === "another role" ? { role: "kiosk" } : (await openStation(venue, "Bar")).assignment);
    await until(cook.screen.device.store, ({ config }) => config.stationId !== grill.id);
    expect(cook.board()).toMatchObject({ open: [], bumped: [], queuedTaps: 1 });

    fault.mockRestore();
    await cook.screen.flush();
    expect(await grill.tickets()).toMatchObject([{ status: "bumped" }, { status: "open" }]);
  },
);

test("a wipe clears the queue and the cached board", async ({ server, venue }) => {
  const { ticket, cook } = await withTicket(server, venue);
  await cook.goOffline();
  cook.screen.bump(ticket.id, ticket.items[0].id);
  await cook.screen.device.wipe();

  expect(cook.board()).toMatchObject({ open: [], queuedTaps: 0 });
  expect([await cook.screen.taps.load(), [...cook.screen.cache.items.keys()]]).toEqual([[], []]);
});
