import { MINUTE, SECOND } from "@houselights/core/common/time";
import { lapsedMembership, membership } from "@dev/demo/cast";
import { expect, openPage, test } from "./support/fixtures";
import { heading, lookUp, openSettings, press } from "./support/kiosk";

async function referLapsedMember(venue, pairTablet) {
  await venue.addGuest({ memberNumber: "1004", holds: [lapsedMembership()] });
  const kiosk = await pairTablet({ role: "kiosk" }, { time: new Date() });
  await lookUp(kiosk, "Member number", "1004");
  await expect(heading(kiosk, "Waiting for staff")).toBeVisible();
  return kiosk;
}

test("an expired member waits for staff, and is checked in when they approve in Settings", async ({
  venue,
  pairTablet,
}) => {
  const kiosk = await referLapsedMember(venue, pairTablet);
  await expect(kiosk.getByText("Expired")).toHaveCount(0);

  await openSettings(kiosk);
  await expect(kiosk.getByText("Expired")).toBeVisible();
  await expect(kiosk.getByText(/[45]:\d\d left/)).toBeVisible();
  // Open Settings holds the guest's place for longer than the kiosk would by itself.
  for (const section of ["This screen", "Approvals"]) {
    await kiosk.clock.fastForward(35 * SECOND);
    await kiosk.getByRole("tab", { name: section }).click();
  }
  await press(kiosk, "Approve");

  await expect(heading(kiosk, "Checked in")).toBeVisible();
  await expect(heading(kiosk, "Settings")).toBeHidden();
});

test("a referral raises a badge, a toast and a sound on any page, and can be approved at the desk", async ({
  venue,
  pairTablet,
  dashboard,
}) => {
  await openPage(dashboard, "/dashboard/terms");
  const chime = dashboard.waitForRequest("**/referral.wav", { timeout: 0 });
  const kiosk = await referLapsedMember(venue, pairTablet);

  await chime;
  await expect(dashboard.getByRole("link", { name: /Front desk 1\s+waiting/ })).toBeVisible();
  await expect(dashboard.getByText("Maya Thompson is waiting")).toBeVisible();
  await press(dashboard, "Open desk");
  await expect(dashboard.getByRole("region", { name: "Waiting for staff" })).toContainText(
    /Expired.*Annual membership · Ended/,
  );
  await press(dashboard, "Approve");

  await expect(heading(kiosk, "Checked in")).toBeVisible();
  await expect(dashboard.getByRole("table", { name: "Arrivals" })).toContainText("Decided by Robin Hale");
});

test("a referral that nobody decides in 5 minutes is not admitted", async ({ venue, pairTablet, server }) => {
  const kiosk = await referLapsedMember(venue, pairTablet);
  server.clock.advance(5 * MINUTE);

  await expect(heading(kiosk, "Not admitted")).toBeVisible();
  expect((await venue.api.get("/checkins")).body.items).toMatchObject([{ status: "rejected", reason: "expired" }]);
});

test("a second check-in within 10 minutes waits for staff as a duplicate", async ({ venue, pairTablet, server }) => {
  await venue.addGuest({ email: "maya@example.com", holds: [membership()] });
  const kiosk = await pairTablet({ role: "kiosk" });
  await lookUp(kiosk, "Email", "maya@example.com");
  await press(kiosk, "Done");

  server.clock.advance(9 * MINUTE);
  await lookUp(kiosk, "Email", "maya@example.com");

  await expect(heading(kiosk, "Waiting for staff")).toBeVisible();
  expect((await venue.api.get("/checkins")).body.items).toMatchObject([
    { status: "pending_staff", reason: "duplicate" },
    { status: "done" },
  ]);
  await press(kiosk, "Next guest");
  await expect(kiosk.getByLabel("Your email")).toHaveValue("");
});
