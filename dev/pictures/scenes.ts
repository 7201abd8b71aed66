import type { Browser, Page } from "@playwright/test";
import { changeScreen, listScreens } from "@/lib/screens/screens";
import type { Assignment, TestVenue } from "../testing/venue";
import type { BusyEvening } from "./busy-evening";

/** PNGs by name. */
export type Pictures = Record<string, Buffer>;

/** Which picture a screen is in, and what shows once it is ready. */
const TABLET_SCENES: Record<string, { picture: string; shows: string }> = {
  "Front door": { picture: "kiosk", shows: "Scan your code" },
  "Pitch side": { picture: "scoreboard", shows: "Live scores" },
  Grill: { picture: "kitchen", shows: "Table 4" },
};

/** Fonts, logos and the camera arrive just after the words do. */
const SETTLING_TIME = 2000;

async function take(page: Page, shows: string): Promise<Buffer> {
  await page.getByText(shows).first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLING_TIME);
  return page.screenshot();
}

async function pair(tablet: Page, venue: TestVenue, assignment: Assignment): Promise<void> {
  await tablet.getByLabel("Pairing code").fill(await venue.newPairingCode());
  await tablet.getByRole("button", { name: "Pair" }).click();
  await tablet.waitForURL("**/waiting*");
  const paired = (await listScreens(venue.owner)).items.find(({ role }) => role === "unassigned");
  if (!paired) throw new Error("The tablet didn't pair.");
  await changeScreen(venue.owner, { id: paired.deviceId, ...assignment });
}

/** Every tablet is left running, so that the dashboard finds its screens online. */
export async function tabletPictures(browser: Browser, url: string, evening: BusyEvening): Promise<Pictures> {
  const pictures: Pictures = {};
  for (const screen of evening.screens) {
    const tablet = await browser.newPage({ viewport: { width: 1200, height: 750 }, permissions: ["camera"] });
    await tablet.goto(url);
    await pair(tablet, evening.venue, screen);
    const scene = TABLET_SCENES[screen.name];
    if (scene) pictures[scene.picture] = await take(tablet, scene.shows);
  }
  return pictures;
}

export async function dashboardPictures(browser: Browser, url: string, { venue }: BusyEvening): Promise<Pictures> {
  const page = await browser.newPage({ baseURL: url, viewport: { width: 1440, height: 900 }, locale: "en-GB" });
  const [name = "", value = ""] = venue.cookie.split("=");
  await page.context().addCookies([{ name, value, url }]);

  await page.goto("/dashboard/desk");
  const desk = await take(page, "Arrived today");

  await page.goto("/dashboard/reports");
  await page.locator(".recharts-bar-rectangle").first().waitFor({ state: "attached" });
  const reports = await take(page, "Check-ins by day");

  await page.getByRole("link", { name: "Till" }).click();
  for (const dish of ["Hot dog", "Hot dog", "Onion rings", "Lemonade"]) {
    await page.getByRole("region", { name: "Menu" }).getByRole("button", { name: dish }).click();
  }
  await page.getByLabel("Table or name").fill("Table 2");
  return { desk, reports, till: await take(page, "Send to kitchen") };
}
