import { expect, openPage, test } from "./support/fixtures";
import { press } from "./support/kiosk";

test("a dialog's script comes compressed when it is first opened, and the page outlives a failed fetch", async ({
  dashboard,
}) => {
  await openPage(dashboard, "/dashboard/guests");
  await dashboard.route("**/*.js", (route) => route.abort());
  await press(dashboard, "Add a guest");
  await expect(dashboard.getByText("Couldn't open that.")).toBeVisible();
  await expect(dashboard.getByText("No guests yet")).toBeVisible();

  await dashboard.unrouteAll();
  const script = dashboard.waitForResponse("**/*.js");
  await press(dashboard, "Add a guest");
  await expect(dashboard.getByRole("dialog")).toBeVisible();
  expect(await (await script).headerValue("content-encoding")).toBe("br");
});
