import { SECOND } from "@houselights/core/common/time";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { Client } from "pg";
import { describe, expect, vi } from "vitest";
import { pack } from "@dev/demo/cast";
import { httpClient, nextEvent, pairWithCode } from "@dev/testing/clients";
import { test as base } from "@dev/testing/fixtures";
import { createServerProcess } from "@dev/testing/server-process";
import { openStation } from "@dev/testing/station";

// Faults happen to `second`, a process that shares its database with the usual, healthy `server`.
const test = base.extend({
  stopped: async ({ server }, provide) => {
    const second = await createServerProcess(server.databaseUrl);
    await provide(second);
    await second.close();
  },
  second: ({ stopped }, provide) => stopped.start().then(() => provide(stopped)),
});

const eventually = (check) => vi.waitFor(check, { timeout: 40 * SECOND, interval: 200 });
const checkIn = (kiosk, guest, id = randomUUID()) => kiosk.post("/checkins", { id, guestId: guest.id });
const UNAVAILABLE = { status: 503, body: { error: { code: "unavailable" } } };
const ONE_OF_FIVE_SPENT = { status: 200, body: { checkIn: { status: "done" }, entitlement: { visitsLeft: 4 } } };

async function pairOn({ url }, venue, assignment) {
  const screen = await pairWithCode(url, await venue.newPairingCode());
  await venue.api.patch(`/screens/${screen.id}`, assignment);
  return screen;
}

/** Orders on the healthy server until a screen on the second hears of one, which it must do only once. */
async function expectEventsToReach(second, venue) {
  const grill = await openStation(venue);
  const socket = await (await pairOn(second, venue, grill.assignment)).connect();
  const heard = [];
  socket.on("ticket:new", ({ id }) => heard.push(id));
  await eventually(async () => {
    await grill.order();
    expect(new Set(heard).size).toBeGreaterThan(1);
  });
  expect(heard).toEqual([...new Set(heard)]);
}

/** Sends a check-in and stops it in mid-transaction, by holding its guest's lock until `release`. */
async function holdCheckIn({ databaseUrl }, kiosk, guest) {
  const holder = new Client(databaseUrl);
  await holder.connect();
  await holder.query("BEGIN");
  await holder.query(`SELECT FROM "Guest" WHERE id = $1 FOR UPDATE`, [guest.id]);
  const id = randomUUID();
  const answer = checkIn(kiosk, guest, id).catch(() => "no answer");
  await eventually(async () => {
    const waiting = await holder.query("SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))");
    expect(waiting.rowCount).toBeGreaterThan(0);
  });
  return { id, answer, release: () => holder.end() };
}

// These wait for PostgreSQL's and the sockets' own timeouts, so they wait together.
describe("a server", { concurrent: true, timeout: 120 * SECOND }, () => {
  test("answers 503 while its database is cut off, then makes up for the messages that it lost", async ({
    second,
    venue,
  }) => {
    const guest = await venue.addGuest({ holds: [pack(5)] });
    const [kiosk, moved, removed] = await Promise.all([1, 2, 3].map(() => pairOn(second, venue, { role: "kiosk" })));
    const reassigned = nextEvent(await moved.connect(), "config");
    const hungUp = nextEvent(await removed.connect(), "disconnect");
    const anyone = httpClient(second.url);

    second.database.set("cut");
    const answers = await Promise.all([
      checkIn(kiosk, guest),
      kiosk.get("/config"),
      httpClient(second.url, venue.apiKey).get("/api/v1/guests"),
      anyone.get("/healthz"),
      anyone.post("/pair", { code: await venue.newPairingCode() }),
      anyone.post("/api/auth/sign-in/email", venue.login),
    ]);
    expect(answers).toMatchObject(answers.map(() => UNAVAILABLE));
    await venue.api.patch(`/screens/${moved.id}`, { role: "scoreboard" });
    await venue.api.delete(`/screens/${removed.id}`);

    second.database.set("open");
    expect(await checkIn(kiosk, guest)).toMatchObject(ONE_OF_FIVE_SPENT);
    expect(await reassigned).toMatchObject({ role: "scoreboard" });
    expect(await hungUp).toBe("io server disconnect");
    await expectEventsToReach(second, venue);
  });

  test("gives up on a silent database, and recovers though no connection was ever closed", async ({
    second,
    venue,
  }) => {
    const guest = await venue.addGuest({ holds: [pack(5)] });
    const kiosk = await pairOn(second, venue, { role: "kiosk" });
    const fillPool = () => Promise.all(Array.from({ length: 16 }, async () => (await kiosk.get("/config")).status));
    await fillPool();

    second.database.set("silent");
    expect(await Promise.race([checkIn(kiosk, guest), sleep(20 * SECOND, "still waiting")])).toMatchObject(UNAVAILABLE);

    second.database.set("stranded");
    expect(new Set(await fillPool())).toEqual(new Set([200]));
    expect(await checkIn(kiosk, guest)).toMatchObject(ONE_OF_FIVE_SPENT);
    await expectEventsToReach(second, venue);
  });

  test("that loses power in mid-transaction doesn't keep its guest locked", async ({ server, second, venue }) => {
    const guest = await venue.addGuest({ holds: [pack(5)] });
    const kiosk = await pairOn(second, venue, { role: "kiosk" });
    const held = await holdCheckIn(server, kiosk, guest);

    second.database.set("stranded");
    await second.stop("SIGKILL");
    await held.release();

    expect(await held.answer).toBe("no answer");
    expect(await checkIn(httpClient(server.url, kiosk.token), guest, held.id)).toMatchObject(ONE_OF_FIVE_SPENT);
  });

  test("finishes and announces the request under way on SIGTERM, then exits", async ({ server, second, venue }) => {
    const kiosk = await pairOn(second, venue, { role: "kiosk" });
    const dropped = nextEvent(await kiosk.connect(), "disconnect");
    const announced = nextEvent(await (await venue.pair({ role: "kiosk" })).connect(), "stale");
    const held = await holdCheckIn(server, kiosk, await venue.addGuest());

    const exitCode = second.stop("SIGTERM");
    expect(await dropped).toBe("transport close");
    await held.release();

    expect(await held.answer).toMatchObject({ status: 200, body: { checkIn: { status: "pending_staff" } } });
    expect([await announced, await exitCode]).toEqual(["approvals", 0]);
  });

  test("starts while its database is down, serves once it is up, and can stop while it is silent", async ({
    stopped,
    venue,
  }) => {
    stopped.database.set("cut");
    await stopped.start();
    expect(await httpClient(stopped.url).get("/healthz")).toMatchObject(UNAVAILABLE);

    stopped.database.set("open");
    await expectEventsToReach(stopped, venue);

    stopped.database.set("silent");
    expect(await stopped.stop("SIGTERM")).toBe(0);
  });
});
