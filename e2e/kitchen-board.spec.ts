import { MINUTE } from "@houselights/core/common/time";
import { openStation } from "@dev/testing/station";
import { expect, openPage, test } from "./support/fixtures";
import { bumpedOnServer, card, headerOf, ringUpTableFour, setUpGrill } from "./support/kitchen";

const AMBER = "rgb(218, 177, 86)";

test("role assignment: a waiting screen shows the Grill's board within 5 s", async ({
  dashboard,
  venue,
  pairTablet,
}) => {
  await setUpGrill(venue);
  await ringUpTableFour(dashboard);
  const tablet = await pairTablet({});
  await openPage(dashboard, "/dashboard/screens");
  await dashboard.getByRole("button", { name: "Choose a role" }).click();
  await dashboard.getByRole("radio", { name: "Kitchen display" }).check();
  await dashboard.getByRole("combobox", { name: "Station" }).selectOption("Grill");
  await dashboard.getByRole("button", { name: "Save" }).click();

  await expect(card(tablet, 1)).toContainText("Table 4", { timeout: 5000 });
  await expect(tablet.getByRole("heading", { name: "Grill" })).toBeVisible();
});

for (const [clock, error] of Object.entries({
  right: 0,
  "ten minutes fast": 10 * MINUTE,
  "ten minutes slow": -10 * MINUTE,
})) {
  test(`ticket colours: six minutes is amber, with the tablet's clock ${clock}`, async ({
    dashboard,
    server,
    venue,
    pairTablet,
  }) => {
    const grill = await setUpGrill(venue);
    server.clock.advance(-6 * MINUTE);
    await ringUpTableFour(dashboard);
    server.clock.reset();
    const tablet = await pairTablet(grill, error ? { time: Date.now() + error } : {});

    await expect(headerOf(card(tablet, 1))).toHaveCSS("background-color", AMBER);
    await expect(headerOf(card(tablet, 1))).toHaveText(/^#1[67]:\d\dTable 4Due$/);
    for (const text of ["1 × Cheeseburger", "Well done", "Bacon", "Sesame allergy", "2 × Hot dog"]) {
      await expect(card(tablet, 1).getByText(text)).toBeVisible();
    }
  });
}

for (const restarts of [false, true]) {
  test(`offline bumps: two are queued and sync later${restarts ? ", across a restart" : ""}`, async ({
    dashboard,
    venue,
    pairTablet,
  }) => {
    const tablet = await pairTablet(await setUpGrill(venue));
    await ringUpTableFour(dashboard);
    await expect(card(tablet, 1)).toBeVisible();

    tablet.network.set("cut");
    await tablet.getByText("1 × Cheeseburger").click();
    await tablet.getByText("2 × Hot dog").click();
    await expect(tablet.getByRole("alert").filter({ hasText: "2 queued" })).toHaveAttribute("aria-busy", "false");
    if (restarts) await tablet.reload();

    await expect(tablet.getByText("Offline · 2 queued")).toBeVisible();
    await expect(card(tablet, 1).getByRole("button", { name: "Bumped" })).toHaveText([/Cheeseburger/, /Hot dog/]);
    await expect(tablet.getByRole("list", { name: "All day" })).toHaveText("1Halloumi wrap");
    expect(await bumpedOnServer(venue)).toEqual([]);

    tablet.network.set("open");
    await expect.poll(() => bumpedOnServer(venue)).toEqual(["Cheeseburger", "Hot dog"]);
    await expect(dashboard.getByRole("article", { name: "Order 1" })).toContainText("3 of 4");
    await expect(tablet.getByText("queued")).toBeHidden();
    tablet.network.set("cut");
    await expect(tablet.getByText("Offline · 0 queued")).toBeVisible();
  });
}

test("a silent link brings up the banner, and recovers untouched", async ({ venue, pairTablet }) => {
  const grill = await openStation(venue);
  const tablet = await pairTablet(grill.assignment, { time: Date.now() });
  await expect(tablet.getByText("All clear")).toBeVisible();

  tablet.network.set("silent");
  await grill.order();
  await tablet.clock.runFor(13_000);
  await expect(tablet.getByText("Offline · 0 queued")).toBeVisible({ timeout: 2000 });

  tablet.network.set("open");
  await expect(card(tablet, 1)).toBeVisible();
  await expect(tablet.getByText("queued")).toBeHidden();
});

test("with 200 open, a double tap bumps one ticket, and “Recall last” brings it back", async ({
  venue,
  pairTablet,
}) => {
  const grill = await openStation(venue);
  for (let table = 1; table <= 200; table++) await grill.order(undefined, `Table ${table}`);
  const tablet = await pairTablet(grill.assignment);

  await headerOf(card(tablet, 1)).dblclick();
  await expect(tablet.getByRole("button", { name: "Recall last #1 Table 1" })).toBeVisible();
  await tablet.getByRole("button", { name: "195 more" }).click();
  await expect(card(tablet, 9)).toBeInViewport();
  await expect(tablet.getByRole("button", { name: "4 older" })).toBeVisible();
  expect(await tablet.getByRole("group", { name: "Order" }).count()).toBeLessThan(30);

  await tablet.getByRole("button", { name: "Recall last" }).click();
  await expect(card(tablet, 1).getByText("Recalled")).toBeInViewport();
  const changed = async () => (await grill.tickets()).filter(({ version }) => version > 1);
  await expect.poll(changed).toMatchObject([{ orderNumber: "1", status: "recalled" }]);
});

test("a long ticket says that there is more, and its note is whole", async ({ venue, pairTablet }) => {
  const grill = await openStation(venue);
  const note = "Severe nut allergy. Use clean tongs and a separate board, and tell the server when it is plated.";
  await grill.order([...Array(10).fill({ name: "Hot dog", qty: 1 }), { name: "Satay", qty: 1, note }]);
  const tablet = await pairTablet(grill.assignment);

  await tablet.getByRole("button", { name: "More below" }).click();
  await expect(tablet.getByText(note)).toBeInViewport({ ratio: 1 });
  await expect(tablet.getByRole("button", { name: "More above" })).toBeVisible();
});
