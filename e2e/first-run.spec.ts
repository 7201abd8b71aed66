import { db } from "@/lib/runtime/runtime";
import { fillIn, press, testOnOwnServer } from "./support/accounts";
import { expect, typePairingCode } from "./support/fixtures";

const test = testOnOwnServer({});

const OLD_SYSTEMS_EXPORT = [
  "Client ID;First name;Last name;Mobile;Membership;Expiry date",
  "00417;Siobhán;O'Connor;07700 900417;Annual;31/12/2099",
  ...Array.from({ length: 5999 }, (_, index) => `${10_000 + index};Member;Number ${index};;Annual;31/12/2099`),
].join("\r\n");

test("an owner goes from an empty database to a member's first check-in", async ({ page, openTablet }) => {
  expect(await db().user.count()).toBe(0);
  const checklist = page.getByRole("region", { name: "Set up your venue" });
  const goHome = () => page.getByRole("link", { name: "Home", exact: true }).click();

  await test.step("sign up", async () => {
    await page.goto("/");
    await page.getByRole("link", { name: "Create a business account" }).click();
    await fillIn(
      page,
      { "Your name": "Morgan Reid", Email: "morgan@example.com", Password: "a long password" },
      "Create account",
    );
    await expect(page.getByRole("button", { name: "Create venue" })).toBeEnabled();
    await page.getByLabel("Country").selectOption("GB");
    await page.getByLabel("Time zone").selectOption("Europe/London");
    await page.getByLabel("Currency").selectOption("GBP");
    await fillIn(page, { "Venue name": "Northgate Arena" }, "Create venue");
    await expect(checklist).toContainText("0 of 3 done");
  });

  await test.step("import 6,000 members", async () => {
    await checklist.getByRole("link", { name: "Import members" }).click();
    await page
      .getByLabel("File to import")
      .setInputFiles({ name: "clients.csv", mimeType: "text/csv", buffer: Buffer.from(OLD_SYSTEMS_EXPORT) });
    await press(page, "Import 6,000 guests");
    await expect(page.getByRole("heading", { name: "Import finished" })).toBeVisible();
    await goHome();
    await expect(checklist).toContainText("1 of 3 done");
  });

  const tablet = await openTablet();
  await test.step("pair a kiosk", async () => {
    await checklist.getByRole("link", { name: "Go to Screens" }).click();
    await press(page, "Pair a screen");
    await page.getByRole("dialog").getByRole("textbox").fill("2468");
    await press(page, "Save PIN");
    await typePairingCode(tablet, await page.getByRole("status", { name: "Pairing code" }).textContent());
    await fillIn(page, { Name: "Front door" }, "Save");
    await goHome();
    await expect(checklist).toContainText("2 of 3 done");
  });

  await test.step("a member checks in with their old number, and Home turns to today's figures", async () => {
    await tablet.getByRole("tab", { name: "Member number" }).click();
    await fillIn(tablet, { "Your member number": "00417" }, "Check in");
    await expect(tablet.getByText("Welcome, Siobhán O.")).toBeVisible();

    await expect(checklist).toBeHidden();
    const figure = (label) => page.locator(`dt:text-is("${label}") + dd`);
    await expect(figure("Check-ins")).toHaveText("1");
    await expect(figure("Screens online")).toHaveText("1");
  });
});
