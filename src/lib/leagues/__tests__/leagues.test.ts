import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test } from "@dev/testing/fixtures";
import { createTestLeague } from "@dev/testing/leagues";
import { createTestVenue } from "@dev/testing/venue";
import { removeLeague } from "../leagues";
import { addTeam, removeTeam } from "../teams";

const standings = async (league) => (await league.table()).map(({ team, points }) => `${team} ${points}`);

test("a league starts with the usual rules", async ({ venue }) => {
  const { body } = await venue.api.post("/leagues", { name: "Friday Fives" });
  expect(body).toMatchObject({ points: { win: 3, draw: 1, loss: 0 }, tieBreakers: ["goal_difference", "goals_for"] });
  expect((await venue.api.get("/leagues")).body.items).toEqual([body]);
});

test("a season with a three-way tie, a forfeit and a deduction gives its table", async ({ venue }) => {
  const league = await createTestLeague(venue, { tieBreakers: ["head_to_head", "goal_difference"], forfeitGoals: 5 });
  for (const line of ["Ash 1-0 Birch", "Birch 4-0 Cedar", "Cedar 2-0 Ash", "Birch 1-0 Dale", "cedar 9-0 DALE"]) {
    await league.addResult(line);
  }
  const { id } = await league.addMatch({ home: "Ash", away: "Dale" });
  await venue.api.patch(`/matches/${id}`, { forfeitedBy: "away" });
  await league.addMatch({ home: "Dale", away: "Ash", status: "live", homeScore: 7 });
  await venue.api.post(`/leagues/${league.id}/adjustments`, { team: "dale", points: -1, reason: "No-show" });

  expect(await league.table()).toMatchObject([
    { rank: 1, team: "Birch", played: 3, won: 2, lost: 1, points: 6, goalsFor: 5, placedBy: "head_to_head" },
    { rank: 2, team: "Ash", played: 3, points: 6, goalsFor: 6, goalsAgainst: 2, placedBy: "head_to_head" },
    { rank: 3, team: "Cedar", played: 3, points: 6, goalDifference: 7, placedBy: "head_to_head" },
    {
      rank: 4,
      team: "Dale",
      played: 3,
      points: -1,
      goalsAgainst: 15,
      adjustments: [{ points: -1, reason: "No-show" }],
    },
  ]);
});

test("the table follows a corrected result, new rules and a deleted match", async ({ venue }) => {
  const league = await createTestLeague(venue);
  const { id } = await league.addResult("Ash 2-1 Birch");

  await venue.api.patch(`/matches/${id}`, { awayScore: 3 });
  expect(await standings(league)).toEqual(["Birch 3", "Ash 0"]);
  await venue.api.patch(`/leagues/${league.id}`, { points: { win: 4, draw: 2, loss: 1 } });
  expect(await standings(league)).toEqual(["Birch 4", "Ash 1"]);
  await venue.api.delete(`/matches/${id}`);
  expect(await standings(league)).toEqual(["Ash 0", "Birch 0"]);
});

test("a renamed team keeps its results, and one that withdraws takes them with it", async ({ venue }) => {
  const league = await createTestLeague(venue);
  await league.addResult("Ash 0-1 Birch");
  const [ash] = (await venue.api.get(`/leagues/${league.id}/teams`)).body.items;

  expect((await venue.api.patch(`/teams/${ash.id}`, { name: "birch" })).status).toBe(409);
  await venue.api.patch(`/teams/${ash.id}`, { name: "Aspen", colour: "#00FF00" });
  expect(await league.matches()).toMatchObject([{ home: "Aspen", homeColour: "#00ff00", version: 2 }]);

  await removeTeam(venue.owner, ash);
  expect(await standings(league)).toEqual(["Birch 0"]);
});

test("a league, a match and a deduction sent twice at once are each added once", async ({ venue }) => {
  const twice = async (path, fields) => {
    const request = { id: randomUUID(), ...fields };
    const [first, second] = await Promise.all([1, 2].map(() => venue.api.post(path, request)));
    expect([first.status, second.body]).toEqual([200, first.body]);
    return first.body;
  };
  const { id } = await twice("/leagues", { name: "Friday Fives" });
  await twice(`/leagues/${id}/matches`, {
    home: "A",
    away: "B",
    startAt: new Date(),
    status: "finished",
    homeScore: 1,
  });
  await twice(`/leagues/${id}/adjustments`, { team: "A", points: -1, reason: "Late" });

  expect((await venue.api.get(`/leagues/${id}/table`)).body.items[0]).toMatchObject({ played: 1, points: 2 });
});

test("bad input names its field and leaves nothing behind", async ({ venue }) => {
  const league = await createTestLeague(venue);
  const match = { home: "Ash", away: "Birch", startAt: "2030-03-01T19:00:00Z" };
  const matches = `/leagues/${league.id}/matches`;
  for (const [path, request, field] of [
    ["/leagues", { name: " " }, "name"],
    ["/leagues", { name: "A", tieBreakers: ["wins", "wins"] }, "tieBreakers"],
    ["/leagues", { name: "A", tieBreakers: ["luck"] }, "tieBreakers.0"],
    [matches, { ...match, away: " ASH" }, "away"],
    [matches, { ...match, startAt: "2030-02-30T19:00" }, "startAt"],
    [matches, { ...match, homeScore: -1 }, "homeScore"],
    [matches, { ...match, clockSeconds: 1.5 }, "clockSeconds"],
    [`/leagues/${league.id}/adjustments`, { team: "Nobody", points: -3, reason: "Late" }, "team"],
  ]) {
    const { status, body } = await venue.api.post(path, request);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  }
  expect(await league.table()).toEqual([]);
});

test("another venue's league, and everything in it, doesn't exist", async ({ server, venue }) => {
  const league = await createTestLeague(venue);
  const at = `/leagues/${league.id}`;
  const match = await league.addMatch({ status: "live" });
  const goal = { id: randomUUID(), side: "home" };
  await venue.api.post(`/matches/${match.id}/goals`, goal);
  const adjustment = (await venue.api.post(`${at}/adjustments`, { team: "Ash", points: -1, reason: "Late" })).body;
  const [team] = (await venue.api.get(`${at}/teams`)).body.items;
  const before = [await league.table(), await league.matches()];

  const stranger = await createTestVenue(server);
  const theirs = await createTestLeague(stranger);
  for (const [method, path, request] of [
    ["get", `${at}/table`],
    ["get", `${at}/teams`],
    ["get", `${at}/matches`],
    ["patch", at, { name: "Mine" }],
    ["post", `${at}/matches`, match],
    ["post", `/leagues/${theirs.id}/matches`, match],
    ["post", `${at}/adjustments`, adjustment],
    ["delete", `/adjustments/${adjustment.id}`],
    ["patch", `/teams/${team.id}`, { name: "Mine" }],
    ["patch", `/matches/${match.id}`, { homeScore: 9 }],
    ["patch", `/matches/${match.id}`, { home: "Mine" }],
    ["delete", `/matches/${match.id}`],
    ["post", `/matches/${match.id}/goals`, { ...goal, id: randomUUID() }],
    ["delete", `/goals/${goal.id}`],
  ]) {
    expect((await stranger.api[method](path, request)).status, `${method} ${path}`).toBe(404);
  }
  await expect(addTeam(stranger.owner, { leagueId: league.id, name: "Mine" })).rejects.toThrow("doesn't exist");
  await expect(removeTeam(stranger.owner, team)).rejects.toThrow("doesn't exist");
  await expect(removeLeague(stranger.owner, league)).rejects.toThrow("doesn't exist");
  expect([await league.table(), await league.matches()]).toEqual(before);
});

test("a deleted league comes off its screens", async ({ venue }) => {
  const [kept, deleted] = [await createTestLeague(venue), await createTestLeague(venue)];
  await deleted.addResult("Ash 1-0 Birch");
  const screen = await venue.pair({ role: "scoreboard", leagueIds: [kept.id, deleted.id] });

  await removeLeague(venue.owner, deleted);

  expect((await screen.get("/config")).body.leagueIds).toEqual([kept.id]);
  expect((await screen.get("/scoreboard")).body).toMatchObject({ leagues: [{ id: kept.id }], matches: [], tables: [] });
});
