import { MINUTE } from "@houselights/core/common/time";
import { stageOf } from "@houselights/core/kitchen/orders";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test } from "@dev/testing/fixtures";
import { openStation } from "@dev/testing/station";
import { createTestVenue } from "@dev/testing/venue";
import { listOpenOrders, markOrderServed } from "../open-orders";
import { clearStation } from "../station-loads";

const line = (station, more) => ({ stationId: station.id, name: "Chips", qty: 2, ...more });
const orderOf = (...items) => ({ id: randomUUID(), label: "Table 4", items });
const tapOn = (ticket, more) => ({ id: randomUUID(), ticketId: ticket.id, at: new Date().toISOString(), ...more });

test("an order makes one ticket for each station, all under one number", async ({ venue }) => {
  const [grill, bar] = [await openStation(venue), await openStation(venue, "Bar")];
  const awkward = { name: "寿司 🍣", options: ['a "b", {c}', "NULL"], note: "<b>'; --\nback\\slash" };
  const { body } = await venue.api.post("/kitchen-orders", orderOf(line(grill), line(bar), line(grill, awkward)));

  expect(body.tickets).toMatchObject([
    { stationId: grill.id, orderNumber: "1", items: [{ name: "Chips" }, awkward] },
    { stationId: bar.id, orderNumber: "1", items: [{ name: "Chips" }] },
  ]);
  expect((await venue.api.get(`/kitchen-orders/${body.id}`)).body).toEqual(body);
});

test("an order or addition sent many times at once is made once, and takes one number", async ({ venue }) => {
  const grill = await openStation(venue);
  const sendFour = (path, request) =>
    Promise.all([1, 2, 3, 4].map(async () => (await venue.api.post(path, request)).body));

  const [order, ...repeats] = await sendFour("/kitchen-orders", orderOf(line(grill)));
  expect(repeats).toEqual([order, order, order]);
  const [added, ...again] = await sendFour(`/kitchen-orders/${order.id}/additions`, orderOf(line(grill)));
  expect(again).toEqual([added, added, added]);

  await grill.order();
  expect(await grill.tickets()).toMatchObject([
    { orderNumber: "1", isAddition: false },
    { orderNumber: "1", isAddition: true, label: "Table 4" },
    { orderNumber: "2" },
  ]);
});

test("a bad order names its field and stores nothing", async ({ venue }) => {
  const grill = await openStation(venue);
  const refusalOf = async (...items) => (await venue.api.post("/kitchen-orders", orderOf(...items))).body.error;

  expect((await refusalOf()).message).toBe("items: Add at least one item.");
  expect((await refusalOf(line(grill, { qty: 0 }))).fields).toHaveProperty(["items.0.qty"]);
  expect((await refusalOf(...Array(101).fill(line(grill)))).message).toContain("at most 100 lines");
  expect((await refusalOf(line(grill), line({ id: randomUUID() }))).code).toBe("not_found");
  expect(await grill.tickets()).toEqual([]);
  expect((await grill.order()).orderNumber).toBe("1");
});

test("another venue can't read, add to, void or bump an order", async ({ server, venue }) => {
  const grill = await openStation(venue);
  const ticket = await grill.order();
  const rival = await createTestVenue(server);
  const theirs = await openStation(rival);
  const path = `/kitchen-orders/${ticket.orderId}`;

  const answers = await Promise.all([
    rival.api.get(path),
    rival.api.delete(path),
    rival.api.post(`${path}/additions`, orderOf(line(theirs))),
    rival.api.post("/kitchen-orders", orderOf(line(grill))),
    rival.api.patch(`/ticket-items/${ticket.items[0].id}`, { voidedQty: 1 }),
    rival.api.patch(`/stations/${grill.id}`, { name: "Ours" }),
    rival.api.post("/kitchen-orders", { ...orderOf(line(theirs)), id: ticket.orderId }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404, 409]);
  const socket = await (await rival.pair(theirs.assignment)).connect();
  expect(await socket.emitWithAck("bump", tapOn(ticket))).toEqual({ result: "ignored" });
  expect(await grill.tickets()).toEqual([ticket]);
});

test("a void can't exceed its line, and can be taken back only until the line is bumped", async ({ venue }) => {
  const grill = await openStation(venue);
  const [{ id }] = (await grill.order()).items;
  const setVoided = (voidedQty) => venue.api.patch(`/ticket-items/${id}`, { voidedQty });

  expect((await setVoided(5)).body.error.message).toBe("voidedQty: The line has only 4.");
  expect((await setVoided(3)).body).toMatchObject({ id, qty: 4, voidedQty: 3 });
  expect((await setVoided(2)).status).toBe(200);
  await clearStation(venue.owner, grill);
  expect((await setVoided(1)).status).toBe(409);
});

test("taps and a void that race on one ticket all take effect, once", async ({ venue }) => {
  const grill = await openStation(venue);
  const ticket = await grill.order(Array(8).fill({ name: "Chips", qty: 2 }));
  const socket = await (await venue.pair(grill.assignment)).connect();
  const taps = ticket.items.map(({ id }) => tapOn(ticket, { itemId: id }));

  const [, ...receipts] = await Promise.all([
    venue.api.patch(`/ticket-items/${ticket.items[0].id}`, { voidedQty: 1 }),
    ...[...taps, ...taps].map((tap) => socket.emitWithAck("bump", tap)),
  ]);
  expect(receipts.filter(({ result }) => result === "applied")).toHaveLength(8);
  const [stored] = await grill.tickets();
  expect(stored).toMatchObject({ status: "bumped", version: 10 });
  expect(stored.items[0].voidedQty).toBe(1);
});

test("a tap that was ignored stays ignored when it is sent again", async ({ venue }) => {
  const grill = await openStation(venue);
  const ticket = await grill.order();
  const socket = await (await venue.pair(grill.assignment)).connect();
  const early = tapOn(ticket, { at: new Date(Date.now() + MINUTE).toISOString() });

  expect(await socket.emitWithAck("recall", early)).toEqual({ result: "ignored" });
  await socket.emitWithAck("bump", tapOn(ticket));
  expect(await socket.emitWithAck("recall", early)).toEqual({ result: "ignored" });
});

test("an order is ready when every station has bumped, and leaves when served or stale", async ({ server, venue }) => {
  const [grill, bar] = [await openStation(venue), await openStation(venue, "Bar")];
  const { body: order } = await venue.api.post("/kitchen-orders", orderOf(line(grill), line(bar)));
  await venue.api.delete(`/kitchen-orders/${(await bar.order()).orderId}`);
  await grill.order();
  const stages = async () =>
    (await listOpenOrders(venue.owner)).map((each) => `${each.number} ${stageOf(each.tickets)}`);

  await clearStation(venue.owner, grill);
  expect(await stages()).toEqual(["1 cooking", "2 cancelled", "3 ready"]);
  await clearStation(venue.owner, bar);
  expect(await stages()).toEqual(["1 ready", "3 ready"]);
  await markOrderServed(venue.owner, order);
  expect(await stages()).toEqual(["3 ready"]);
  server.clock.advance(31 * MINUTE);
  expect(await stages()).toEqual([]);
});
