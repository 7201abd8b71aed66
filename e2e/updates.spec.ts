import { MINUTE, SECOND } from "@houselights/core/common/time";
import { atVenueTime, venueDate } from "@houselights/core/venues/calendar";
import { randomUUID } from "node:crypto";
import { tinyExport } from "@dev/testing/releases";
import { readScreen } from "@/lib/screens/screens";
import { publishRelease } from "@/lib/updates/releases";
import { test as base, expect, openPage } from "./support/fixtures";

const test = base.extend({
  /** Pairs a tablet at seven in the evening, and has it download an update. */
  tabletWithUpdate: async ({ server, venue, pairTablet }, provide) => {
    const { timeZone } = venue.owner.venue;
    server.clock.set(atVenueTime(venueDate(new Date(), timeZone), "19:00", timeZone));

    await provide(async (assignment) => {
      const runtimeVersion = randomUUID();
      const release = await publishRelease(tinyExport(server.url, runtimeVersion), () => "", "");
      const tablet = await pairTablet(assignment, { time: server.clock.now() });
      await tablet.goto(new URL(`/?runtime=${runtimeVersion}`, tablet.url()).href);

      async function expectHealth(expected) {
        const readHealth = async () => (await readScreen(venue.owner, { id: tablet.deviceId })).health ?? {};
        await expect.poll(readHealth, { intervals: [100], timeout: 30 * SECOND }).toMatchObject(expected);
      }
      await expectHealth({ updates: "waiting", updatePublishedAt: null });

      // Applying starts with a last look at the server, so a tablet that hasn't looked again is holding back.
      await tablet.evaluate(() => {
        const send = window.fetch;
        window.holdingBack = true;
        window.fetch = (url, options) => {
          if (String(url).endsWith("/updates/manifest")) window.holdingBack = false;
          return send(url, options);
        };
      });
      return Object.assign(tablet, {
        async expectHeldBackAfter(time) {
          await tablet.clock.fastForward(time);
          expect(await tablet.evaluate(() => window.holdingBack)).toBe(true);
        },
        async expectRestartAfter(time) {
          await Promise.all([tablet.waitForEvent("load"), tablet.clock.fastForward(time)]);
        },
        expectUpdated: () => expectHealth({ updates: "current", updatePublishedAt: release.createdAt.toISOString() }),
      });
    });
  },
});

async function sendOrderToGrill(venue) {
  const { id: stationId } = (await venue.api.post("/stations", { name: "Grill" })).body;
  const items = ["Cheeseburger", "Halloumi wrap"].map((name) => ({ stationId, name, qty: 1 }));
  await venue.api.post("/kitchen-orders", { id: randomUUID(), label: "Table 4", items });
  return { role: "kitchen", stationId };
}

test("a touch holds an update back, and two quiet minutes let it in", async ({ tabletWithUpdate, dashboard }) => {
  const tablet = await tabletWithUpdate({ role: "kiosk" });
  await openPage(dashboard, "/dashboard/screens");
  await expect(dashboard.getByText("Update waiting")).toBeVisible();

  for (let touches = 0; touches < 3; touches++) {
    await tablet.getByText("Scan your code").click();
    await tablet.expectHeldBackAfter(90 * SECOND);
  }
  await tablet.expectRestartAfter(30 * SECOND);

  await tablet.expectUpdated();
  await expect(tablet.getByText("Scan your code")).toBeVisible();
  await expect(dashboard.getByText("update of")).toBeVisible();
  await expect(dashboard.getByText("Update waiting")).toBeHidden();
});

test("an open ticket holds an update back until it is bumped", async ({ tabletWithUpdate, venue }) => {
  const tablet = await tabletWithUpdate(await sendOrderToGrill(venue));
  await expect(tablet.getByText("Table 4")).toBeVisible();

  await tablet.expectHeldBackAfter(3 * MINUTE);
  await tablet.getByText("Table 4").click();
  await tablet.expectHeldBackAfter(MINUTE);
  await tablet.expectRestartAfter(MINUTE);

  await tablet.expectUpdated();
  await expect(tablet.getByText("Grill", { exact: true })).toBeVisible();
});

test("a live match holds an update back until full time", async ({ tabletWithUpdate, venue, server }) => {
  const league = (await venue.api.post("/leagues", { name: "Tuesday fives" })).body;
  const fixture = { home: "Rovers", away: "Wanderers", startAt: server.clock.now(), status: "live" };
  const match = (await venue.api.post(`/leagues/${league.id}/matches`, fixture)).body;
  const tablet = await tabletWithUpdate({ role: "scoreboard", leagueIds: [league.id] });
  await expect(tablet.getByText("Wanderers")).toBeVisible();

  await tablet.expectHeldBackAfter(10 * MINUTE);
  await venue.api.patch(`/matches/${match.id}`, { status: "finished" });

  await tablet.expectUpdated();
  await expect(tablet.getByText("Wanderers")).toBeVisible();
});

test("the nightly window lets an update past open tickets, and queued bumps survive it", async ({
  tabletWithUpdate,
  venue,
  dashboard,
}) => {
  await openPage(dashboard, "/dashboard/settings");
  const panel = dashboard.getByRole("region", { name: "Nightly update window" });
  await panel.getByLabel("From").fill("05:00");
  await panel.getByRole("button", { name: "Set window" }).click();
  await expect(panel.getByText("Choose a different time from the start.")).toBeVisible();
  await panel.getByLabel("From").fill("19:10");
  await panel.getByRole("button", { name: "Set window" }).click();
  await expect(dashboard.getByText("Update window saved")).toBeVisible();

  const atTheGrill = await sendOrderToGrill(venue);
  const tablet = await tabletWithUpdate(atTheGrill);
  await expect(tablet.getByText("Table 4")).toBeVisible();
  tablet.network.set("cut");
  await tablet.getByText("Cheeseburger").first().click();
  await expect(tablet.getByText("1 queued")).toBeVisible();

  await tablet.expectHeldBackAfter(5 * MINUTE);
  await tablet.expectRestartAfter(5 * MINUTE);

  await expect(tablet.getByText("1 queued")).toBeVisible();
  tablet.network.set("open");
  await tablet.expectUpdated();
  const neighbour = await venue.pair(atTheGrill);
  await expect.poll(async () => (await neighbour.get("/tickets")).body.items[0].items[0].bumpedAt).toBeTruthy();
});
