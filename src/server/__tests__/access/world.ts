import { gzipSync } from "node:zlib";
import { vi } from "vitest";
import { findRouteHandlers, findServerActions } from "./ways-in/next";
import { findSocketEvents } from "./ways-in/sockets";
import { findApiRoutes } from "./ways-in/http";
import { test as base } from "@dev/testing/fixtures";
import { furnishVenue } from "./furnish";
import { linesOf, restoreSnapshot, takeSnapshot } from "./snapshots";
import { db } from "@/lib/runtime/runtime";

// The first test in a file waits for both venues to be furnished.
vi.setConfig({ testTimeout: 120_000 });

async function createWorld(server) {
  const ours = await furnishVenue(server, "Harbourside");
  const ourRows = linesOf(await takeSnapshot());
  const theirs = await furnishVenue(server, "Moorland");
  await db().releaseAsset.create({ data: { hash: "a-font", contentType: "font/otf", gzipped: gzipSync("a font") } });
  const waysIn = [
    ...findApiRoutes(server),
    ...(await findRouteHandlers(server)),
    ...(await findServerActions(server)),
    ...(await findSocketEvents(server, Object.values(ours.callers))),
  ];
  const senders = new Map(waysIn);
  const [snapshot, time] = [await takeSnapshot(), server.clock.now()];
  return {
    ours,
    theirs,
    ourRows,
    allRows: linesOf(snapshot),
    waysIn: waysIn.map(([name]) => name),
    send: (name, caller, input) => senders.get(name)(caller, input),
    async reset() {
      server.clock.set(time);
      await restoreSnapshot(snapshot);
    },
  };
}

/** `test`, with two furnished venues on one server, as new for each test, and every way in to that server. */
export const test = base.extend({
  sharedWorld: [async ({ server }, provide) => provide(await createWorld(server)), { scope: "file" }],
  world: async ({ sharedWorld }, provide) => {
    await sharedWorld.reset();
    await provide(sharedWorld);
  },
});
