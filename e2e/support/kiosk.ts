import { TEST_PIN } from "@dev/testing/venue";
import { expect } from "./fixtures";

export const press = (page, name) => page.getByRole("button", { name }).click();

export const heading = (page, name) => page.getByRole("heading", { name, exact: true });

export async function lookUp(kiosk, tab, typed) {
  await kiosk.getByRole("tab", { name: tab }).click();
  await kiosk.getByRole("textbox", { name: /^Your/ }).fill(typed);
  await press(kiosk, "Check in");
}

/** For a tablet that was opened with a `time`. */
export async function holdCorner(tablet, milliseconds = 3100) {
  await tablet.getByRole("button", { name: "Staff settings" }).hover();
  await tablet.mouse.down();
  await tablet.clock.runFor(milliseconds);
  await tablet.mouse.up();
}

export async function typePin(tablet, pin) {
  for (const digit of pin) await tablet.getByRole("button", { name: digit, exact: true }).click();
  await press(tablet, "Unlock");
}

export async function openSettings(tablet) {
  await holdCorner(tablet);
  await typePin(tablet, TEST_PIN);
  await expect(heading(tablet, "Settings")).toBeVisible();
}

export async function fillRegistration(kiosk, details) {
  for (const [label, value] of Object.entries(details)) await kiosk.getByRole("textbox", { name: label }).fill(value);
}

export async function acceptAndSubmit(kiosk) {
  await kiosk.getByRole("checkbox", { name: "I accept the terms" }).click();
  await press(kiosk, "Submit");
}
