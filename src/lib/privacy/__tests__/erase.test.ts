import { daysUpTo } from "@houselights/core/reports/range";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { membership, pack } from "@dev/demo/cast";
import { daysFromToday } from "@dev/demo/context";
import { nextEvent } from "@dev/testing/clients";
import { test } from "@dev/testing/fixtures";
import { createTestVenue } from "@dev/testing/venue";
import { readReport } from "@/lib/reports/report";
import { raw, rows, sql } from "@/lib/runtime/sql";
import { readOrder } from "@/lib/sales/order-history";
import { cancelOrder, payOrder } from "@/lib/sales/settle-order";
import { readGuestFile } from "../guest-file";
import { openShop } from "./shop";

/** Searches every column of every table, so that a table added later is searched too. */
async function tablesHolding(texts) {
  const holding = [];
  for (const { tablename } of await rows(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)) {
    const patterns = texts.map((text) => `%${text}%`);
    const found = await rows(sql`SELECT FROM "${raw(tablename)}" t WHERE t::text ILIKE ANY(${patterns})`);
    if (found.length > 0) holding.push(tablename);
  }
  return holding.sort();
}

/** Registers, visits, buys for a friend, and is a friend on a paid and on a cancelled order. */
async function liveAFullLife(venue, details) {
  const shop = await openShop(venue);
  const registration = { ...details, id: randomUUID(), termsAcceptedAt: new Date().toISOString() };
  const { body: guest } = await shop.kiosk.post("/guests", registration);
  await venue.api.post(`/guests/${guest.id}/entitlements`, membership({ label: `Party for ${details.name}` }));
  await shop.checkIn(guest);
  await shop.pay(await shop.order(guest, [{ name: "Leo Brandt", contact: "leo@example.com" }]));

  const host = await venue.addGuest({ name: "Omar Haddad" });
  await shop.pay(await shop.order(host, [{ name: details.name.toUpperCase(), contact: details.email }]));
  await cancelOrder(venue.owner, await shop.order(host, [{ name: details.name, contact: details.phone }]));
  return { shop, guest, host };
}

test("an export holds everything on the guest, and names nobody else", async ({ venue }) => {
  const details = { name: "Noor Aziz", email: "noor@example.com", phone: "07700 900321" };
  const { shop, guest, host } = await liveAFullLife(venue, details);
  await shop.order(host, [{ name: "Zain Aziz", contact: details.email }]);

  const file = await readGuestFile(venue.owner, guest);
  expect(file).toMatchObject({
    guest: { ...details, phone: "+447700900321", qrCode: guest.qrCode },
    acceptedTerms: expect.stringContaining("at your own risk"),
    entitlements: { length: 3 },
    checkIns: [{ status: "done", screen: "Front door" }],
    orders: [{ product: "Day pass", people: 2, totalMinor: 2000, currency: "GBP" }],
    namedAsFriend: [{ status: "paid" }, { status: "cancelled" }],
  });
  expect(JSON.stringify(file)).not.toMatch(/Brandt|leo@|Haddad|Zain/);
});

test("erasing leaves no trace in any table, and changes no total", async ({ venue }) => {
  const details = {
    name: "Wilhelmina Quist",
    email: "wq@quist.example",
    phone: "07700 900456",
    dateOfBirth: "1971-03-09",
  };
  const { shop, guest, host } = await liveAFullLife(venue, details);
  await cancelOrder(venue.owner, await shop.order(host, [{ name: "Billie", contact: details.email }]));
  await shop.order(host, [{ name: details.name, contact: details.email }]);
  const traces = ["Quist", "Billie", "7700900456", details.dateOfBirth, guest.memberNumber, guest.qrCode];
  const totals = () => readReport(venue.owner, daysUpTo(daysFromToday(1)));
  const before = await totals();
  expect(await tablesHolding(traces)).toEqual(["Entitlement", "Guest", "OrderFriend"]);

  expect((await venue.api.delete(`/guests/${guest.id}`)).status).toBe(200);

  expect(await tablesHolding(traces)).toEqual([]);
  expect(await totals()).toEqual(before);
  expect(before.sales.byProduct).toMatchObject([{ sold: 4, takenMinor: 4000 }]);
  expect((await venue.api.get(`/guests/${guest.id}`)).status).toBe(404);
  expect((await shop.kiosk.post("/checkins", { id: randomUUID(), guestId: guest.id })).status).toBe(404);
});

test("erasing settles what was waiting, and leaves a relative on the order", async ({ venue }) => {
  const shop = await openShop(venue);
  const contact = "okafors@example.com";
  const [parent, host] = [await venue.addGuest({ name: "Chidi Okafor", email: contact }), await venue.addGuest()];
  const [referral, own] = [await shop.checkIn(parent), await shop.order(parent)];
  const shared = await shop.order(
    host,
    ["Chidi Okafor", "Zara Okafor", "Amara Okafor"].map((name) => ({ name, contact })),
  );
  const decided = nextEvent(await shop.kiosk.connect(), "checkin:decided");

  await venue.api.delete(`/guests/${parent.id}`);

  expect(await decided).toMatchObject({ id: referral.id, status: "rejected" });
  expect(await readOrder(venue.owner, own)).toMatchObject({ status: "cancelled" });
  const paid = await payOrder(venue.owner, { id: shared.id, checkIn: [false, true, false] });
  expect(paid).toMatchObject({ totalMinor: 3000, friends: [{ name: "Zara Okafor" }, { name: "Amara Okafor" }] });
  expect((await venue.api.get("/guests?q=okafor")).body.items).toMatchObject([
    { name: "Amara Okafor", entitlements: [{ visitsLeft: 1 }] },
    { name: "Zara Okafor", entitlements: [{ visitsLeft: 0 }] },
  ]);
});

test("a payment and a check-in that race an erasure don't bring the guest back", async ({ venue }) => {
  const shop = await openShop(venue);
  const host = await venue.addGuest();
  for (let round = 0; round < 5; round++) {
    const guest = await venue.addGuest({ name: "Ingrid Voss", email: "voss@example.com" });
    const order = await shop.order(host, [{ name: guest.name, contact: guest.email }]);
    const [erased, paid] = await Promise.all([
      venue.api.delete(`/guests/${guest.id}`),
      shop.pay(order),
      shop.checkIn(guest),
    ]);
    expect([erased.status, paid.status]).toEqual([200, "paid"]);
  }
  expect(await tablesHolding(["Ingrid Voss", "voss@"])).toEqual([]);
  expect((await venue.api.get("/checkins?status=pending_staff")).body.items).toEqual([]);
});

test("erasing stays inside its venue", async ({ server, venue }) => {
  const elsewhere = await createTestVenue(server);
  const guest = await venue.addGuest({ email: "maya@example.com", holds: [pack(3)] });
  const theirs = await (
    await openShop(elsewhere)
  ).order(await elsewhere.addGuest(), [{ name: guest.name, contact: guest.email }]);

  expect((await elsewhere.api.delete(`/guests/${guest.id}`)).status).toBe(404);
  await expect(readGuestFile(elsewhere.owner, guest)).rejects.toThrow("doesn't exist");
  expect((await venue.api.delete(`/guests/${guest.id}`)).status).toBe(200);
  expect((await readOrder(elsewhere.owner, theirs)).friends).toHaveLength(1);
});
