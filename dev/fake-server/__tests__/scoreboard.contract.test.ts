import { expect, test } from "vitest";
import { MINUTE } from "@houselights/core/common/time";
import { scoreboardSchema } from "@houselights/core/leagues/match-schemas";
import { nextEvent } from "@dev/testing/clients";
import { createTestLeague } from "@dev/testing/leagues";
import { onBothServers } from "./both-servers";

const helpers = {
  async real(venue) {
    const league = await createTestLeague(venue);
    const unassigned = await createTestLeague(venue, { name: "Not on this screen" });
    await unassigned.addMatch({ status: "live" });
    return {
      pair: (role) => venue.pair({ role, leagueIds: [league.id] }),
      addMatch: league.addMatch,
      changeMatch: async (id, change) => (await venue.api.patch(`/matches/${id}`, change)).body,
    };
  },
  fake: (server) => server.scoreboard,
};

const FRIDAY = { home: "Ash", away: "Birch", startAt: "2030-07-05T19:00:00.000Z" };

onBothServers(helpers, () => {
  test("only a scoreboard reads the scores", async ({ backend }) => {
    const kiosk = await backend.pair("kiosk");
    expect((await kiosk.get("/scoreboard")).status).toBe(403);
  });

  test("several matches are live at once, and only a finished one counts in the table", async ({ backend }) => {
    await backend.addMatch({ ...FRIDAY, pitch: "1", status: "finished", homeScore: 0, awayScore: 2 });
    await backend.addMatch({ ...FRIDAY, pitch: "2", status: "live", homeScore: 5 });
    await backend.addMatch({ ...FRIDAY, pitch: "3", status: "live", clockRunning: false, clockSeconds: 1200 });

    const { body } = await (await backend.pair("scoreboard")).get("/scoreboard");

    expect(scoreboardSchema.parse(body)).toEqual(body);
    expect(body.matches).toMatchObject([
      { pitch: "1", status: "finished" },
      { pitch: "2", status: "live", clockRunning: true },
      { pitch: "3", status: "live", clockRunning: false, clockSeconds: 1200 },
    ]);
    expect(body.tables).toMatchObject([
      { rank: 1, team: "Birch", played: 1, won: 1, points: 3 },
      { rank: 2, team: "Ash", played: 1, lost: 1, points: 0 },
    ]);
  });

  test("tonight lasts until 04:00 at the venue", async ({ backend }) => {
    const screen = await backend.pair("scoreboard");
    const friday = await backend.addMatch(FRIDAY);
    const saturday = await backend.addMatch({ ...FRIDAY, startAt: "2030-07-06T03:00:00.000Z" });

    backend.clock.set("2030-07-06T03:59:00+01:00");
    expect((await screen.get("/scoreboard")).body.matches).toEqual([friday]);
    backend.clock.advance(MINUTE);
    expect((await screen.get("/scoreboard")).body.matches).toEqual([saturday]);
  });

  test("a screen gets the latest eight results, and a table of them all", async ({ backend }) => {
    for (let day = 10; day < 20; day++) {
      await backend.addMatch({ ...FRIDAY, startAt: `2020-01-${day}T19:00:00Z`, status: "finished", homeScore: day });
    }
    const { body } = await (await backend.pair("scoreboard")).get("/scoreboard");
    expect(body.matches.map(({ homeScore }) => homeScore)).toEqual([12, 13, 14, 15, 16, 17, 18, 19]);
    expect(body.tables[0].played).toBe(10);
  });

  test("each change arrives whole with a higher version, and full time makes the table stale", async ({ backend }) => {
    const added = await backend.addMatch(FRIDAY);
    const socket = await (await backend.pair("scoreboard")).connect();

    const update = nextEvent(socket, "match:update", ({ status }) => status === "live");
    const started = await backend.changeMatch(added.id, { status: "live" });
    expect(await update).toEqual(started);
    expect(started.version).toBeGreaterThan(added.version);

    const stale = nextEvent(socket, "stale");
    await backend.changeMatch(added.id, { status: "finished" });
    expect(await stale).toBe("scoreboard");
    socket.close();
  });
});
