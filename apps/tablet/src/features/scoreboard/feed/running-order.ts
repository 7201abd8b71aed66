import { SECOND } from "@houselights/core/common/time";
import type { TableRow } from "@houselights/core/leagues/league-schemas";
import { byKickOff, isTonight, latestResults } from "@houselights/core/leagues/match-lists";
import type { Match, Scoreboard } from "@houselights/core/leagues/match-schemas";
import type { LinkStatus } from "~/lib/device/link";
import type { Moment } from "./moments";
import type { Scores } from "./score-feed";

const STALE_AFTER = 60 * SECOND;

/** Stale is no contact, not no news. Scores from before a restart are as old as when they were saved. */
export function isStale({ state, lastContactAt }: LinkStatus, savedAt: number | undefined, now: number): boolean {
  return state === "offline" && now - (savedAt ?? lastContactAt) > STALE_AFTER;
}

/** The fewest pages, filled evenly: eleven rows are six and five, not ten and one. */
export function paginate<Item>(items: Item[], most: number): Item[][] {
  const count = Math.ceil(items.length / most);
  const startOf = (page: number): number => Math.ceil((page * items.length) / count);
  return Array.from({ length: count }, (_, page) => items.slice(startOf(page), startOf(page + 1)));
}

export interface MatchOnAir {
  match: Match;
  leagueName: string;
  moment: Moment["what"] | undefined;
}

/** Live matches and those that have only just finished, by pitch, so that each keeps its place. */
export function matchesOnAir({ board, moments }: Scores, now: number): MatchOnAir[] {
  return (board?.matches ?? [])
    .map((match) => ({
      match,
      leagueName: board?.leagues.find(({ id }) => id === match.leagueId)?.name ?? "",
      moment: moments.find(({ matchId, until }) => matchId === match.id && until > now)?.what,
    }))
    .filter(({ match, moment }) => match.status === "live" || moment === "full time")
    .sort(
      ({ match: one }, { match: other }) => (one.pitch ?? "").localeCompare(other.pitch ?? "") || byKickOff(one, other),
    );
}

type Content = { title: "Tonight" | "Results"; matches: Match[] } | { title: "Table"; rows: TableRow[] };

export type Slide = Content & { leagueName: string; page: number; pages: number };

/** How many of each fit on the screen. */
export interface Capacity {
  matches: number;
  rows: number;
}

/** Each league's Tonight, Results and Table in turn, leaving out whatever is empty. */
export function slidesOf({ leagues, tonight, ...board }: Scoreboard, now: number, fit: Capacity): Slide[] {
  return leagues.flatMap(({ id, name }) => {
    const own = board.matches.filter(({ leagueId }) => leagueId === id).sort(byKickOff);
    const tonights = now >= Date.parse(tonight.end) ? [] : own.filter((match) => isTonight(match, tonight));
    // Once they have all been played, Tonight would only repeat Results.
    const programme = tonights.some(({ status }) => status === "scheduled") ? tonights : [];
    const table = board.tables.filter(({ leagueId }) => leagueId === id);

    const panels: Content[][] = [
      paginate(programme, fit.matches).map((matches) => ({ title: "Tonight", matches })),
      paginate(latestResults(own, tonight), fit.matches).map((matches) => ({ title: "Results", matches })),
      paginate(table, fit.rows).map((rows) => ({ title: "Table", rows })),
    ];
    return panels.flatMap((pages) =>
      pages.map((content, index) => ({ ...content, leagueName: name, page: index + 1, pages: pages.length })),
    );
  });
}
