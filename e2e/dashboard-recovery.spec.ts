import { SECOND } from "@houselights/core/common/time";
import { randomUUID } from "node:crypto";
import { membership } from "@dev/demo/cast";
import { checkInGuest } from "@/lib/checkins/admit";
import { runtime } from "@/lib/runtime/runtime";
import { expect, openPage, test } from "./support/fixtures";

const warning = (page) => page.getByText("Reconnecting. This page may be out of date.");
const arrivals = (page) => page.getByRole("region", { name: "Arrived today" });

async function arrive(venue, name) {
  const guest = await venue.addGuest({ name, holds: [membership()] });
  await checkInGuest(venue.owner, { id: randomUUID(), guestId: guest.id });
}

/** Opens the desk, and gives the full page loads that follow, each of which would lose whatever was being typed. */
async function openDesk(page) {
  await openPage(page, "/dashboard/desk");
  const loads = [];
  page.on("request", (request) => request.isNavigationRequest() && loads.push(request.url()));
  return loads;
}

const FAILURES = {
  "the network fails": (route) => route.abort(),
  "a proxy answers 502": (route) => route.fulfill({ status: 502, body: "Bad gateway" }),
};

for (const [failure, fail] of Object.entries(FAILURES)) {
  test(`when ${failure} during a refresh, the page stays, says so and catches up`, async ({ dashboard, venue }) => {
    let [isDown, link] = [false, undefined];
    await dashboard.routeWebSocket(/socket\.io/, (socket) =>
      isDown ? socket.close() : (link = socket).connectToServer(),
    );
    const loads = await openDesk(dashboard);

    await dashboard.route("**/*", fail);
    const refreshing = dashboard.waitForRequest(/\/dashboard\/desk\?_rsc/);
    await arrive(venue, "Maya Thompson");
    await refreshing;
    isDown = true;
    await link.close();
    await expect(warning(dashboard)).toBeVisible();
    await arrive(venue, "Leo Brandt");

    isDown = false;
    await dashboard.unroute("**/*");
    await expect(arrivals(dashboard)).toContainText(/Leo Brandt.*Maya Thompson/);
    await expect(warning(dashboard)).toBeHidden();
    expect(loads).toEqual([]);
  });
}

test("a connected page says when the database is down, and finds what it was never told of", async ({
  dashboard,
  venue,
}) => {
  const loads = await openDesk(dashboard);

  await dashboard.route("**/healthz", (route) => route.fulfill({ status: 503 }));
  await expect(warning(dashboard)).toBeVisible({ timeout: 40 * SECOND });
  const { publish } = runtime();
  runtime().publish = () => undefined;
  await arrive(venue, "Leo Brandt").finally(() => (runtime().publish = publish));

  await dashboard.unroute("**/healthz");
  await expect(arrivals(dashboard)).toContainText("Leo Brandt");
  await expect(warning(dashboard)).toBeHidden();
  expect(loads).toEqual([]);
});
