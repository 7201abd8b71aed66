import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { lapsedMembership, pack } from "@dev/demo/cast";
import { test } from "@dev/testing/fixtures";
import { createTestVenue } from "@dev/testing/venue";
import { csv, upload } from "@/lib/imports/__tests__/files";
import { rows, sql, sqlTransaction } from "@/lib/runtime/sql";
import { readGuestFile } from "../guest-file";
import { listLookalikes, mergeGuests, TABLES_LINKED_TO_GUESTS } from "../merge";
import { openShop } from "./shop";

test("merging knows every table that points at a guest", async ({ venue: _venue }) => {
  const linked = await rows(sql`
    SELECT relname FROM pg_constraint JOIN pg_class ON pg_class.oid = conrelid
    WHERE confrelid = '"Guest"'::regclass ORDER BY relname`);
  expect(TABLES_LINKED_TO_GUESTS).toEqual(linked.map(({ relname }) => relname));
});

test("the kept record gains the duplicate's history and missing details", async ({ venue }) => {
  const shop = await openShop(venue);
  const kept = await venue.addGuest({ email: "maya@example.com", memberNumber: "0042", holds: [lapsedMembership()] });
  const typed = { name: "May Thompson", email: "may@work.example", phone: "07700 900101", dateOfBirth: "1990-06-01" };
  const { body: duplicate } = await shop.kiosk.post("/guests", {
    ...typed,
    id: randomUUID(),
    termsAcceptedAt: new Date(),
  });
  await shop.pay(await shop.order(duplicate));
  await shop.checkIn(duplicate);
  const unpaid = await shop.order(await venue.addGuest({ name: "Leo Brandt" }), [
    { name: typed.name, contact: typed.email },
  ]);

  await mergeGuests(venue.owner, { id: kept.id, duplicateId: duplicate.id });
  await shop.pay(unpaid);

  const { name, email, memberNumber, qrCode } = kept;
  expect(await readGuestFile(venue.owner, kept)).toMatchObject({
    guest: { name, email, memberNumber, qrCode, phone: "+447700900101", dateOfBirth: "1990-06-01", termsVersion: 1 },
    entitlements: { length: 3 },
    checkIns: [{ status: "done" }],
    orders: [{ status: "paid" }],
  });
  expect((await venue.api.get("/guests?q=thompson")).body.items).toMatchObject([{ id: kept.id }]);
  expect(await shop.checkIn(kept)).toMatchObject({ reason: "duplicate" });
});

test("two waiting referrals become one", async ({ venue }) => {
  const shop = await openShop(venue);
  const [kept, duplicate] = [await venue.addGuest(), await venue.addGuest()];
  const [referral] = [await shop.checkIn(kept), await shop.checkIn(duplicate)];
  await mergeGuests(venue.owner, { id: kept.id, duplicateId: duplicate.id });
  expect((await shop.kiosk.get("/checkins?status=pending_staff")).body.items).toMatchObject([{ id: referral.id }]);
});

test("merging both ways at once leaves one guest with every pass", async ({ venue }) => {
  const [a, b] = [await venue.addGuest({ holds: [pack(3)] }), await venue.addGuest({ holds: [pack(4)] })];
  const outcomes = await Promise.allSettled([
    mergeGuests(venue.owner, { id: a.id, duplicateId: b.id }),
    mergeGuests(venue.owner, { id: b.id, duplicateId: a.id }),
  ]);
  expect(outcomes.flatMap(({ reason }) => reason?.failure.code ?? [])).toEqual(["not_found"]);
  expect((await venue.api.get("/guests")).body.items).toMatchObject([{ entitlements: { length: 2 } }]);
});

test("a pass that is still being imported isn't lost", async ({ venue }) => {
  const [kept, duplicate] = [await venue.addGuest(), await venue.addGuest()];
  const merge = () => mergeGuests(venue.owner, { id: kept.id, duplicateId: duplicate.id });
  await sqlTransaction(async (importing) => {
    await importing.rows(sql`
      INSERT INTO "Entitlement" (id, "venueId", "guestId", type, label, "validFrom", "validTo", "createdAt")
      VALUES (${randomUUID()}, ${venue.owner.venue.id}, ${duplicate.id}, 'pass', 'Imported', now(), now(), now())`);
    await expect(merge()).rejects.toThrow("An import is changing this guest");
  });
  await merge();
  expect((await readGuestFile(venue.owner, kept)).entitlements).toMatchObject([{ label: "Imported" }]);
});

test("only the venue's own guests are suggested or merged", async ({ server, venue }) => {
  const guest = await venue.addGuest({ name: "Zoë Hart", phone: "07700 900777" });
  const stranger = await (await createTestVenue(server)).addGuest({ name: guest.name });
  for (const sketch of [{ name: "ZOE HART" }, { name: "Z. Hart", phone: guest.phone }, { name: "Leo Brandt" }]) {
    await venue.addGuest(sketch);
  }
  expect((await listLookalikes(venue.owner, guest)).map(({ name }) => name)).toEqual(["ZOE HART", "Z. Hart"]);
  await expect(mergeGuests(venue.owner, { id: guest.id, duplicateId: stranger.id })).rejects.toThrow("doesn't exist");
});

test.for(["00417", ""])(
  "a file that still lists the duplicate, as number '%s', adds nobody and restores no visit",
  async (number, { venue }) => {
    const file = csv("Member number,Name,Email,Plan,Visits left", `${number},May Thompson,may@work.example,Pack,5`);
    const shop = await openShop(venue);
    await upload(venue, file);
    const [duplicate] = (await venue.api.get("/guests")).body.items;
    const kept = await venue.addGuest({ email: "maya@example.com" });
    await mergeGuests(venue.owner, { id: kept.id, duplicateId: duplicate.id });
    await shop.checkIn(kept);

    expect((await upload(venue, file)).body).toEqual({ created: 0, updated: 0, unchanged: 1, problems: [] });
    expect((await venue.api.get("/guests")).body.items).toMatchObject([
      { name: kept.name, entitlements: [{ visitsLeft: 4 }] },
    ]);

    expect((await readGuestFile(venue.owner, kept)).mergedRecords).toMatchObject([{ email: "may@work.example" }]);
    await venue.api.delete(`/guests/${kept.id}`);
    expect(await rows(sql`SELECT FROM "FormerIdentity" WHERE "guestId" = ${kept.id}`)).toEqual([]);
  },
);
