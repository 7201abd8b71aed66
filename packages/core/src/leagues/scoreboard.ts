import { tradingDate, tradingDay } from "../venues/calendar";
import { isTonight, latestResults } from "./match-lists";
import type { Scoreboard } from "./match-schemas";
import { buildTable, type Season } from "./table";

/** What a screen needs of its leagues. */
export function buildScoreboard(seasons: Season[], now: Date, timeZone: string): Scoreboard {
  const { start, end } = tradingDay(tradingDate(now, timeZone), timeZone);
  const tonight = { start: start.toISOString(), end: end.toISOString() };
  return {
    leagues: seasons.map(({ league }) => ({ id: league.id, name: league.name })),
    matches: seasons.flatMap(({ matches }) => {
      const results = new Set(latestResults(matches, tonight));
      return matches.filter((match) => match.status === "live" || isTonight(match, tonight) || results.has(match));
    }),
    tables: seasons.flatMap(buildTable),
    tonight,
  };
}
