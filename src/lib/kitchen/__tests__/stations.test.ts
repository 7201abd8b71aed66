import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { seedMenu } from "@dev/demo/kitchen-menu";
import { nextEvent } from "@dev/testing/clients";
import { test } from "@dev/testing/fixtures";
import { openStation } from "@dev/testing/station";
import { clearStation } from "../station-loads";
import { removeStation } from "../stations";

test("a station starts at five and ten minutes, and needs its own name and red after amber", async ({ venue }) => {
  const grill = { id: randomUUID(), name: "Grill" };
  await venue.api.post("/stations", grill);
  expect((await venue.api.post("/stations", grill)).status).toBe(200);
  expect((await venue.api.post("/stations", { name: "GRILL" })).status).toBe(409);
  const { body } = await venue.api.post("/stations", { name: "Bar", amberAfterSeconds: 600 });
  expect(body.error.fields).toEqual({ redAfterSeconds: "Red has to come later than amber." });
  expect((await venue.api.get("/stations")).body.items).toEqual([
    { ...grill, amberAfterSeconds: 300, redAfterSeconds: 600 },
  ]);
});

test("new thresholds reach the station's screens", async ({ venue }) => {
  const grill = await openStation(venue);
  const socket = await (await venue.pair(grill.assignment)).connect();
  const pushed = nextEvent(socket, "config");
  await venue.api.patch(`/stations/${grill.id}`, { amberAfterSeconds: 90 });
  expect((await pushed).station).toMatchObject({ amberAfterSeconds: 90, redAfterSeconds: 600 });
});

test("a station with open tickets can't be removed, and removing it frees its screens and its name", async ({
  venue,
}) => {
  const grill = await openStation(venue);
  const screen = await venue.pair(grill.assignment);
  await grill.order();
  expect(await venue.api.delete(`/stations/${grill.id}`)).toMatchObject({
    status: 409,
    body: { error: { message: "Grill can't be removed while it has 1 open ticket." } },
  });

  await clearStation(venue.owner, grill);
  expect((await venue.api.delete(`/stations/${grill.id}`)).status).toBe(200);
  expect((await screen.get("/config")).body).toMatchObject({ role: "unassigned", station: null });
  await expect(grill.order()).rejects.toThrow("That station doesn't exist here.");
  expect((await venue.api.post("/stations", { name: "Grill" })).status).toBe(200);
});

test("a station that menu items go to can't be removed", async ({ venue }) => {
  const [{ stationId }] = await seedMenu(venue.owner);
  await expect(removeStation(venue.owner, { id: stationId })).rejects.toThrow("Move Grill's 6 menu items");
});

test("an order and the removal of its station have one winner", async ({ venue }) => {
  for (let round = 0; round < 10; round++) {
    const station = await openStation(venue, `Station ${round}`);
    const outcomes = await Promise.allSettled([removeStation(venue.owner, station), station.order()]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  }
});
