import { test as base, expect } from "@playwright/test";
import { startRelay } from "@dev/relay";
import { chromiumOptions } from "@dev/testing/chromium";
import { startTestServer } from "@dev/testing/server";
import { startTabletHost } from "@dev/testing/tablet-host";
import { createTestVenue } from "@dev/testing/venue";
import { changeScreen, listScreens } from "@/lib/screens/screens";
import { prepareDashboard } from "@/server/dashboard";

export { expect };

// Tests break the network on purpose, and Chromium logs each refused or failed request as an error.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to|Failed to fetch RSC payload/;

export async function signIn(context, server, cookie) {
  const [name, value] = cookie.split("=");
  await context.addCookies([{ name, value, url: server.url }]);
}

/** Opens a dashboard page and waits until its buttons work and it hears of changes. */
export async function openPage(page, path) {
  const connected = page.waitForRequest("**/api/auth/get-session");
  await page.goto(path);
  await connected;
  // The frame connects first. The page inside it streams in later, and React marks each element as it takes it over.
  await page.waitForFunction(
    () =>
      !document.querySelector("main > [aria-label=Loading], body > [hidden][id]") &&
      Object.keys(document.querySelector("main > :last-child") ?? {}).some((key) => key.startsWith("__reactFiber")),
  );
}

export async function typePairingCode(tablet, code) {
  await tablet.getByRole("textbox", { name: "Pairing code" }).fill(code);
  await tablet.getByRole("button", { name: "Pair" }).click();
}

export const test = base.extend({
  launchOptions: [({}, provide) => provide(chromiumOptions()), { scope: "worker" }],

  /** The real server with the built dashboard, in this process, so a test can call `lib` and move `server.clock`. */
  server: [
    async ({}, provide) => {
      const server = await startTestServer({}, await prepareDashboard("built"));
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  tabletHost: [
    async ({}, provide) => {
      const host = await startTabletHost();
      await provide(host);
      host.close();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Fails the test if a watched browser logs an error or asks another host for anything. */
  watch: async ({}, provide) => {
    const problems = [];
    const watch = (context) => {
      context.on("weberror", (event) => problems.push(event.error().stack));
      context.on("console", (message) => {
        if (message.type() === "error" && !NETWORK_NOISE.test(message.text())) problems.push(message.text());
      });
      context.on("request", (request) => {
        if (!["localhost", ""].includes(new URL(request.url()).hostname)) problems.push(`Asked for ${request.url()}`);
      });
    };
    await provide(Object.assign(watch, { problems }));
    expect(problems).toEqual([]);
  },

  context: async ({ context, watch }, provide) => {
    watch(context);
    await provide(context);
  },

  venue: async ({ server }, provide) => {
    await provide(await createTestVenue(server));
    server.clock.reset();
  },

  /** A page signed in as the venue's owner. */
  dashboard: async ({ page, server, venue }, provide) => {
    await signIn(page.context(), server, venue.cookie);
    await provide(page);
  },

  /**
   * Opens a fresh tablet on Pairing. Its `network` is the relay between it and the server.
   * With `time`, its clock starts there and can be moved with `tablet.clock`.
   */
  openTablet: async ({ browser, server, tabletHost, watch }, provide) => {
    const opened = [];
    await provide(async ({ serverPort = server.port, time, using = browser, ...options } = {}) => {
      const network = await startRelay(serverPort);
      const context = await using.newContext({
        viewport: { width: 1180, height: 820 },
        permissions: ["camera"],
        ...options,
      });
      opened.push(context, network);
      watch(context);
      if (time) await context.clock.install({ time });
      const tablet = await context.newPage();
      await tablet.goto(`${tabletHost.url}/?server=http://localhost:${network.port}`);
      return Object.assign(tablet, { network });
    });
    for (const each of opened) await each.close();
  },

  /** Opens a tablet, pairs it with the venue and gives it a role. Its `deviceId` names it. */
  pairTablet: ({ openTablet, venue }, provide) =>
    provide(async (assignment, options) => {
      const tablet = await openTablet(options);
      await typePairingCode(tablet, await venue.newPairingCode());
      await expect(tablet.getByText("Choose a role in the dashboard")).toBeVisible();
      const { deviceId } = (await listScreens(venue.owner)).items.findLast(({ role }) => role === "unassigned");
      await changeScreen(venue.owner, { id: deviceId, ...assignment });
      return Object.assign(tablet, { deviceId });
    }),
});
