import { httpClient } from "@dev/testing/clients";
import { expect, openPage, test } from "./support/fixtures";
import { heading, press } from "./support/kiosk";

test("an owner signs in, and signs out again", async ({ page, venue }) => {
  await page.goto("/dashboard/guests", { waitUntil: "networkidle" });
  await page.getByLabel("Email").fill(venue.login.email);
  await page.getByLabel("Password").fill("not the password");
  await press(page, "Sign in");
  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  await page.getByLabel("Password").fill(venue.login.password);
  await Promise.all([page.waitForRequest("**/api/auth/get-session"), press(page, "Sign in")]);

  await press(page, "Sign out");
  await expect(heading(page, "Sign in")).toBeVisible();
  await page.goto("/dashboard/guests");
  await expect(page).toHaveURL("/sign-in");
});

test("a new name and logo reach the kiosk, and a file that is no image is refused", async ({
  dashboard,
  pairTablet,
}) => {
  const kiosk = await pairTablet({ role: "kiosk" });
  await openPage(dashboard, "/dashboard/settings");
  const picker = dashboard.locator("input[type=file]");

  await picker.setInputFiles({ name: "logo.png", mimeType: "image/png", buffer: Buffer.from("<script>") });
  await expect(dashboard.getByText("Use a PNG, JPEG, WebP or SVG image")).toBeVisible();
  await picker.setInputFiles("dev/demo/logo.svg");
  await dashboard.getByLabel("Venue name").fill("Northgate Arena");
  await dashboard.getByLabel("Venue name").press("Enter");

  await expect(kiosk.locator("img[src*='/logos/']")).toHaveAttribute("alt", "Northgate Arena logo");
});

test("an API key works from when it is made until it is revoked", async ({ dashboard, server }) => {
  await openPage(dashboard, "/dashboard/settings");
  await press(dashboard, "Make a key");
  await dashboard.getByLabel("What is it for?").fill("Our till");
  await press(dashboard, "Make key");
  const api = httpClient(
    `${server.url}/api/v1`,
    await dashboard.getByRole("textbox", { name: "API key" }).inputValue(),
  );
  expect((await api.get("/screens")).status).toBe(200);

  await press(dashboard, "Close");
  await press(dashboard.getByRole("row", { name: "Our till" }), "Revoke");
  await press(dashboard.getByRole("dialog"), "Revoke");
  await expect(dashboard.getByText("Key revoked")).toBeVisible();
  expect((await api.get("/screens")).status).toBe(401);
});
