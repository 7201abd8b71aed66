import { tidyCell } from "@houselights/core/imports/cells";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { text } from "node:stream/consumers";
import Papa from "papaparse";
import { expect, vi } from "vitest";
import { test } from "@dev/testing/fixtures";
import { createTestVenue } from "@dev/testing/venue";
import { importFile } from "@/lib/imports/imports";
import { db } from "@/lib/runtime/runtime";
import { exportCheckIns } from "../check-ins";
import { writeCsv } from "../csv";
import { exportGuests } from "../guests";
import { exportOrders } from "../orders";
import { exportTables } from "../tables";

// Each import starts a process, which is slow on a busy machine.
vi.setConfig({ testTimeout: 120_000 });

const rowsOf = async (file) =>
  Papa.parse(await text(file), { header: true, delimiter: ",", skipEmptyLines: true }).data;

test("no text is written as a formula or a number to be rewritten, and all of it reads back", async () => {
  const awkward = fc.string({ unit: fc.constantFrom(..."=+-@'01e,a"), minLength: 1 });
  const property = fc.asyncProperty(awkward, async (value) => {
    const [{ Text }] = await rowsOf(writeCsv([[value]], { Text: (row) => row }));
    expect(Text).not.toMatch(/^[=+\-@]|^0\d+$/);
    expect(tidyCell(Text)).toBe(value);
  });
  await fc.assert(property, { seed: 7, numRuns: 500 });
});

test("the guest export imports unchanged, here or at a new venue, and carries no consent over", async ({ server }) => {
  const region = { country: "US", timeZone: "America/New_York", currency: "USD" };
  const [venue, fresh] = [await createTestVenue(server, region), await createTestVenue(server, region)];
  const details = { name: '=SUM(1,2) "Q"', phone: "+447700900411", memberNumber: "0071", dateOfBirth: "1988-03-04" };
  const { id } = (await venue.api.post("/guests", details)).body;
  await db().guest.update({ where: { id }, data: { termsAcceptedAt: new Date("2026-07-01T16:00Z"), termsVersion: 1 } });
  const pack = { type: "pass", label: "+1 pack", validFrom: "2026-01-01", validTo: "2030-06-30", visitsLeft: 3 };
  for (const plan of [
    pack,
    pack,
    { type: "booking", label: "Court 2", validFrom: "2027-03-01T18:30:12.345Z", validTo: "2027-03-01T20:00:00Z" },
    { type: "membership", label: "5 class club", validFrom: "2026-02-01", validTo: "9999-12-31", status: "suspended" },
  ]) {
    await venue.api.post(`/guests/${id}/entitlements`, plan);
  }
  const bare = (await venue.api.post("/guests", { name: "김민준" })).body;
  await venue.api.patch(`/guests/${bare.id}`, { memberNumber: null });

  const exported = await rowsOf(exportGuests(venue.owner));
  expect(exported).toHaveLength(5);
  expect(exported.find(({ Plan }) => Plan === "'+1 pack")).toMatchObject({
    Name: `'${details.name}`,
    "Member number": "'0071",
    Phone: "'+447700900411",
    "Terms accepted": "2026-07-01 12:00:00",
    "Valid to": "2030-06-30",
  });

  const file = new Blob([await text(exportGuests(venue.owner))]);
  expect(await importFile(venue.owner, { file })).toEqual({ created: 0, updated: 0, unchanged: 2, problems: [] });
  expect(await importFile(fresh.owner, { file })).toEqual({ created: 2, updated: 0, unchanged: 0, problems: [] });
  expect(await rowsOf(exportGuests(fresh.owner))).toEqual(
    exported.map((row) => ({
      ...row,
      "Member number": row["Member number"] || expect.any(String),
      "Terms accepted": "",
      "Plan reference": expect.any(String),
    })),
  );
});

test("an erased guest is left out", async ({ venue }) => {
  await venue.api.delete(`/guests/${(await venue.addGuest()).id}`);
  expect(await rowsOf(exportGuests(venue.owner))).toEqual([]);
});

test("every check-in is exported once, even when more than a batch share one instant", async ({ server, venue }) => {
  const guest = await venue.addGuest();
  const shared = {
    venueId: venue.owner.venue.id,
    guestId: guest.id,
    status: "approved",
    reason: "no_visits",
    createdAt: new Date("2026-07-01T18:30Z"),
  };
  await db().checkIn.createMany({
    data: Array.from({ length: 1200 }, (_, at) => ({ ...shared, id: randomUUID(), decidedBy: `Staff ${at}` })),
  });

  const exported = await rowsOf(exportCheckIns(venue.owner));
  expect(exported).toHaveLength(1200);
  expect(new Set(exported.map((row) => row["Decided by"])).size).toBe(1200);
  expect(exported[0]).toMatchObject({
    Time: "2026-07-01 19:30:00",
    Guest: guest.name,
    Result: "Approved",
    "Referred because": "No visits left",
  });
  expect(await rowsOf(exportCheckIns((await createTestVenue(server)).owner))).toEqual([]);
});

test("orders are exported with their friends and totals", async ({ venue }) => {
  const venueId = venue.owner.venue.id;
  const product = await db().product.create({
    data: { venueId, name: "Day pass", kind: "visit", visits: 1, priceMinor: 625, validDays: 1, position: 0 },
  });
  const friends = { create: { position: 0, name: "@Sam", contact: "sam@example.com" } };
  const order = { id: randomUUID(), venueId, number: 12, people: 2, totalMinor: 1250, createdAt: new Date(), friends };
  await db().counterOrder.create({
    data: {
      ...order,
      guestId: (await venue.addGuest()).id,
      productId: product.id,
      productName: product.name,
      visits: 1,
      validDays: 1,
    },
  });
  expect(await rowsOf(exportOrders(venue.owner))).toMatchObject([
    { Order: "12", Product: "Day pass", Friends: "'@Sam", Total: "12.5", Currency: "GBP", Status: "unpaid" },
  ]);
});

test("league tables are exported in rank order, with negative numbers left as numbers", async ({ venue }) => {
  const { id } = (await venue.api.post("/leagues", { name: "Fives" })).body;
  const match = {
    home: "-Otters-",
    away: "Herons",
    startAt: "2026-07-01T18:30:00Z",
    status: "finished",
    homeScore: 0,
    awayScore: 2,
  };
  await venue.api.post(`/leagues/${id}/matches`, match);
  expect(await rowsOf(exportTables(venue.owner))).toMatchObject([
    { League: "Fives", Rank: "1", Team: "Herons", Points: "3" },
    { Rank: "2", Team: "'-Otters-", "Goal difference": "-2" },
  ]);
});
