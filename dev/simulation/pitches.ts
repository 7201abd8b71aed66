import { SIDES } from "@houselights/core/leagues/league-rules";
import type { Scoreboard } from "@houselights/core/leagues/match-schemas";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { createScoreFeed } from "~/features/scoreboard/feed/score-feed";
import { readScoreboard } from "@/lib/leagues/seasons";
import { now } from "@/lib/runtime/runtime";
import type { Dice } from "../dice";
import { createHeadlessTablet } from "../testing/headless-tablet";
import { createTestLeague } from "../testing/leagues";
import type { TestVenue } from "../testing/venue";
import { type Department, insist, several } from "./people";
import { installScreen } from "./screens";
import type { World } from "./world";

const SCOREBOARDS = 2;
const SCORERS = 2;
const TURNS_PER_MATCH = 25;

function scoresOn(board?: Scoreboard): object {
  return { tables: board?.tables, matches: new Map(board?.matches.map((match) => [match.id, match])) };
}

export async function openPitches(world: World, venue: TestVenue): Promise<Department> {
  const { ledger } = world;
  const league = await createTestLeague(venue);
  const screens = await several(SCOREBOARDS, () =>
    installScreen(world, venue, league.onScreen, (parts) => {
      const tablet = createHeadlessTablet(parts);
      return { ...tablet, scores: createScoreFeed(tablet) };
    }),
  );
  let matchId: string | undefined;
  let turns = 0;

  async function startNextMatch(dice: Dice): Promise<void> {
    if (matchId) await insist(() => venue.api.patch(`/matches/${matchId}`, { status: "finished" }));
    const teams = { home: dice.pick(["Ash", "Birch", "Cedar"]), away: dice.pick(["Elm", "Fir", "Hazel"]) };
    const match = { ...teams, id: randomUUID(), startAt: now(), status: "live" };
    await insist(() => venue.api.post(`/leagues/${league.id}/matches`, match));
    ledger.acknowledge("match", match.id);
    matchId = match.id;
  }

  async function score(side: string, isMistake: boolean): Promise<void> {
    const id = randomUUID();
    await insist(() => venue.api.post(`/matches/${matchId}/goals`, { id, side }));
    ledger.acknowledge("goal", id);
    if (!isMistake) return;
    await insist(() => venue.api.delete(`/goals/${id}`));
    ledger.acknowledge("undone goal", id);
  }

  async function play(dice: Dice): Promise<void> {
    if (turns++ % TURNS_PER_MATCH === 0) await startNextMatch(dice);
    await several(SCORERS, () => score(dice.pick(SIDES), dice.chance(10)));
  }

  return {
    screens: screens.map((screen) => ({
      ...screen,
      agreesWith: async (stored) =>
        isDeepStrictEqual(scoresOn(await readScoreboard(stored)), scoresOn(screen.tablet.scores.getState().board)),
    })),
    people: [play],
  };
}
