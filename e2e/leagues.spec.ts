import { HOUR } from "@houselights/core/common/time";
import { hire } from "@dev/open-venue";
import { createTestLeague } from "@dev/testing/leagues";
import { fillIn, press } from "./support/accounts";
import { expect, openPage, signIn, test } from "./support/fixtures";

async function submit(page, label, fields = {}) {
  const dialog = page.getByRole("dialog");
  await fillIn(dialog, fields, label);
  await expect(dialog).toBeHidden();
}

test("a venue sets up a league, generates its fixtures and keeps its table", async ({ venue, dashboard: page }) => {
  const openTab = async (name) => {
    await page.getByRole("link", { name, exact: true }).click();
    await expect(page.getByRole("region", { name, exact: true })).toBeVisible();
  };
  const match = (one, other) =>
    page.getByRole("main").getByRole("listitem").filter({ hasText: one }).filter({ hasText: other });

  await openPage(page, "/dashboard/leagues");
  await press(page, "Add a league");
  await page.getByLabel("Head-to-head").check();
  await press(page, "Use head-to-head earlier");
  await submit(page, "Add league", { Name: "Monday Fives", "Win points": "2" });
  for (const Name of ["Ash", "Birch", "Cedar"]) {
    await press(page, "Add a team");
    await submit(page, "Add team", { Name });
  }
  const [league] = (await venue.api.get("/leagues")).body.items;
  expect(league.tieBreakers).toEqual(["goal_difference", "head_to_head", "goals_for"]);

  await openTab("Fixtures");
  await press(page, "Generate fixtures");
  await page.getByLabel("pitch 1").fill("");
  await press(page, "Generate");
  await expect(page.getByText("Enter the pitch's name.")).toBeVisible();
  await submit(page, "Generate", { "pitch 1": "North" });

  await press(match("Birch", "Cedar"), "Postpone");
  await expect(match("Birch", "Cedar")).toContainText("Postponed");
  await press(match("Birch", "Cedar"), "Move");
  await submit(page, "Move match", { "Kick-off": "2040-07-02T20:15" });
  await expect(match("Birch", "Cedar")).toContainText("2 Jul, 20:15");
  await expect(match("Birch", "Cedar")).not.toContainText("Postponed");

  await press(match("Ash", "Birch"), "Enter result");
  await submit(page, "Save", { Ash: "4", Birch: "1" });
  await press(match("Birch", "Cedar"), "Enter result");
  await submit(page, "Save", { Birch: "1" });
  await press(match("Ash", "Cedar"), "Enter result");
  await page.getByLabel("Forfeited by Ash").check();
  await submit(page, "Save");

  await openTab("Results");
  await expect(match("Ash", "Cedar")).toContainText("Forfeit");
  await press(match("Ash", "Birch"), "Correct result");
  await submit(page, "Save", { Birch: "5" });
  await press(match("Birch", "Cedar"), "Correct result");
  await page.getByLabel("Not played yet").check();
  await submit(page, "Save");
  const { items } = (await venue.api.get(`/leagues/${league.id}/matches`)).body;
  expect(items.at(-1)).toMatchObject({ status: "scheduled", homeScore: 0, awayScore: 0 });

  await openTab("Table");
  await press(page, "Adjust points");
  await page.getByRole("dialog").getByLabel("Team").selectOption("Cedar");
  await submit(page, "Save", { Reason: "Late fees" });

  await expect(page.getByRole("row")).toHaveText([/Pos/, /1Birch.*\+12W/, /2Cedar\*.*\+31W/, /3Ash.*−40LL/]);
  await expect(page.getByText("* Cedar: 1 point deducted (Late fees)")).toBeVisible();
});

test("two people score one match, and a goal whose reply was lost counts once", async ({
  server,
  venue,
  dashboard,
  browser,
  watch,
}) => {
  const league = await createTestLeague(venue);
  const { id } = await league.addMatch({ status: "live" });
  const context = await browser.newContext({ baseURL: server.url, viewport: { width: 390, height: 844 } });
  watch(context);
  await signIn(context, server, (await hire(venue.owner, "scorer")).cookie);
  const phone = await context.newPage();
  let isDeaf = false;
  await phone.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((message) => (isDeaf && message.includes("changed")) || socket.send(message));
  });
  for (const page of [dashboard, phone]) await openPage(page, `/dashboard/scoring/${id}`);
  async function expectScore(...score) {
    for (const page of [dashboard, phone]) await expect(page.getByLabel(/ score$/)).toHaveText(score);
  }

  await Promise.all([press(dashboard, "Goal for Ash"), press(phone, "Goal for Ash")]);
  await expectScore("2", "0");
  await phone.getByRole("button", { name: "Undo" }).first().click();
  await expectScore("1", "0");

  isDeaf = true;
  await phone.route(`**/scoring/${id}*`, async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await press(phone, "Goal for Birch");
  await expect(phone.getByText("That goal may not have arrived.")).toBeVisible();
  await phone.unrouteAll();
  await press(phone, "Send again for Birch");
  await expectScore("1", "1");
  expect(await league.matches()).toMatchObject([{ homeScore: 1, awayScore: 1 }]);

  await phone.goto(`/dashboard/leagues/${league.id}`);
  await expect(phone).toHaveURL(/not-allowed/);
  await context.close();
});

test("a match left running for hours is flagged", async ({ server, venue, dashboard }) => {
  await (await createTestLeague(venue)).addMatch({ status: "live" });
  server.clock.advance(4 * HOUR);

  await openPage(dashboard, "/dashboard/scoring");
  await dashboard.getByRole("link", { name: /Left running/ }).click();

  await expect(dashboard.getByText("This match has been live for hours.")).toBeVisible();
});
