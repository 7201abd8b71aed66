import { SECOND } from "@houselights/core/common/time";
import { type Side, SIDES } from "@houselights/core/leagues/league-rules";
import type { Match } from "@houselights/core/leagues/match-schemas";

const GOAL_SHOWN_FOR = 6 * SECOND;
const FULL_TIME_SHOWN_FOR = 15 * SECOND;

/** Something in a match that the screen dwells on for a while. */
export interface Moment {
  matchId: string;
  what: `${Side} goal` | "full time";
  /** Server time. */
  until: number;
}

export function momentsBetween(before: Match | undefined, after: Match, now: number): Moment[] {
  if (before?.status !== "live") return [];
  const matchId = after.id;
  if (after.status === "finished") return [{ matchId, what: "full time", until: now + FULL_TIME_SHOWN_FOR }];
  const scorers = SIDES.filter((side) => after[`${side}Score`] > before[`${side}Score`]);
  return scorers.map((side) => ({ matchId, what: `${side} goal`, until: now + GOAL_SHOWN_FOR }));
}

/** A goal that is taken back, or followed by another or by the whistle, is celebrated no longer. */
export function isOvertaken(before: Match | undefined, after: Match): boolean {
  return before?.status !== after.status || SIDES.some((side) => after[`${side}Score`] !== before[`${side}Score`]);
}
