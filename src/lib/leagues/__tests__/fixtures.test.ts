import { expect } from "vitest";
import { test } from "@dev/testing/fixtures";
import { createTestLeague } from "@dev/testing/leagues";
import { findClashes, generateFixtures } from "../fixtures";
import { addTeam } from "../teams";

const MONDAYS = {
  format: "double",
  firstDate: "2030-03-18",
  weekdays: [1],
  times: ["19:00"],
  pitches: ["North", "South"],
};

async function leagueOf(venue, names) {
  const league = await createTestLeague(venue);
  for (const name of names) await addTeam(venue.owner, { leagueId: league.id, name });
  return { ...league, generate: () => generateFixtures(venue.owner, { ...MONDAYS, leagueId: league.id }) };
}

test("generating twice at once makes one season, and a late team gets its matches", async ({ venue }) => {
  const league = await leagueOf(venue, "ABCD");
  await Promise.all([league.generate(), league.generate()]);
  expect(await league.matches()).toHaveLength(12);

  await addTeam(venue.owner, { leagueId: league.id, name: "E" });
  expect(await league.generate()).toEqual({ created: 8 });
  expect((await findClashes(venue.owner, await league.matches())).size).toBe(0);
});

test("two leagues generated at once never share a pitch", async ({ venue }) => {
  const leagues = [await leagueOf(venue, "ABC"), await leagueOf(venue, "WXYZ")];
  await Promise.all(leagues.map((league) => league.generate()));
  const matches = (await Promise.all(leagues.map((league) => league.matches()))).flat();
  expect(new Set(matches.map(({ startAt, pitch }) => startAt + pitch)).size).toBe(6 + 12);
});

test("one team isn't enough", async ({ venue }) => {
  await expect((await leagueOf(venue, "A")).generate()).rejects.toThrow("at least two teams");
});

test("a match added by hand is flagged when its pitch or a team is taken", async ({ venue }) => {
  const league = await createTestLeague(venue);
  await league.addMatch({ startAt: "2030-03-18T19:00", pitch: "North" });
  const matches = [
    await league.addMatch({ home: "Elm", away: "Ash", startAt: "2030-03-18T18:30", pitch: "South" }),
    await league.addMatch({ home: "Cedar", away: "Dale", startAt: "2030-03-18T19:39", pitch: "north" }),
    await league.addMatch({ startAt: "2030-03-18T19:40", pitch: "South" }),
  ];
  const clashes = await findClashes(venue.owner, matches);
  expect(matches.map(({ id }) => clashes.get(id))).toEqual(["team", "pitch", undefined]);
});

test("a postponed match is on again once it has a new time at the venue", async ({ venue }) => {
  const { id } = await (await createTestLeague(venue)).addMatch();
  const change = (fields) => venue.api.patch(`/matches/${id}`, fields);

  expect((await change({ postponed: true })).body).toMatchObject({ status: "scheduled", postponed: true });
  expect((await change({ pitch: "South" })).body.postponed).toBe(true);
  expect((await change({ startAt: "2030-07-01T19:00" })).body).toMatchObject({
    postponed: false,
    startAt: "2030-07-01T18:00:00.000Z",
    pitch: "South",
  });

  await change({ status: "live" });
  expect((await change({ postponed: true })).status).toBe(409);
});
