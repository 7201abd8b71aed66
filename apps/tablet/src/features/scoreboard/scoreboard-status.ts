import { oncePerTablet, type Tablet } from "~/lib/tablet";
import { createScoreFeed } from "./feed/score-feed";

export const scoresOf = oncePerTablet(createScoreFeed);

/** Always false on a screen that isn't a scoreboard, since it holds no scores. */
export function hasLiveMatch(tablet: Tablet): boolean {
  const { board } = scoresOf(tablet).getState();
  return board?.matches.some(({ status }) => status === "live") ?? false;
}
