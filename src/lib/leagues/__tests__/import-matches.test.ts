import { expect } from "vitest";
import { test } from "@dev/testing/fixtures";
import { createTestLeague } from "@dev/testing/leagues";
import { importMatches } from "../import-matches";

const SEVEN = new Date("2030-03-01T19:00:00Z");
const EIGHT = new Date("2030-03-01T20:00:00Z");
const RESULT = { row: 2, home: "Ash", away: "Birch", startAt: SEVEN, pitch: "North", score: { home: 2, away: 1 } };
const FIXTURE = { row: 3, home: "Cedar", away: "ash", startAt: EIGHT };
const report = (counts) => ({ created: 0, updated: 0, unchanged: 0, problems: [], ...counts });

async function leagueAt(venue) {
  const league = await createTestLeague(venue);
  return { ...league, load: (...rows) => importMatches(venue.owner, league.id, rows) };
}

test("the same rows twice at once are added once", async ({ venue }) => {
  const league = await leagueAt(venue);
  const reports = await Promise.all([league.load(RESULT, FIXTURE), league.load(RESULT, FIXTURE)]);
  expect(reports).toEqual(expect.arrayContaining([report({ created: 2 }), report({ unchanged: 2 })]));
  expect(await league.matches()).toMatchObject([
    { home: "Ash", status: "finished", homeScore: 2, awayScore: 1, pitch: "North" },
    { away: "Ash", status: "scheduled" },
  ]);
});

test("the same rows again double nothing after a move, a result and a change of name", async ({ venue }) => {
  const league = await leagueAt(venue);
  await league.load(RESULT, FIXTURE);
  const [, { id }] = await league.matches();
  const [ash] = (await venue.api.get(`/leagues/${league.id}/teams`)).body.items;
  await venue.api.patch(`/matches/${id}`, { startAt: "2030-04-01T19:00", status: "finished", homeScore: 4 });
  await venue.api.patch(`/teams/${ash.id}`, { name: "Aspen" });
  const before = await league.matches();

  expect(await league.load(RESULT, FIXTURE)).toEqual(report({ unchanged: 2 }));
  expect(await league.matches()).toEqual(before);
  expect(await league.table()).toHaveLength(3);
});

test("a corrected score, and a result at a corrected time, update their matches", async ({ venue }) => {
  const league = await leagueAt(venue);
  await league.load(RESULT, FIXTURE);
  const score = { home: 0, away: 5 };

  expect(await league.load({ ...RESULT, score }, { ...FIXTURE, startAt: SEVEN, score })).toEqual(
    report({ updated: 2 }),
  );
  const corrected = { status: "finished", awayScore: 5, startAt: SEVEN.toISOString(), version: 2 };
  expect(await league.matches()).toMatchObject([corrected, corrected]);
});

test("a second match between two teams on one night doesn't overwrite the first", async ({ venue }) => {
  const league = await leagueAt(venue);
  await league.load(RESULT);
  expect(await league.load({ ...RESULT, startAt: EIGHT, score: { home: 0, away: 0 } })).toEqual(report({ created: 1 }));
});

test("bad rows are reported by number, and a live score is left alone", async ({ venue }) => {
  const league = await leagueAt(venue);
  const live = await league.addMatch({ startAt: SEVEN, status: "live", homeScore: 7 });

  const outcome = await league.load(
    RESULT,
    FIXTURE,
    { ...FIXTURE, row: 4 },
    { ...FIXTURE, row: 5, home: "ASH" },
    { ...RESULT, row: 6, score: { home: 1000, away: 0 } },
  );

  const problems = [
    { row: 2, message: "This match is being played now, so its score was left alone." },
    { row: 4, message: "This match is already on row 3." },
    { row: 5, message: "A team can't play itself." },
    { row: 6, message: "Score: Enter a whole number from 0 to 999." },
  ];
  expect(outcome).toEqual(report({ created: 1, problems }));
  expect((await league.matches())[0]).toEqual(live);
});

test("rows with too many teams are refused whole", async ({ venue }) => {
  const league = await leagueAt(venue);
  const rows = Array.from({ length: 100 }, (_, row) => ({ ...FIXTURE, row, home: `Team ${row}` }));
  await expect(league.load(...rows)).rejects.toThrow("at most 100 teams");
  expect(await league.table()).toEqual([]);
});
