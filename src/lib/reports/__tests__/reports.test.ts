import { MINUTE, SECOND } from "@houselights/core/common/time";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { membership } from "@dev/demo/cast";
import { test } from "@dev/testing/fixtures";
import { createTestVenue } from "@dev/testing/venue";
import { undoCheckIn } from "@/lib/checkins/undo";
import { sendKitchenOrder } from "@/lib/kitchen/send-order";
import { openShop } from "@/lib/privacy/__tests__/shop";
import { cancelOrder } from "@/lib/sales/settle-order";
import { readAttention } from "../attention";
import { readReport, readToday } from "../report";
import { readSetUpProgress } from "../set-up";

const lifeMember = { holds: [membership({ validFrom: "2000-01-01", validTo: "2999-01-01" })] };

test("check-ins go by the venue's trading day and clock, on the night that its clocks go back", async ({
  server,
  venue,
}) => {
  const newYork = await createTestVenue(server, { timeZone: "America/New_York" });
  const shop = await openShop(newYork);
  // 23:30, 01:30, 01:30 again, 03:58 and 04:00.
  for (const time of ["03:30", "05:30", "06:30", "08:58", "09:00"]) {
    server.clock.set(`2030-11-03T${time}:00Z`);
    await shop.checkIn(await newYork.addGuest(lifeMember));
  }
  await (await openShop(venue)).checkIn(await venue.addGuest(lifeMember));

  const { door } = await readReport(newYork.owner, { from: "2030-11-01", to: "2030-11-03" });
  expect(door.byDay.map(({ admitted }) => admitted)).toEqual([0, 4, 1]);
  expect(door.byHour.filter(({ admitted }) => admitted > 0)).toEqual([
    { hour: 4, admitted: 1 },
    { hour: 23, admitted: 1 },
    { hour: 1, admitted: 2 },
    { hour: 3, admitted: 1 },
  ]);

  // A long report is counted in parts, two of which meet at 03:00 that night.
  const year = await readReport(newYork.owner, { from: "2030-05-05", to: "2031-05-03" });
  expect(year.door.byDay.slice(180, 183)).toEqual(door.byDay);
  expect(year.door.byHour).toEqual(door.byHour);
});

test("an approval counts as a check-in, and a rejected, waiting or undone one doesn't", async ({ server, venue }) => {
  server.clock.set("2030-06-01T12:00:00Z");
  const shop = await openShop(venue);
  await shop.checkIn(await venue.addGuest(lifeMember));
  await undoCheckIn(venue.owner, await shop.checkIn(await venue.addGuest(lifeMember)));
  for (const decision of ["approved", "rejected", undefined]) {
    const { id } = await shop.checkIn(await venue.addGuest());
    if (decision) await shop.kiosk.post(`/checkins/${id}/decision`, { decision });
  }
  expect((await readToday(venue.owner)).door.byDay).toMatchObject([{ admitted: 2, referred: 3 }]);
  expect(await readAttention(venue.owner)).toMatchObject({ waitingGuests: 1 });
});

test("a sale counts for each person, on the day that it was paid", async ({ server, venue }) => {
  const shop = await openShop(venue);
  const { body: tenPack } = await venue.api.post("/products", {
    name: "Ten visits",
    kind: "pack",
    visits: 10,
    priceMinor: 8000,
  });
  const guest = await venue.addGuest();
  server.clock.set("2030-06-01T20:00:00Z");
  await shop.pay(await shop.order(guest, [{ name: "Leo Brandt", contact: "leo@example.com" }]));
  await cancelOrder(venue.owner, await shop.order(guest));
  await shop.order(guest);
  const paidLater = await shop.order(guest, [], tenPack);
  server.clock.set("2030-06-02T10:00:00Z");
  await shop.pay(paidLater);

  expect((await readReport(venue.owner, { from: "2030-06-01", to: "2030-06-02" })).sales).toMatchObject({
    byDay: [
      { visit: 2, pack: 0 },
      { visit: 0, pack: 1 },
    ],
    byProduct: [
      { name: "Ten visits", sold: 1, takenMinor: 8000 },
      { name: "Day pass", sold: 2, takenMinor: 2000 },
    ],
  });
  expect(await readAttention(venue.owner)).toMatchObject({ unpaidOrders: 1 });
});

test("ticket times leave out open and cancelled tickets, and a red one needs attention", async ({ server, venue }) => {
  server.clock.set("2030-06-01T12:00:00Z");
  const { body: grill } = await venue.api.post("/stations", { name: "Grill" });
  const cook = await (await venue.pair({ role: "kitchen", stationId: grill.id })).connect();
  const tickets = [];
  for (const label of ["Quick", "Slow", "Cancelled", "Forgotten"]) {
    const items = [{ stationId: grill.id, name: "Burger", qty: 1 }];
    tickets.push(...(await venue.api.post("/kitchen-orders", { id: randomUUID(), label, items })).body.tickets);
  }
  await venue.api.patch(`/ticket-items/${tickets[2].items[0].id}`, { voidedQty: 1 });
  expect(await readAttention(venue.owner)).toMatchObject({ lateTickets: 0 });

  server.clock.advance(10 * MINUTE + SECOND);
  for (const [index, minutes] of [2, 8, 9].entries()) {
    const { id, receivedAt } = tickets[index];
    await cook.emitWithAck("bump", {
      id: randomUUID(),
      ticketId: id,
      at: new Date(Date.parse(receivedAt) + minutes * MINUTE),
    });
  }
  expect((await readToday(venue.owner)).stations).toMatchObject([
    { name: "Grill", tickets: 2, average: 5 * MINUTE, ninthDecile: 8 * MINUTE },
  ]);
  expect(await readAttention(venue.owner)).toMatchObject({ lateTickets: 1 });
  expect(await readSetUpProgress(venue.owner)).toEqual({ movedIn: true, paired: true, opened: true });
});

test("the till's takings are today's orders less their voids", async ({ server, venue }) => {
  const { body: grill } = await venue.api.post("/stations", { name: "Grill" });
  const items = [{ stationId: grill.id, name: "Burger", qty: 4, priceMinor: 850 }];
  const ringUp = () => sendKitchenOrder(venue.owner, { id: randomUUID(), label: "Table 2", items });
  server.clock.set("2030-06-01T02:50:00Z");
  await ringUp();
  server.clock.advance(20 * MINUTE);
  const { tickets } = await ringUp();
  await venue.api.patch(`/ticket-items/${tickets[0].items[0].id}`, { voidedQty: 1 });
  expect((await readToday(venue.owner)).tillMinor).toBe(2550);
});

test("the checklist stays complete when the only screen is unpaired", async ({ venue }) => {
  expect(await readSetUpProgress(venue.owner)).toEqual({ movedIn: false, paired: false, opened: false });
  const shop = await openShop(venue);
  await shop.checkIn(await venue.addGuest(lifeMember));
  await venue.api.delete(`/screens/${shop.kiosk.id}`);
  expect(await readSetUpProgress(venue.owner)).toEqual({ movedIn: true, paired: true, opened: true });
});
