import { SECOND } from "@houselights/core/common/time";
import { listErrorReports } from "@/lib/diagnostics/error-reports";
import { expect, openPage, test, typePairingCode } from "./support/fixtures";

const FRONT_DOOR = { name: "Front door", role: "kiosk" };

test("a screen's card shows its health live, and identifies, mutes and restarts it", async ({
  dashboard,
  pairTablet,
}) => {
  await openPage(dashboard, "/dashboard/screens");
  const tablet = await pairTablet(FRONT_DOOR, { time: new Date() });
  const card = dashboard.getByRole("region", { name: "Front door" });
  await expect(card).toContainText("Online");
  await expect(card).toContainText(/\d+\.\d+\.\d+Takes no updates/);

  await card.getByRole("button", { name: "Identify" }).click();
  await expect(tablet.getByRole("alert").filter({ hasText: "This screen is" })).toContainText("Front door");
  await tablet.evaluate(() => void (navigator.getBattery = async () => ({ level: 0.18, charging: false })));
  await tablet.clock.fastForward(5 * SECOND);
  await expect(card).toContainText("18%Unplugged");
  await tablet.clock.fastForward(5 * SECOND);
  await expect(tablet.getByText("This screen is")).toBeHidden();

  await card.getByRole("button", { name: "Mute" }).click();
  await expect(card.getByRole("button", { name: "Unmute" })).toBeVisible();
  await expect.poll(() => tablet.evaluate(() => localStorage.getItem("config.v1"))).toContain('"soundOn":false');

  await card.getByRole("button", { name: "Restart" }).click();
  const restarted = tablet.waitForEvent("load");
  await dashboard.getByRole("dialog").getByRole("button", { name: "Restart" }).click();
  await restarted;
  await expect(tablet.getByText("Scan your code")).toBeVisible();

  tablet.network.set("cut");
  await expect(card).toContainText("Offline");
  await expect(card.getByRole("button", { name: "Identify" })).toBeDisabled();
});

test("a replacement tablet takes over, and the old one returns to Pairing", async ({
  dashboard,
  pairTablet,
  openTablet,
}) => {
  const old = await pairTablet(FRONT_DOOR);
  const replacement = await openTablet();
  await openPage(dashboard, "/dashboard/screens");

  await dashboard.getByRole("button", { name: "Replace" }).click();
  await typePairingCode(replacement, await dashboard.getByRole("status", { name: "Pairing code" }).textContent());

  await expect(dashboard.getByText("Tablet replaced")).toBeVisible();
  await expect(replacement.getByText("Scan your code")).toBeVisible();
  await expect(old.getByRole("textbox", { name: "Pairing code" })).toBeVisible();
  await expect(dashboard.getByRole("region", { name: "Front door" })).toContainText("Online");
});

test("a crash shows a calm message, is reported with nothing to say whose it is, and mends itself", async ({
  pairTablet,
  watch,
}) => {
  const tablet = await pairTablet(FRONT_DOOR);
  await expect(tablet.getByText("Scan your code")).toBeVisible();
  const reported = tablet.waitForResponse("**/error-reports");

  await tablet.evaluate(() => reportError(new RangeError("Invalid time value for maya@example.com")));

  await expect(tablet.getByText("Back in a moment")).toBeVisible();
  const request = (await reported).request();
  expect(await request.allHeaders()).not.toHaveProperty("authorization");
  expect(request.postData()).not.toMatch(new RegExp(`maya|localhost|Riverside|Front door|${tablet.deviceId}`));
  expect(await listErrorReports(30)).toContainEqual(
    expect.objectContaining({ name: "RangeError", message: "Invalid time value for …" }),
  );
  await expect(tablet.getByText("Scan your code")).toBeVisible();
  expect(watch.problems.splice(0)).toEqual([expect.stringContaining("RangeError")]);
});
