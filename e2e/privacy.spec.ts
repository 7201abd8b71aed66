import { readFile } from "node:fs/promises";
import { membership } from "@dev/demo/cast";
import { fillIn, press } from "./support/accounts";
import { expect, openPage, test } from "./support/fixtures";

test("two records are merged, exported and erased from the guest's page", async ({ dashboard: page, venue }) => {
  const carded = await venue.addGuest({ memberNumber: "0042", holds: [membership()] });
  await openPage(page, "/dashboard/guests");
  await press(page, "Add a guest");
  await fillIn(page.getByRole("dialog"), { Name: "MAYA THOMPSON", Email: "maya@example.com" }, "Add guest");

  await page.getByRole("link", { name: "Merge with a duplicate" }).click();
  await page.getByRole("link", { name: "Compare" }).click();
  await expect(page.getByText("so will member number 0042")).toBeVisible();
  await page.getByRole("link", { name: "Keep the other one" }).click();
  await expect(page.getByRole("region", { name: "After merging" })).toContainText(/maya@example.com.*0042/);
  await press(page, "Merge");
  await press(page, "Merge for good");
  await expect(page).toHaveURL(`/dashboard/guests/${carded.id}`);

  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Export their data")]);
  expect(JSON.parse(await readFile(await download.path(), "utf8"))).toMatchObject({
    guest: { name: "Maya Thompson", email: "maya@example.com", memberNumber: "0042" },
    entitlements: [{ label: "Annual membership" }],
  });

  await press(page, "Erase this guest");
  await press(page, "Erase for good");
  await expect(page.getByText("No guests yet")).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/merge/);
  await expect(page.getByText("No guests yet")).toBeHidden();
  await expect(page.getByText("Maya Thompson")).toHaveCount(0);
});
