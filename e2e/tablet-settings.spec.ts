import { MINUTE } from "@houselights/core/common/time";
import { openStation } from "@dev/testing/station";
import { TEST_PIN } from "@dev/testing/venue";
import { expect, test } from "./support/fixtures";
import { heading, holdCorner, openSettings, press, typePin } from "./support/kiosk";

test("five wrong PINs lock the pad for 60 s across a restart, and Settings locks itself when left", async ({
  pairTablet,
  tabletHost,
  server,
}) => {
  const tablet = await pairTablet({ role: "kiosk", name: "Front door" }, { time: new Date() });
  await expect(heading(tablet, "Scan your code")).toBeVisible();
  await holdCorner(tablet, 500);
  await expect(heading(tablet, "Staff PIN")).toBeHidden();

  await holdCorner(tablet);
  // Holding the corner moved only the tablet's clock, and the lock runs on the server's.
  server.clock.set(await tablet.evaluate(() => new Date().toISOString()));
  for (let tries = 0; tries < 5; tries++) {
    await typePin(tablet, "0000");
    await expect(tablet.getByRole("alert")).toBeVisible();
  }
  await tablet.goto(`${tabletHost.url}/device`);
  await expect(heading(tablet, "Scan your code")).toBeVisible();
  await holdCorner(tablet);
  await expect(tablet.getByText(/Too many wrong PINs. Try again in [3-6]\d seconds/)).toBeVisible();
  await press(tablet, "Cancel");

  server.clock.advance(MINUTE);
  await tablet.clock.fastForward(MINUTE);
  await holdCorner(tablet);
  await typePin(tablet, TEST_PIN);
  await tablet.getByRole("tab", { name: "This screen" }).click();
  await expect(tablet.getByText("Front door")).toBeVisible();
  await expect(tablet.getByText("Connected")).toBeVisible();

  await tablet.clock.fastForward(MINUTE);
  await expect(heading(tablet, "Settings")).toBeHidden();
  await expect(heading(tablet, "Scan your code")).toBeVisible();
});

test("Settings restarts the app in its role, and unpairs it", async ({ pairTablet, venue }) => {
  const tablet = await pairTablet({ role: "scoreboard" }, { time: new Date() });
  await expect(tablet).toHaveURL(/scores/);
  await openSettings(tablet);
  await tablet.getByRole("tab", { name: "This screen" }).click();
  await Promise.all([tablet.waitForEvent("load"), press(tablet, "Restart the app")]);
  await expect(tablet).toHaveURL(/scores/);

  await openSettings(tablet);
  await tablet.getByRole("tab", { name: "Unpair" }).click();
  await press(tablet, "Unpair now");
  await expect(heading(tablet, "Pair this screen")).toBeVisible();
  expect((await venue.api.get("/screens")).body.items).toEqual([]);
});

test("unpairing on the tablet says which bumps would be lost, until they have been sent", async ({
  pairTablet,
  venue,
}) => {
  const grill = await openStation(venue);
  await grill.order();
  const tablet = await pairTablet(grill.assignment, { time: new Date() });
  await expect(tablet.getByText("1 × Hot dog")).toBeVisible();
  tablet.network.set("cut");
  await tablet.getByText("1 × Hot dog").click();

  await openSettings(tablet);
  await tablet.getByRole("tab", { name: "Unpair" }).click();
  await expect(tablet.getByText("1 bump couldn't be sent and would be lost.")).toBeVisible();

  tablet.network.set("open");
  await expect(tablet.getByText("would be lost")).toBeHidden();
  const [ticket] = await grill.tickets();
  expect(ticket.items.filter(({ bumpedAt }) => bumpedAt)).toMatchObject([{ name: "Hot dog" }]);
});
