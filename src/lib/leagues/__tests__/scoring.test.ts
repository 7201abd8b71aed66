import { randomUUID } from "node:crypto";
import { expect, vi } from "vitest";
import { DAY, MINUTE } from "@houselights/core/common/time";
import { test } from "@dev/testing/fixtures";
import { createTestLeague } from "@dev/testing/leagues";
import { runtime } from "@/lib/runtime/runtime";
import { blowWhistle } from "../matches";
import { listMatchesToScore, readScoreSheet } from "../scoring";

async function liveMatch(venue, details) {
  const league = await createTestLeague(venue);
  const { id } = await league.addMatch({ status: "live", ...details });
  return {
    id,
    goal: (side, goalId = randomUUID()) => venue.api.post(`/matches/${id}/goals`, { id: goalId, side }),
    change: (change) => venue.api.patch(`/matches/${id}`, change),
    call: (call) => blowWhistle(venue.owner, { id, call }),
    read: async () => (await league.matches())[0],
  };
}

test("two scorers' goals all count, even while the clock is being stopped and started", async ({ venue }) => {
  const match = await liveMatch(venue);
  const rush = () => [
    match.goal("home"),
    match.call("pause"),
    match.goal("home"),
    match.goal("away"),
    match.call("resume"),
  ];
  await Promise.all(Array.from({ length: 8 }, rush).flat());
  expect(await match.read()).toMatchObject({ homeScore: 16, awayScore: 8 });
});

test("a goal sent again counts once: at the same moment, after full time, and after it was undone", async ({
  venue,
}) => {
  const [match, id] = [await liveMatch(venue), randomUUID()];
  const replies = await Promise.all([1, 2, 3, 4].map(() => match.goal("home", id)));
  for (const reply of replies) expect(reply).toMatchObject({ status: 200, body: { homeScore: 1, version: 2 } });
  expect((await match.goal("away", id)).status).toBe(409);

  await match.call("finish");
  expect(await match.goal("home", id)).toMatchObject({ status: 200, body: { homeScore: 1 } });

  await match.call("reopen");
  await venue.api.delete(`/goals/${id}`);
  expect(await match.goal("home", id)).toMatchObject({ status: 200, body: { homeScore: 0, awayScore: 0 } });
});

test("two people undoing one goal take one goal off", async ({ venue }) => {
  const [match, id] = [await liveMatch(venue), randomUUID()];
  await match.goal("away");
  await match.goal("away", id);
  await Promise.all([1, 2, 3].map(() => venue.api.delete(`/goals/${id}`)));
  expect(await match.read()).toMatchObject({ awayScore: 1, version: 4 });
});

test("a goal that a corrected score took away can't be undone as well", async ({ server, venue }) => {
  const [match, second] = [await liveMatch(venue), randomUUID()];
  await match.goal("home");
  server.clock.advance(MINUTE);
  await match.goal("home", second);
  await match.change({ homeScore: 1 });

  expect((await venue.api.delete(`/goals/${second}`)).body.homeScore).toBe(1);
  expect((await readScoreSheet(venue.owner, match)).goals.map(({ undone }) => undone)).toEqual([true, false]);
});

test.for([
  [{ status: "scheduled" }, "This match hasn't started."],
  [{ status: "finished" }, "This match has finished."],
  [{ homeScore: 999 }, "A score can't pass 999."],
])("a goal is refused in a match with %j", async ([details, message], { venue }) => {
  const match = await liveMatch(venue, details);
  expect(await match.goal("home")).toMatchObject({ status: 409, body: { error: { message } } });
  expect((await match.read()).version).toBe(1);
});

test("the stored clock keeps its milliseconds through a hundred stops", async ({ venue, onTestFinished }) => {
  let time = Date.now();
  const clock = vi.spyOn(runtime(), "now").mockImplementation(() => new Date(time));
  onTestFinished(() => clock.mockRestore());
  const match = await liveMatch(venue);

  for (let stop = 0; stop < 100; stop++) {
    time += 997;
    await match.call("pause");
    time += 400;
    await match.call("resume");
  }

  const clockUpdatedAt = new Date(time - 700).toISOString();
  expect(await match.read()).toMatchObject({ clockSeconds: 99, clockRunning: true, clockUpdatedAt });
});

test("a match left running for a month can still be finished", async ({ server, venue }) => {
  const match = await liveMatch(venue);
  server.clock.advance(31 * DAY);
  expect((await listMatchesToScore(venue.owner)).live).toMatchObject([{ id: match.id }]);
  expect(await match.call("finish")).toMatchObject({ status: "finished", clockRunning: false });
});

test("a change that changes nothing keeps the match's version", async ({ venue }) => {
  const match = await liveMatch(venue);
  const { body } = await match.change({ homeScore: 2 });
  expect(body.version).toBe(2);
  expect((await match.change({ homeScore: 2, status: "live", clockRunning: true })).body).toEqual(body);
});

test("the scorer's night turns at 04:00 at the venue", async ({ server, venue }) => {
  const league = await createTestLeague(venue);
  const { id } = await league.addMatch({ startAt: "2030-07-05T20:00" });

  server.clock.set("2030-07-06T03:59:00+01:00");
  expect(await listMatchesToScore(venue.owner)).toMatchObject({ tonight: [{ id }], overdue: [] });
  server.clock.advance(MINUTE);
  expect(await listMatchesToScore(venue.owner)).toMatchObject({ tonight: [], overdue: [{ id }] });
});
