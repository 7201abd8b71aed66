import { DAY_PASS } from "@dev/demo/products";
import { expect, openPage, test } from "./support/fixtures";
import { acceptAndSubmit, heading, press } from "./support/kiosk";
import { setUpGrill, tile } from "./support/kitchen";

/** Presses Tab until the control has the focus, and checks that this shows. */
async function tabTo(control) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60 && !(await control.evaluate((each) => each.matches(":focus"))); presses++) {
    await control.page().keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS("outline-style", "solid");
}

test("by keyboard alone, staff skip the sidebar, add a guest, find the till and send an order", async ({
  dashboard,
  venue,
}) => {
  await setUpGrill(venue);
  const { keyboard } = dashboard;
  const addGuest = dashboard.getByRole("button", { name: "Add a guest" }).first();
  const nameField = dashboard.getByRole("dialog").getByRole("textbox").first();
  await openPage(dashboard, "/dashboard/guests");
  await expect(addGuest).toBeVisible();

  await keyboard.press("Tab");
  await expect(dashboard.getByRole("link", { name: "Skip to the page" })).toBeInViewport();
  for (const key of ["Enter", "Tab", "Enter"]) await keyboard.press(key);
  await expect(nameField).toBeFocused();
  await keyboard.press("Escape");
  await expect(addGuest).toBeFocused();

  await keyboard.press("Enter");
  await expect(nameField).toBeFocused();
  await keyboard.type("Noor Rahman\n");
  await expect(heading(dashboard, "Noor Rahman")).toBeVisible();

  await keyboard.press("Control+k");
  await expect(dashboard.getByRole("combobox")).toBeFocused();
  await keyboard.type("till");
  await expect(dashboard.getByRole("option", { name: "Till", selected: true })).toBeVisible();
  await keyboard.press("Enter");
  await tabTo(tile(dashboard, "Hot dog"));
  await keyboard.press("Space");
  await tabTo(dashboard.getByLabel("Table or name"));
  await keyboard.type("Table 4");
  await tabTo(dashboard.getByRole("button", { name: "Send to kitchen" }));
  await keyboard.press("Enter");
  await expect(dashboard.getByText("Charge £6.50")).toBeVisible();
});

test("on a phone, the list of pages opens with the focus on the current one", async ({ dashboard }) => {
  await dashboard.setViewportSize({ width: 390, height: 600 });
  await openPage(dashboard, "/dashboard/settings");
  await press(dashboard, "Open the list of pages");

  await expect(dashboard.getByRole("link", { name: "Settings" })).toBeFocused();
  await expect(dashboard.getByRole("link", { name: "Settings" })).toBeInViewport();
});

const LEFT_BY_THE_KEYBOARD = [
  { width: 1180, height: 820, left: 420 },
  { width: 960, height: 600, left: 300 },
  { width: 820, height: 1180, left: 850 },
];

test("the field being typed in at the kiosk stays above the on-screen keyboard", async ({ pairTablet, venue }) => {
  await venue.api.post("/products", DAY_PASS);
  const kiosk = await pairTablet({ role: "kiosk" });
  async function expectAboveKeyboard(name) {
    const field = kiosk.getByRole("textbox", { name });
    await expect(field).toBeFocused();
    for (const { width, height, left } of LEFT_BY_THE_KEYBOARD) {
      await kiosk.setViewportSize({ width, height });
      await kiosk.setViewportSize({ width, height: left });
      await expect(field).toBeInViewport({ ratio: 0.99 });
    }
  }

  await kiosk.getByLabel("Your email").click();
  await expectAboveKeyboard("Your email");

  await press(kiosk, "New here?");
  await kiosk.getByLabel("Full name").click();
  const details = { "Full name": "Noor", Email: "noor@example.com", Phone: "", "Date of birth": "" };
  for (const [name, typed] of Object.entries(details)) {
    await expectAboveKeyboard(name);
    await kiosk.keyboard.type(`${typed}\n`);
  }
  await acceptAndSubmit(kiosk);

  for (let friends = 0; friends < 3; friends++) await press(kiosk, "Add a friend");
  await expectAboveKeyboard("Friend 3: name");
});
