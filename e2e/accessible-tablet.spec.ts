import { DAY, MINUTE, SECOND } from "@houselights/core/common/time";
import { lapsedMembership, membership, pack } from "@dev/demo/cast";
import { DAY_PASS, FIVE_PACK } from "@dev/demo/products";
import { createTestLeague } from "@dev/testing/leagues";
import { TEST_PIN } from "@dev/testing/venue";
import { expectAccessible } from "./support/accessibility";
import { expect, test, typePairingCode } from "./support/fixtures";
import { acceptAndSubmit, fillRegistration, holdCorner, lookUp, press, typePin } from "./support/kiosk";
import { ringUpTableFour, setUpGrill } from "./support/kitchen";

async function checkScreen(tablet, words) {
  await expect(tablet.getByText(words).filter({ visible: true }).first()).toBeVisible();
  await expectAccessible(tablet, words);
}

test("Pairing, the wait for a role and the crash notice meet WCAG AA", async ({ openTablet, venue, watch }) => {
  const tablet = await openTablet({ time: new Date() });
  await checkScreen(tablet, "Pair this screen");
  await typePairingCode(tablet, await venue.newPairingCode());
  await checkScreen(tablet, "Choose a role");

  await tablet.evaluate(() => reportError(new Error("On purpose")));
  await checkScreen(tablet, "Back in a moment");
  expect(watch.problems.splice(0)).toEqual([expect.stringContaining("On purpose")]);
});

test("checking in meets WCAG AA at every step", async ({ pairTablet, venue }) => {
  const email = "family@example.com";
  await venue.addGuest({ name: "김서연", email, holds: [membership()] });
  await venue.addGuest({ name: "Oluwadamilola-Anastasia Okafor", email, holds: [membership(), pack(6)] });
  const kiosk = await pairTablet({ role: "kiosk" }, { time: new Date() });

  await checkScreen(kiosk, "Check in with your details");
  await lookUp(kiosk, "Member number", "404");
  await checkScreen(kiosk, "No match");
  await press(kiosk, "Try again");
  await lookUp(kiosk, "Email", email);
  await checkScreen(kiosk, "Who's checking in?");
  await press(kiosk, "Oluwadamilola");
  await checkScreen(kiosk, "10-visit pack");
  await press(kiosk, "10-visit pack");
  await checkScreen(kiosk, "5 visits left");
  await press(kiosk, "Read our terms");
  await checkScreen(kiosk, "I accept the terms");

  kiosk.network.set("cut");
  await kiosk.clock.fastForward(5 * MINUTE);
  await checkScreen(kiosk, "Please see the front desk");
});

test("registering and buying meet WCAG AA at every step", async ({ pairTablet, venue }) => {
  for (const product of [DAY_PASS, FIVE_PACK]) await venue.api.post("/products", product);
  const kiosk = await pairTablet({ role: "kiosk" }, { time: new Date() });

  await press(kiosk, "New here?");
  await acceptAndSubmit(kiosk);
  await expect(kiosk.getByRole("alert").first()).toBeVisible();
  await checkScreen(kiosk, "Your details");
  await fillRegistration(kiosk, { "Full name": "نور الرحمن", Email: "noor@example.com" });
  await press(kiosk, "Submit");
  await press(kiosk, "Add a friend");
  await checkScreen(kiosk, "What would you like?");
  await press(kiosk, "Remove friend 1");
  await press(kiosk, "Confirm");
  await checkScreen(kiosk, "Pay at the counter");
});

test("a referral and Settings meet WCAG AA", async ({ pairTablet, venue }) => {
  await venue.addGuest({ memberNumber: "1004", holds: [lapsedMembership()] });
  const kiosk = await pairTablet({ role: "kiosk" }, { time: new Date() });
  await lookUp(kiosk, "Member number", "1004");
  await checkScreen(kiosk, "Waiting for staff");

  await holdCorner(kiosk);
  await checkScreen(kiosk, "Staff PIN");
  await typePin(kiosk, TEST_PIN);
  const sections = { Approvals: "Expired", "This screen": "Restart the app", Unpair: "Unpair now" };
  for (const [name, words] of Object.entries(sections)) {
    await kiosk.getByRole("tab", { name }).click();
    await checkScreen(kiosk, words);
  }
});

test("the kitchen board meets WCAG AA as a ticket ages, and offline", async ({ pairTablet, venue, dashboard }) => {
  const board = await pairTablet(await setUpGrill(venue), { time: new Date() });
  await checkScreen(board, "Grill");
  await ringUpTableFour(dashboard);
  await checkScreen(board, "Table 4");

  board.network.set("cut");
  await board.clock.fastForward(6 * MINUTE);
  await press(board, "Hot dog");
  await checkScreen(board, "Offline");
  await board.clock.fastForward(6 * MINUTE);
  await checkScreen(board, "Late");
});

test("each of the scoreboard's panels meets WCAG AA", async ({ pairTablet, venue }) => {
  const league = await createTestLeague(venue);
  const board = await pairTablet(league.onScreen, { time: new Date() });
  await checkScreen(board, "Riverside Sports");

  const lastWeek = { startAt: new Date(Date.now() - 7 * DAY) };
  await league.addResult("Royal Infirmary Night Shift Reserves 3-2 서울 유나이티드", lastWeek);
  await checkScreen(board, "Results");
  await board.clock.runFor(15 * SECOND);
  await checkScreen(board, "Table");
  await league.addMatch({ status: "live", homeScore: 2, pitch: "North pitch" });
  await checkScreen(board, "North pitch");
});
