import { MINUTE } from "@houselights/core/common/time";
import { afterEach, expect, vi } from "vitest";
import { test } from "@dev/testing/fixtures";
import { openStation } from "@dev/testing/station";
import { clearStation } from "@/lib/kitchen/station-loads";
import { runtime } from "@/lib/runtime/runtime";
import { kitchenServices } from "@/server/device-api/kitchen";
import { startCook } from "./cook";

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

const showing = (count) => (board) => board.openTickets === count;

/** Takes a snapshot now. The screen doesn't get it until the result is called. */
async function delayedSnapshot({ screen }) {
  const reply = await screen.device.api("get", "/tickets");
  let deliver;
  vi.spyOn(screen.device, "api").mockReturnValueOnce(new Promise((resolve) => (deliver = resolve)));
  const refreshing = screen.refresh();
  return () => {
    deliver(reply);
    return refreshing;
  };
}

test("a slow snapshot neither removes a newer ticket nor undoes a newer change", async ({ server, venue }) => {
  const grill = await openStation(venue);
  const first = await grill.order();
  const cook = await startCook(server, venue, grill);
  const deliver = await delayedSnapshot(cook);
  await venue.api.patch(`/ticket-items/${first.items[0].id}`, { voidedQty: 2 });
  await grill.order();
  await cook.sees(({ open }) => open.length === 2 && open[0].version === 2);

  await deliver();
  expect(cook.board().open).toEqual(await grill.tickets());
});

test("on reconnecting, a ticket closed elsewhere goes for good, and a new one comes", async ({ server, venue }) => {
  const grill = await openStation(venue);
  await grill.order();
  const cook = await startCook(server, venue, grill);
  const deliver = await delayedSnapshot(cook);
  await cook.goOffline();
  await clearStation(venue.owner, grill);
  server.clock.advance(6 * MINUTE);
  const next = await grill.order();

  await cook.goOnline();
  await cook.sees(({ open }) => open[0].id === next.id);
  await deliver();
  expect(cook.board()).toMatchObject({ open: [next], bumped: [] });
});

test("a ticket whose event was lost is found within 30 seconds", async ({ server, venue }) => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const grill = await openStation(venue);
  const cook = await startCook(server, venue, grill);
  vi.spyOn(runtime(), "publish").mockReturnValue();
  const ticket = await grill.order();

  vi.advanceTimersByTime(29_000);
  await cook.sees(showing(1));
  expect(cook.board().open).toEqual([ticket]);
});

test("a bumped card doesn't come back when its receipt outruns the changed ticket", async ({ server, venue }) => {
  const grill = await openStation(venue);
  const ticket = await grill.order();
  const cook = await startCook(server, venue, grill);
  vi.spyOn(kitchenServices, "takeTap").mockResolvedValue({ result: "applied" });
  cook.screen.bump(ticket.id);
  await cook.screen.flush();
  await cook.screen.refresh();
  expect(cook.board()).toMatchObject({ open: [], queuedTaps: 0 });

  await cook.goOffline();
  await cook.restart();
  expect(cook.board()).toMatchObject({ open: [], bumped: [{ id: ticket.id }] });
});

test("a new ticket chimes and a void sounds trouble, but the cook's own taps are silent", async ({ server, venue }) => {
  const grill = await openStation(venue);
  await grill.order();
  const cook = await startCook(server, venue, grill);
  const ticket = await grill.order();
  await cook.sees(showing(2));
  await venue.api.patch(`/ticket-items/${ticket.items[0].id}`, { voidedQty: 2 });
  await cook.sees(({ open }) => open[1].version === 2);

  cook.screen.bump(ticket.id);
  cook.screen.recall(ticket.id);
  await cook.screen.flush();
  await cook.screen.refresh();
  expect(cook.screen.played).toEqual(["arrival", "trouble"]);
});
