import { MINUTE } from "@houselights/core/common/time";
import { expect, openPage, test, typePairingCode } from "./support/fixtures";
import { heading, press } from "./support/kiosk";

test("a code from the dashboard pairs a fresh tablet, which shows the venue's name and then takes its role", async ({
  dashboard,
  openTablet,
}) => {
  const tablet = await openTablet();
  await openPage(dashboard, "/dashboard/screens");
  await press(dashboard, "Pair a screen");
  await expect(dashboard.getByText(/Expires in (10:00|9:\d\d)/)).toBeVisible();
  await typePairingCode(tablet, await dashboard.getByRole("status", { name: "Pairing code" }).innerText());

  await expect(heading(tablet, "Choose a role in the dashboard")).toBeVisible();
  await expect(tablet.getByText("Riverside Sports")).toBeVisible();

  await dashboard.getByRole("radio", { name: "Check-in kiosk" }).check();
  await press(dashboard, "Save");
  await expect(heading(tablet, "Scan your code")).toBeVisible();
  await expect(dashboard.getByText("Online", { exact: true })).toBeVisible();

  tablet.network.set("cut");
  await expect(dashboard.getByText("Offline", { exact: true })).toBeVisible();
});

test("an expired code is refused, and five bad codes lock entry for 60 s, across a restart", async ({
  openTablet,
  server,
  venue,
}) => {
  const tablet = await openTablet({ time: new Date() });
  const expired = await venue.newPairingCode();
  server.clock.advance(10 * MINUTE);

  for (const code of [expired, "AAAA2222", "BBBB3333", "CCCC4444"]) {
    await typePairingCode(tablet, code);
    await expect(tablet.getByText("Code not recognised or expired")).toBeVisible();
  }
  tablet.network.set("cut");
  await typePairingCode(tablet, "DDDD5555");
  await expect(tablet.getByText("Can't reach the server")).toBeVisible();
  tablet.network.set("open");
  await typePairingCode(tablet, "DDDD5555");
  await expect(tablet.getByText(/Try again in (60|5\d) seconds/)).toBeVisible();

  await tablet.reload();
  await expect(tablet.getByRole("textbox", { name: "Pairing code" })).not.toBeEditable();
  await tablet.clock.fastForward(MINUTE);
  await typePairingCode(tablet, await venue.newPairingCode());
  await expect(heading(tablet, "Choose a role in the dashboard")).toBeVisible();
});

test("with the camera denied, Pairing shows only the field, with a hint", async ({ openTablet }) => {
  const tablet = await openTablet({ permissions: [] });
  await expect(tablet.getByText("The camera is off")).toBeVisible();
  await expect(heading(tablet, "Scan the code")).toBeHidden();
  await expect(tablet.getByRole("textbox", { name: "Pairing code" })).toBeEditable();
});

test("unpairing in the dashboard returns the tablet to Pairing with its data cleared", async ({
  dashboard,
  pairTablet,
}) => {
  const tablet = await pairTablet({ role: "kiosk" });
  await expect(heading(tablet, "Scan your code")).toBeVisible();

  await openPage(dashboard, "/dashboard/screens");
  await press(dashboard, "Unpair");
  await press(dashboard.getByRole("dialog"), "Unpair");

  await expect(heading(tablet, "Pair this screen")).toBeVisible({ timeout: 5000 });
  await expect
    .poll(() => tablet.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith("dev."))))
    .toEqual([]);
});
