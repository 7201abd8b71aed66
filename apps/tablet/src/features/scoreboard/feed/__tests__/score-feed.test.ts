import { test as base, expect, vi } from "vitest";
import { MINUTE, SECOND } from "@houselights/core/common/time";
import { clockReading } from "@houselights/core/leagues/match-clock";
import { startFakeServer } from "@dev/fake-server";
import { startRelay } from "@dev/relay";
import { createHeadlessTablet, until } from "@dev/testing/headless-tablet";
import { isStale } from "../running-order";
import { createScoreFeed } from "../score-feed";

const test = base.extend({
  server: async ({}, provide) => {
    const server = await startFakeServer();
    await provide(server);
    await server.close();
  },
  network: async ({ server }, provide) => {
    const relay = await startRelay(server.port);
    await provide(relay);
    await relay.close();
  },
  match: ({ server }, provide) =>
    provide(server.scoreboard.addMatch({ home: "Ash", away: "Birch", startAt: new Date(), status: "live" })),
  switchOn: async ({ network }, provide) => {
    const links = [];
    await provide(async (parts) => {
      const tablet = createHeadlessTablet({ serverUrl: `http://localhost:${network.port}`, ...parts });
      const feed = createScoreFeed(tablet);
      links.push(tablet.device.link);
      await tablet.device.start();
      const hear = (event, payload) =>
        tablet.device.link.socket.listeners(event).forEach((listener) => listener(payload));
      return { ...tablet, feed, hear, shown: () => feed.getState().board?.matches };
    });
    links.forEach((link) => link.close());
  },
  /** A scoreboard showing `match`, whose own clock is ten minutes fast. */
  tablet: async ({ server, switchOn, match }, provide) => {
    const tablet = await switchOn({ localNow: () => Date.now() + 10 * MINUTE });
    await tablet.device.pair(server.screens.newPairingCode("scoreboard"));
    await until(tablet.device.link.store, ({ state }) => state === "online");
    await until(tablet.feed, ({ board }) => board?.matches[0].id === match.id);
    await provide(tablet);
  },
});

const homeScoreIs = (tablet, score) => until(tablet.feed, ({ board }) => board?.matches[0].homeScore === score);

test("a tablet that is ten minutes wrong shows the server's match clock", ({ tablet, match }) => {
  const shown = clockReading(tablet.shown()[0], tablet.device.clock.now());
  expect(Math.abs(shown - clockReading(match, Date.now()))).toBeLessThan(5 * SECOND);
});

test("an older version of a match never replaces a newer one", async ({ server, tablet, match }) => {
  const scored = server.scoreboard.changeMatch(match.id, { homeScore: 1 });
  await homeScoreIs(tablet, 1);
  tablet.hear("match:update", match);
  expect(tablet.shown()).toEqual([scored]);
});

test("a slow snapshot takes back neither a goal nor a match that came after it was asked for", async ({
  server,
  tablet,
  match,
}) => {
  const { board } = tablet.feed.getState();
  const replies = [];
  vi.spyOn(tablet.device, "api").mockImplementation(() => new Promise((reply) => replies.push(reply)));
  tablet.hear("stale", "scoreboard");
  await vi.waitUntil(() => replies.length > 0, 10 * SECOND);

  const scored = server.scoreboard.changeMatch(match.id, { homeScore: 1 });
  const second = server.scoreboard.addMatch({ home: "Cedar", away: "Dale", startAt: new Date(), status: "live" });
  await until(tablet.feed, () => tablet.shown().length === 2);
  replies[0]({ ok: true, value: { ...board, tables: [] } });
  await until(tablet.feed, (scores) => scores.board.tables.length === 0);

  expect(tablet.shown()).toEqual([scored, second]);
});

test("a goal is celebrated until it is undone", async ({ server, tablet, match }) => {
  server.scoreboard.changeMatch(match.id, { homeScore: 1 });
  await homeScoreIs(tablet, 1);
  expect(tablet.feed.getState().moments).toMatchObject([{ matchId: match.id, what: "home goal" }]);

  server.scoreboard.changeMatch(match.id, { homeScore: 0 });
  await homeScoreIs(tablet, 0);
  expect(tablet.feed.getState().moments).toEqual([]);
});

test("a result missed while the network was down reaches the table untouched", async ({
  server,
  network,
  tablet,
  match,
}) => {
  network.set("cut");
  await until(tablet.device.link.store, ({ state }) => state === "offline");
  server.scoreboard.changeMatch(match.id, { homeScore: 2, status: "finished" });
  expect(tablet.shown()).toEqual([match]);

  network.set("open");
  await homeScoreIs(tablet, 2);
  expect(tablet.feed.getState().board.tables[0]).toMatchObject({ team: "Ash", points: 3 });
});

test("restarted offline, it has its last scores and knows how old they are", async ({
  network,
  switchOn,
  tablet,
  match,
}) => {
  tablet.device.link.close();
  network.set("cut");

  const { secrets, cache } = tablet;
  const { device, feed, shown } = await switchOn({ secrets, cache, localNow: () => Date.now() + 12 * MINUTE });
  await until(device.link.store, ({ state }) => state === "offline");

  expect(shown()).toEqual([match]);
  expect(isStale(device.link.store.getState(), feed.getState().savedAt, device.clock.now())).toBe(true);
});

test.for(["unpair", "assign"])("nothing is kept after the dashboard's %s", async (change, { server, tablet }) => {
  const stored = () => [...tablet.cache.items.values()].join();
  expect(stored()).toContain("Birch");

  server.screens[change](tablet.device.store.getState().config.deviceId, "kiosk");

  await until(tablet.feed, ({ board }) => !board);
  expect(stored()).not.toContain("Birch");
});
