import { expect, openPage, test } from "./support/fixtures";
import { heading, press } from "./support/kiosk";

test("a guest is added, given a pass that is suspended and renewed, and has their card reissued", async ({
  dashboard,
  venue,
}) => {
  const dialog = dashboard.getByRole("dialog");
  const stored = async () => (await venue.api.get("/guests")).body.items[0];
  await openPage(dashboard, "/dashboard/guests");

  await press(dashboard, "Add a guest");
  await dialog.getByLabel("Name").fill("Zoë <b>Müller</b>");
  await dialog.getByLabel("Phone").fill("123");
  await press(dialog, "Add guest");
  await expect(dialog.getByLabel("Phone")).toHaveAccessibleDescription("Enter a phone number of 7 to 15 digits.");
  await dialog.getByLabel("Phone").fill("07700 900123");
  await press(dialog, "Add guest");
  await expect(heading(dashboard, "Zoë <b>Müller</b>")).toBeVisible();

  await press(dashboard, "Add a membership or pass");
  await dialog.getByLabel("Type").selectOption("pass");
  await dialog.getByLabel("Name").fill("Swim pack");
  await dialog.getByLabel("Visits").fill("2");
  await press(dialog, "Add");
  await press(dashboard, "Suspend");
  await press(dashboard, "Resume");
  await press(dashboard, "Renew");
  await dialog.getByLabel("Last day").fill("2040-08-31");
  await dialog.getByLabel("Visits").fill("12");
  await press(dialog, "Renew");
  await expect(dashboard.getByRole("row", { name: "Swim pack" })).toContainText(
    /12 visits left · Valid until 31 Aug 2040.*Active/,
  );

  const before = await stored();
  await press(dashboard, "Reissue");
  await press(dialog, "Reissue");
  await dashboard.getByRole("link", { name: "Print card" }).click();
  await expect(dashboard.getByText(`Member ${before.memberNumber}`)).toBeVisible();
  expect((await stored()).qrCode).not.toBe(before.qrCode);
});
