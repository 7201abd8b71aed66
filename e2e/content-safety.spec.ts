import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { membership } from "@dev/demo/cast";
import { hire } from "@dev/open-venue";
import { createTestLeague } from "@dev/testing/leagues";
import { openStation } from "@dev/testing/station";
import { listApiKeys } from "@/lib/venues/api-keys";
import { publishTerms } from "@/lib/venues/terms";
import { expect, openPage, test } from "./support/fixtures";

const MARKUP = `</script><img id="planted" src="x">'); --`;

test("Chromium runs no script that a page didn't come with", async ({ dashboard, watch }) => {
  await openPage(dashboard, "/dashboard/guests");
  await dashboard.evaluate(() => {
    Object.assign(window, { ran: [], blocked: [] });
    document.addEventListener("securitypolicyviolation", (event) => window.blocked.push(event.effectiveDirective));
    const planted = `<script>ran.push("script")</script><img src="data:," onerror="ran.push('handler')"><base href="/x/">`;
    document.head.append(document.createRange().createContextualFragment(planted));
    setTimeout("ran.push('eval')");
  });

  await expect
    .poll(() => dashboard.evaluate(() => [...new Set(window.blocked)].sort()))
    .toEqual(["base-uri", "script-src", "script-src-attr", "script-src-elem"]);
  expect(await dashboard.evaluate(() => window.ran)).toEqual([]);
  for (const problem of watch.problems.splice(0)) expect(problem).toContain("Content Security Policy");
});

test("a page can neither call another origin nor be framed by one", async ({ dashboard, server, watch }) => {
  const otherOrigin = `http://127.0.0.1:${server.port}`;
  await openPage(dashboard, "/dashboard/guests");
  await expect(dashboard.evaluate((url) => fetch(url), `${otherOrigin}/healthz`)).rejects.toThrow("Failed to fetch");
  await expect.poll(() => watch.problems.join()).toContain("default-src 'self'");

  await dashboard.goto(`${otherOrigin}/healthz`);
  await dashboard.evaluate(
    (src) => document.body.append(Object.assign(document.createElement("iframe"), { src })),
    `${server.url}/sign-in`,
  );
  await expect.poll(() => watch.problems.join()).toContain("frame-ancestors 'none'");
  await dashboard.close();
  watch.problems.length = 0;
});

test("a Server Action or an upload from another origin does nothing, even with a good session", async ({
  dashboard,
  server,
  venue,
}) => {
  const { node: actions } = JSON.parse(readFileSync(".next/server/server-reference-manifest.json", "utf8"));
  const actionId = Object.keys(actions).find((id) => JSON.stringify(actions[id]).includes('"createApiKeyAction"'));
  const keysAfterCallFrom = async (origin) => {
    await dashboard.request.post("/dashboard/settings", {
      headers: { origin, "next-action": actionId },
      data: [{ name: "Till" }],
    });
    return (await listApiKeys(venue.owner)).length;
  };
  const origin = "http://localhost:1";
  expect([await keysAfterCallFrom(origin), await keysAfterCallFrom(server.url)]).toEqual([1, 2]);

  const upload = await dashboard.request.post("/dashboard/data/import/apply", {
    headers: { origin },
    data: "Name\nAda",
  });
  expect(upload.status()).toBe(403);
});

test("an address that can't be decoded is a 400", async ({ request }) => {
  expect((await request.get("/dashboard/guests/%ff")).status()).toBe(400);
});

test("markup in names, notes and terms is shown as it was typed", async ({ dashboard, venue, pairTablet }) => {
  const guest = await venue.addGuest({ name: MARKUP, holds: [membership({ label: MARKUP })] });
  const kiosk = await venue.pair({ role: "kiosk", name: MARKUP });
  await kiosk.post("/checkins", { id: randomUUID(), guestId: guest.id });
  const { body: product } = await venue.api.post("/products", { name: MARKUP, kind: "visit", priceMinor: 500 });
  await kiosk.post("/orders", { id: randomUUID(), guestId: guest.id, productId: product.id });
  const station = await openStation(venue, MARKUP);
  await station.order([{ name: MARKUP, qty: 1, note: MARKUP }], MARKUP);
  const league = await createTestLeague(venue, { name: MARKUP });
  await league.addMatch({ home: MARKUP, status: "live" });
  await publishTerms(venue.owner, { body: MARKUP });
  await hire(venue.owner, "scorer", { name: MARKUP });

  async function expectOnlyText(page) {
    await expect(page.getByText(MARKUP).filter({ visible: true }).first(), page.url()).toBeVisible();
    await expect(page.locator("#planted")).toHaveCount(0);
  }
  const searched = `guests?q=${encodeURIComponent(MARKUP)}`;
  const lists = ["desk", "checkins", "orders", "products", "screens", "stations", "scoring", "staff"];
  for (const path of [...lists, searched, `guests/${guest.id}`, `guests/${guest.id}/card`, `leagues/${league.id}`]) {
    await dashboard.goto(`/dashboard/${path}`);
    await expectOnlyText(dashboard);
  }
  await expectOnlyText(await pairTablet(station.assignment));

  const door = await pairTablet({ role: "kiosk" });
  await door.getByRole("button", { name: "New here?" }).click();
  await expectOnlyText(door);
});
