import { DEFAULT_RULES } from "../league-rules";
import { toMatch, unplayed } from "../match-play";

export const KICK_OFF = new Date("2030-03-01T19:00:00Z");

export function matchOf(change = {}) {
  const sides = { home: "Ash", away: "Birch", homeColour: "#d92d20", awayColour: "#1570ef" };
  const place = { id: "match", leagueId: "league", startAt: KICK_OFF, pitch: null, version: 1 };
  return { ...toMatch({ ...unplayed(KICK_OFF), ...sides, ...place }), ...change };
}

/** From a line such as "Ash 2-1 Birch". */
export function result(line) {
  const [home, homeScore, awayScore, away] = line.split(/[ -]/);
  return matchOf({ home, away, homeScore: Number(homeScore), awayScore: Number(awayScore), status: "finished" });
}

export function seasonOf(matches, { adjustments = [], ...rules } = {}) {
  const names = new Set(matches.flatMap(({ home, away }) => [home, away]));
  return {
    league: { id: "league", name: "Friday Fives", ...DEFAULT_RULES, ...rules },
    teams: [...names].map((name) => ({ id: name, name, colour: "#d92d20" })),
    matches,
    adjustments,
  };
}
