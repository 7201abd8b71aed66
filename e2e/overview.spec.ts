import { DAY } from "@houselights/core/common/time";
import { membership } from "@dev/demo/cast";
import { daysFromToday } from "@dev/demo/context";
import { hire } from "@dev/open-venue";
import { openShop } from "@/lib/privacy/__tests__/shop";
import { fillIn, press } from "./support/accounts";
import { expect, openPage, signIn, test } from "./support/fixtures";

test("Home keeps up with the door, and Reports charts a range of days", async ({ dashboard: page, server, venue }) => {
  const shop = await openShop(venue);
  const member = await venue.addGuest({ holds: [membership()] });
  server.clock.set(`${daysFromToday(-1)}T12:00:00Z`);
  await shop.checkIn(member);
  server.clock.advance(DAY);
  await shop.checkIn(member);
  const figure = (label) => page.locator(`dt:text-is("${label}") + dd`);

  await openPage(page, "/dashboard");
  await expect(figure("Check-ins")).toHaveText("1");
  const walkIn = await venue.addGuest({ name: "Leo Brandt" });
  await shop.checkIn(walkIn);
  const order = await shop.order(walkIn);
  await expect(page.getByRole("region", { name: "Needs attention" })).toContainText(
    /1 guest is waiting.*1 order is unpaid/,
  );
  await shop.pay(order);
  await expect(figure("Sales")).toHaveText("£10.00");

  await page.getByRole("link", { name: "See reports" }).click();
  const byDay = page.getByRole("region", { name: "Check-ins by day" });
  await expect(byDay.locator("path.recharts-rectangle")).toHaveCount(2);
  await page.getByRole("link", { name: "7 days" }).click();
  await expect(page.getByLabel("From", { exact: true })).toHaveValue(daysFromToday(-6));
  await press(byDay, "Show table");
  await expect(byDay.locator("td:nth-child(2)")).toHaveText(["0", "0", "0", "0", "0", "1", "1"]);

  await fillIn(page, { From: daysFromToday(-400) }, "Show");
  await expect(page.getByText("A report covers at most 366 days.")).toBeVisible();
});

async function find(page, text) {
  await page.keyboard.press("Control+k");
  await page.getByRole("dialog").getByRole("combobox").pressSequentially(text);
}

test("Ctrl-K finds a page, a guest and a scanned card from the keyboard", async ({ dashboard: page, venue }) => {
  const [siobhan, maya] = [await venue.addGuest({ name: "Siobhán O'Connor" }), await venue.addGuest()];
  await openPage(page, "/dashboard");

  await find(page, "staff\n");
  await expect(page).toHaveURL("/dashboard/staff");

  await find(page, "oconnor");
  await expect(page.getByRole("option", { name: siobhan.name, selected: true })).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(`/dashboard/guests/${siobhan.id}`);

  // A scanner presses Enter long before the search has answered.
  await find(page, `${maya.qrCode}\n`);
  await expect(page).toHaveURL(`/dashboard/guests/${maya.id}`);

  const opener = page.getByRole("button", { name: /^Find a page/ });
  await opener.focus();
  await find(page, "nobody");
  await expect(page.getByText("Nothing matches that")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(opener).toBeFocused();
});

test("Ctrl-K offers a scorer their own pages and no guests", async ({ page, server, venue }) => {
  await venue.addGuest();
  await signIn(page.context(), server, (await hire(venue.owner, "scorer")).cookie);
  await openPage(page, "/dashboard/account");
  await find(page, "");
  await expect(page.getByRole("option")).toHaveText(["Scoring", "Your account"]);
  await page.keyboard.type("Maya");
  await expect(page.getByText("Nothing matches that")).toBeVisible();
});
