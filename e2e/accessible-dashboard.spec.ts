import { furnish } from "@dev/demo";
import { lapsedMembership } from "@dev/demo/cast";
import { createDice } from "@dev/dice";
import { tokenOf } from "@dev/open-venue";
import { createTestVenue } from "@dev/testing/venue";
import { checkInGuest } from "@/lib/checkins/admit";
import { listMatchesToScore } from "@/lib/leagues/scoring";
import { inviteStaff } from "@/lib/staff/invitations";
import { issueResetLinkAsOperator } from "@/lib/staff/reset-links";
import { expectAccessible, expectNoSidewaysScroll } from "./support/accessibility";
import { expect, openPage, signIn, test as base } from "./support/fixtures";
import { EVERY_PAGE } from "./support/pages";

const PHONE = { width: 390, height: 844 };
const SIGNED_OUT = /^\/(sign-|join|reset)/;
const OTHER_VIEWS = [
  "/no-such-page",
  "/dashboard/desk?q=okafor",
  ...["fixtures", "results", "teams"].map((tab) => `/dashboard/leagues/[id]?tab=${tab}`),
];

/** The demo venue with some awkward names added, and what fills the brackets in a page's address. */
async function busyVenue({ server }, provide) {
  const venue = await createTestVenue(server, { name: "Llanfairpwllgwyngyll Community Leisure Centre 체육관" });
  const { owner, api } = venue;
  await furnish({ owner, clock: server.clock, dice: createDice(7) });
  await venue.pair({ role: "kiosk", name: "Side entrance by the climbing wall 入口" });
  const guest = await venue.addGuest({
    name: "Aleksandra Wolfeschlegelsteinhausen-Featherstonehaugh Παπαδοπούλου",
    email: "aleksandra.wolfeschlegelsteinhausen@correspondence.example.com",
    holds: [lapsedMembership()],
  });
  await checkInGuest(owner, { id: crypto.randomUUID(), guestId: guest.id });
  const [match] = (await listMatchesToScore(owner)).tonight;
  await api.patch(`/matches/${match.id}`, { status: "live", homeScore: 2 });

  const parts = {
    guests: guest.id,
    leagues: match.leagueId,
    scoring: match.id,
    join: tokenOf(await inviteStaff(owner, { name: "Kim", role: "scorer" })).token,
    reset: tokenOf(await issueResetLinkAsOperator(venue.login.email)).token,
  };
  const addressOf = (route) => route.replace(/(\w+)\/\[\w+\]/, (_, parent) => `${parent}/${parts[parent]}`);
  await provide({ cookie: venue.cookie, addressOf });
}

const test = base.extend({ busyVenue: [busyVenue, { scope: "worker", timeout: 120_000 }] });

// In order on one worker, which furnishes the venue once.
test.describe.configure({ mode: "default" });

async function openLoaded(page, address) {
  await (address.startsWith("/dashboard") ? openPage(page, address) : page.goto(address));
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
}

async function checkDialog(opener, name) {
  const page = opener.page();
  await opener.press("Enter");
  await expect(page.getByRole("dialog")).toBeVisible();
  await expectAccessible(page, name, "[role=dialog]");
  await expectNoSidewaysScroll(page, name, "[role=dialog]");
  await page.keyboard.press("Escape");
  await expect(opener, `The focus after ${name}`).toBeFocused();
}

/** A list repeats its buttons on every row, so one of each wording is opened. */
async function checkDialogs(page, route) {
  const openers = page.locator("main [aria-haspopup=dialog]:enabled:visible");
  const wordings = await openers.evaluateAll((all) =>
    all.map((each) => each.innerText || each.ariaLabel.split(" ")[0]),
  );
  for (const wording of new Set(wordings)) {
    await checkDialog(openers.nth(wordings.indexOf(wording)), `${route}: ${wording}`);
  }
}

for (const route of [...EVERY_PAGE, ...OTHER_VIEWS]) {
  test(`${route} and its dialogs meet WCAG AA and fit a phone`, async ({ page, server, busyVenue }) => {
    if (!SIGNED_OUT.test(route)) await signIn(page.context(), server, busyVenue.cookie);
    await openLoaded(page, busyVenue.addressOf(route));
    await expect(page).toHaveURL(busyVenue.addressOf(route));
    await expectAccessible(page, route);

    await page.setViewportSize(PHONE);
    await expectNoSidewaysScroll(page, route);
    await checkDialogs(page, route);
  });
}

test("the finder, the list of pages, a pairing code and a dish's options meet WCAG AA", async ({
  page,
  server,
  busyVenue,
}) => {
  await signIn(page.context(), server, busyVenue.cookie);
  await page.setViewportSize(PHONE);
  const buttons = { screens: ["Find a page", /list of pages \d+\s+waiting/, "Pair a screen"], till: ["Cheeseburger"] };
  for (const [place, names] of Object.entries(buttons)) {
    await openLoaded(page, `/dashboard/${place}`);
    for (const name of names) await checkDialog(page.getByRole("button", { name }), String(name));
  }
});
