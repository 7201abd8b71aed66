import { STAFF_ROLES } from "@houselights/core/venues/permissions";
import { hire } from "@dev/open-venue";
import { expect, openPage, signIn, test } from "./support/fixtures";
import { EVERY_PAGE } from "./support/pages";

const MANAGERS = ["owner", "manager"];
const DESK = [...MANAGERS, "front_desk"];
const SCORERS = [...MANAGERS, "scorer"];

/** Who gets each page. It is written out, not read from the permission table, so that it checks that table too. */
const ADMITTED = {
  "/dashboard": MANAGERS,
  "/dashboard/account": STAFF_ROLES,
  "/dashboard/bookings": DESK,
  "/dashboard/checkins": DESK,
  "/dashboard/data": MANAGERS,
  "/dashboard/desk": DESK,
  "/dashboard/guests": DESK,
  "/dashboard/guests/[id]": DESK,
  "/dashboard/guests/[id]/card": DESK,
  "/dashboard/guests/[id]/merge": MANAGERS,
  "/dashboard/leagues": MANAGERS,
  "/dashboard/leagues/[id]": MANAGERS,
  "/dashboard/menu": MANAGERS,
  "/dashboard/not-allowed": STAFF_ROLES,
  "/dashboard/orders": DESK,
  "/dashboard/products": MANAGERS,
  "/dashboard/reports": MANAGERS,
  "/dashboard/scoring": SCORERS,
  "/dashboard/scoring/[id]": SCORERS,
  "/dashboard/screens": MANAGERS,
  "/dashboard/settings": MANAGERS,
  "/dashboard/staff": MANAGERS,
  "/dashboard/stations": MANAGERS,
  "/dashboard/terms": MANAGERS,
  "/dashboard/till": DESK,
};

const FIRST_PAGES = { front_desk: "/dashboard/desk", scorer: "/dashboard/scoring" };

const PAGES = EVERY_PAGE.filter((page) => page.startsWith("/dashboard"));

/** Makes something for each page with an id to show, and returns the function that puts its id into an address. */
async function furnish({ api, addGuest }) {
  const { body: league } = await api.post("/leagues", { name: "Monday Fives" });
  const { body: match } = await api.post(`/leagues/${league.id}/matches`, {
    home: "Rovers",
    away: "United",
    startAt: new Date(),
  });
  const shown = { guests: await addGuest(), leagues: league, scoring: match };
  return (page) => page.replace("[id]", () => shown[page.split("/")[2]].id);
}

/** Once a page has begun to stream, Next sends a redirect or an error inside it, under status 200. */
async function outcomeAt(request, address) {
  const response = await request.get(address, { maxRedirects: 0 });
  const html = await response.text();
  const sentTo = response.headers().location ?? /NEXT_REDIRECT;\w+;([^;]+);/.exec(html)?.[1];
  const hasHeading = html.includes("<h1");
  if (sentTo) return hasHeading ? `shown, then sent to ${sentTo}` : `sent to ${sentTo}`;
  return response.ok() && hasHeading && !html.includes("data-dgst") ? "shown" : "broken";
}

async function expectOutcomes(request, venue, expectedAt) {
  const addressOf = await furnish(venue);
  for (const page of PAGES) expect.soft(await outcomeAt(request, addressOf(page)), page).toBe(expectedAt(page));
}

test("every dashboard page is listed with its roles", () => {
  expect(Object.keys(ADMITTED).sort()).toEqual(PAGES);
});

test("someone who isn't signed in gets no page", ({ request, venue }) =>
  expectOutcomes(request, venue, () => "sent to /sign-in"));

for (const role of STAFF_ROLES) {
  test(`the ${role} role gets its own pages, and links to no others`, async ({ page, server, venue }) => {
    await signIn(page.context(), server, (await hire(venue.owner, role)).cookie);
    await expectOutcomes(page.request, venue, (path) => {
      if (ADMITTED[path]?.includes(role)) return "shown";
      return `sent to ${path === "/dashboard" ? FIRST_PAGES[role] : "/dashboard/not-allowed"}`;
    });

    await openPage(page, "/dashboard/staff");
    await expect(page.getByRole("heading", { level: 1 })).toHaveText(
      MANAGERS.includes(role) ? "Staff" : "Your role can't open that page",
    );
    const links = await page
      .getByRole("complementary")
      .getByRole("link")
      .evaluateAll((all) => all.map(({ pathname }) => pathname));
    const sections = PAGES.filter((path) => path.split("/").length <= 3 && path !== "/dashboard/not-allowed");
    expect(links.sort()).toEqual(sections.filter((path) => ADMITTED[path].includes(role)));
  });
}
