import type { Match, Scoreboard } from "./match-schemas";

const LATEST_RESULTS = 8;

export function byKickOff(first: Match, second: Match): number {
  return (
    Date.parse(first.startAt) - Date.parse(second.startAt) ||
    (first.pitch ?? "").localeCompare(second.pitch ?? "") ||
    first.id.localeCompare(second.id)
  );
}

export function isTonight({ startAt }: Match, tonight: Scoreboard["tonight"]): boolean {
  return startAt >= tonight.start && startAt < tonight.end;
}

/** Of one league's matches, newest first. A busy night's results are never cut short. */
export function latestResults(matches: Match[], tonight: Scoreboard["tonight"]): Match[] {
  return matches
    .filter(({ status }) => status === "finished")
    .sort((first, second) => byKickOff(second, first))
    .filter((match, index) => index < LATEST_RESULTS || isTonight(match, tonight));
}
