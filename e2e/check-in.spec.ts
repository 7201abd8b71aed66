import { SECOND } from "@houselights/core/common/time";
import { membership, pack } from "@dev/demo/cast";
import { filmOfCode } from "@dev/testing/camera-film";
import { chromiumOptions } from "@dev/testing/chromium";
import { expect, test } from "./support/fixtures";
import { heading, lookUp, press } from "./support/kiosk";

const HOME = "Check in with your details";

test("a guest with a 10-visit pack types their email in another case, is checked in and has 9 left", async ({
  pairTablet,
  venue,
}) => {
  const guest = await venue.addGuest({ email: "maya@example.com", holds: [pack(10)] });
  const kiosk = await pairTablet({ role: "kiosk" }, { time: new Date() });

  await lookUp(kiosk, "Email", "Maya@EXAMPLE.com");

  await expect(heading(kiosk, "Checked in")).toBeVisible();
  await expect(kiosk.getByText("9 visits left")).toBeVisible();
  expect((await venue.api.get(`/guests/${guest.id}`)).body.entitlements[0].visitsLeft).toBe(9);

  await kiosk.clock.fastForward(8 * SECOND);
  await expect(kiosk.getByLabel("Your email")).toHaveValue("");
  await kiosk.goBack();
  await expect(kiosk.getByText("Maya")).toHaveCount(0);
});

test("the camera reads a pairing code, and then a guest's code, which counts once while it is held up", async ({
  playwright,
  openTablet,
  venue,
}, info) => {
  const code = await venue.newPairingCode();
  // One film plays throughout, so the guest's card carries the same code.
  const guest = await venue.addGuest({ qrCode: code, holds: [pack(10)] });
  const browser = await playwright.chromium.launch(
    chromiumOptions(await filmOfCode(code, info.outputPath("code.mjpeg"))),
  );
  const tablet = await openTablet({ using: browser });

  await expect(heading(tablet, "Choose a role in the dashboard")).toBeVisible();
  const [{ deviceId }] = (await venue.api.get("/screens")).body.items;
  await venue.api.patch(`/screens/${deviceId}`, { role: "kiosk" });

  await expect(heading(tablet, "Checked in")).toBeVisible();
  await expect(heading(tablet, HOME)).toBeVisible();
  expect((await venue.api.get(`/checkins?guestId=${guest.id}`)).body.items).toMatchObject([{ status: "done" }]);
  await browser.close();
});

test("a handheld scanner works without a tap, on Home and over the last guest's result", async ({
  pairTablet,
  venue,
}) => {
  const maya = await venue.addGuest({ holds: [membership()] });
  const omar = await venue.addGuest({ name: "Omar Haddad", holds: [membership()] });
  const kiosk = await pairTablet({ role: "kiosk" });
  await lookUp(kiosk, "Member number", "404");
  await press(kiosk, "Try again");

  await expect(kiosk.locator(":focus")).toHaveAttribute("inputmode", "none");
  await kiosk.keyboard.type(`${maya.qrCode}\n`);
  await expect(kiosk.getByText("Welcome, Maya T.")).toBeVisible();
  await kiosk.keyboard.type(`${omar.qrCode}\n`);
  await expect(kiosk.getByText("Welcome, Omar H.")).toBeVisible();
});

test("a family types their phone once, and a guest with two passes chooses", async ({ pairTablet, venue }) => {
  const phone = "+44 7700 900108";
  await venue.addGuest({ name: "Chidi Okafor", phone, holds: [membership()] });
  await venue.addGuest({ name: "Zara Okafor", phone, holds: [membership(), pack(6)] });
  const kiosk = await pairTablet({ role: "kiosk" });

  await lookUp(kiosk, "Phone", "07700900108");
  await expect(heading(kiosk, "Who's checking in?")).toBeVisible();
  await press(kiosk, "Chidi O.");
  await press(kiosk, "Check in family");
  await expect(kiosk.getByText("Chidi")).toBeHidden();
  await press(kiosk, "Zara O.");
  await press(kiosk, "10-visit pack");

  await expect(kiosk.getByText("5 visits left")).toBeVisible();
  await expect(kiosk.getByRole("button", { name: "Check in family" })).toBeHidden();
});

test("a kiosk whose link goes silent sends guests to the desk within 15 s, and recovers untouched", async ({
  pairTablet,
}) => {
  const kiosk = await pairTablet({ role: "kiosk" }, { time: new Date() });
  await expect(heading(kiosk, HOME)).toBeVisible();

  kiosk.network.set("silent");
  await kiosk.clock.fastForward(15 * SECOND);
  await expect(heading(kiosk, "Please see the front desk")).toBeVisible();
  await expect(kiosk.getByRole("button", { name: "New here?" })).toBeHidden();

  kiosk.network.set("open");
  await expect(heading(kiosk, HOME)).toBeVisible();
});
