import { DAY, HOUR } from "@houselights/core/common/time";
import { DEFAULT_RULES } from "@houselights/core/leagues/league-rules";
import type { Team } from "@houselights/core/leagues/league-schemas";
import { byKickOff } from "@houselights/core/leagues/match-lists";
import { type MatchState, type PlayChange, playOn, toMatch, unplayed } from "@houselights/core/leagues/match-play";
import type { Match, NewMatch, Scoreboard } from "@houselights/core/leagues/match-schemas";
import { missingPairings } from "@houselights/core/leagues/round-robin";
import { buildScoreboard } from "@houselights/core/leagues/scoreboard";
import { spareColour } from "@houselights/core/leagues/team-colours";
import { randomUUID } from "node:crypto";
import type { DeviceServices } from "@/server/device-api/services";
import { FAKE_LEAGUE_ID } from "./screens";
import type { FakeWorld } from "./world";

const SAMPLE_TEAMS = ["Make-Believe United", "Sporting Figment", "Real Imaginary", "Dynamo Daydream"];

export interface FakeScoreboard {
  services: DeviceServices["scoreboard"];
  addMatch: (match: Omit<NewMatch, "id" | "leagueId">) => Match;
  changeMatch: (id: string, change: PlayChange) => Match;
  /** Puts something on the scoreboard, for someone trying the fake server by hand. */
  addSamples: () => void;
}

export function createFakeScoreboard({ venue, now, publish }: FakeWorld): FakeScoreboard {
  const league = { id: FAKE_LEAGUE_ID, name: "Pretend League", ...DEFAULT_RULES };
  const teams: Team[] = [];
  const states = new Map<string, MatchState>();

  function colourOf(name: string): string {
    const known = teams.find((team) => team.name === name);
    const colour = known?.colour ?? spareColour(teams);
    if (!known) teams.push({ id: randomUUID(), name, colour });
    return colour;
  }

  function changeMatch(id: string, change: PlayChange): Match {
    const before = states.get(id);
    if (!before) throw new Error(`The fake server has no match ${id}.`);
    const after = { ...before, ...playOn(before, change, now()), version: before.version + 1 };
    states.set(id, after);
    publish({ type: "match.changed", venueId: venue.id, match: toMatch(after) });
    if (after.status !== "live") publish({ type: "league.changed", venueId: venue.id, leagueId: league.id });
    return toMatch(after);
  }

  const addMatch: FakeScoreboard["addMatch"] = ({ home, away, startAt, pitch = null, ...play }) => {
    const id = randomUUID();
    const sides = { home, away, homeColour: colourOf(home), awayColour: colourOf(away) };
    const place = { startAt: new Date(startAt), pitch };
    states.set(id, { id, leagueId: league.id, version: 0, ...sides, ...place, ...unplayed(now()) });
    return changeMatch(id, play);
  };

  return {
    addMatch,
    changeMatch,
    addSamples(): void {
      const fromNow = (milliseconds: number): string => new Date(now().getTime() + milliseconds).toISOString();
      missingPairings(SAMPLE_TEAMS, "single", []).forEach((pairing, index) => {
        const result = { status: "finished", homeScore: index, awayScore: 1, startAt: fromNow(-7 * DAY) } as const;
        addMatch({
          ...pairing,
          pitch: `Pitch ${(index % 2) + 1}`,
          ...(index < 4 ? result : { startAt: fromNow(HOUR) }),
        });
      });
    },
    services: {
      async readScoreboard(): Promise<Scoreboard> {
        const matches = [...states.values()].map(toMatch).sort(byKickOff);
        return buildScoreboard([{ league, teams, matches, adjustments: [] }], now(), venue.timeZone);
      },
    },
  };
}
