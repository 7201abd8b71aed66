import { hire, newLogin } from "@dev/open-venue";
import { createTestVenue } from "@dev/testing/venue";
import { inviteStaff } from "@/lib/staff/invitations";
import { fillIn, newVisitor, press } from "./support/accounts";
import { expect, openPage, test } from "./support/fixtures";

test("someone joins by link, and their open page follows a new role and their removal", async ({
  dashboard,
  browser,
  watch,
}) => {
  await openPage(dashboard, "/dashboard/staff");
  await press(dashboard, "Invite someone");
  await fillIn(dashboard, { "Who is it for?": "Callum" }, "Make link");
  const link = await dashboard.getByRole("textbox", { name: "Link" }).inputValue();

  const callum = await newVisitor(browser, watch, link);
  await expect(callum.getByText("Your role will be Front desk.")).toBeVisible();
  await fillIn(
    callum,
    { "Your name": "Callum Boyd", Email: newLogin().email, Password: "short" },
    "Create account and join",
  );
  await expect(callum.getByText("Use at least 10 characters.")).toBeVisible();
  await fillIn(callum, { Password: "long enough now" }, "Create account and join");
  await expect(callum).toHaveURL(/\/dashboard\/desk$/);

  await openPage(dashboard, "/dashboard/staff");
  const row = dashboard.getByRole("row", { name: "Callum Boyd" });
  await press(row, "Change role");
  await dashboard.getByRole("radio", { name: /^Manager/ }).check();
  await press(dashboard, "Save");
  await expect(callum.getByRole("link", { name: "Reports" })).toBeVisible();

  await press(row, "Remove");
  await press(dashboard.getByRole("dialog"), "Remove");
  await expect(callum.getByText("You aren't on any venue's staff")).toBeVisible();
  await callum.goto(link);
  await expect(callum.getByRole("heading", { name: "This invitation no longer works" })).toBeVisible();
  await callum.close();
});

test("an owner joins another venue, changes password there, switches back and can't abandon their own", async ({
  page,
  server,
  venue,
}) => {
  const other = await createTestVenue(server, { name: "Harbour Yoga" });
  await page.goto((await inviteStaff(other.owner, { name: "Robin", role: "manager" })).url);
  await page.getByRole("link", { name: "I already have an account" }).click();
  await fillIn(page, { Email: venue.login.email, Password: venue.login.password }, "Sign in");
  await fillIn(page, {}, "Join");
  const sidebar = page.getByRole("complementary");
  await expect(sidebar).toContainText("Harbour Yoga");

  await openPage(page, "/dashboard/account");
  await fillIn(
    page,
    { "Current password": "not the password", "New password": "a brand new password" },
    "Change password",
  );
  await expect(page.getByText("That isn't your current password.")).toBeVisible();
  await fillIn(page, { "Current password": venue.login.password }, "Change password");
  await expect(page.getByText("Password changed")).toBeVisible();
  await openPage(page, "/dashboard/account");
  await expect(sidebar).toContainText("Harbour Yoga");

  const own = page.getByRole("listitem").filter({ hasText: "Riverside Sports" });
  await press(own, "Leave");
  await press(page.getByRole("dialog"), "Leave");
  await expect(page.getByText("A venue needs an owner.")).toBeVisible();
  await press(own, "Switch");
  await expect(sidebar).toContainText("Riverside Sports");
});

test("a forgotten password is replaced by a one-time link", async ({ dashboard, venue, browser, watch }) => {
  await hire(venue.owner, "front_desk");
  await openPage(dashboard, "/dashboard/staff");
  await press(dashboard, "Reset password");
  const link = await dashboard.getByRole("textbox", { name: "Link" }).inputValue();

  const sam = await newVisitor(browser, watch, link);
  await fillIn(sam, { "New password": "a brand new password" }, "Save and sign in");
  await expect(sam).toHaveURL(/\/dashboard\/desk$/);
  await sam.goto(link);
  await expect(sam.getByRole("heading", { name: "This link no longer works" })).toBeVisible();
  await sam.close();
});
