import { DAY } from "@houselights/core/common/time";
import { ticketColour } from "@houselights/core/kitchen/ticket-state";
import { expect } from "vitest";
import { createDice } from "@dev/dice";
import { test } from "@dev/testing/fixtures";
import { listStations } from "@/lib/kitchen/stations";
import { db } from "@/lib/runtime/runtime";
import { seedKitchen } from "../kitchen";

test("the demo grill has a ticket of each colour, and weeks of history", async ({ server, venue }) => {
  await seedKitchen({ owner: venue.owner, clock: server.clock, dice: createDice(7) });
  const grill = (await listStations(venue.owner)).items.find(({ name }) => name === "Grill");
  const { body } = await (await venue.pair({ role: "kitchen", stationId: grill.id })).get("/tickets");

  expect(body.items.map((ticket) => ticketColour(ticket, grill, Date.now()))).toEqual([
    "red",
    "amber",
    "green",
    "green",
  ]);
  expect(await db().ticket.count({ where: { bumpedAt: { lt: new Date(Date.now() - 21 * DAY) } } })).toBeGreaterThan(
    100,
  );
});
