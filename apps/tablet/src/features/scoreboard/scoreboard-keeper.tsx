import { useEffect } from "react";
import { useTablet } from "~/lib/tablet";
import { scoresOf } from "./scoreboard-status";

/** Starts the score feed before the tablet does, in every role, so that saved scores are restored or wiped. */
export function ScoreboardKeeper(): null {
  const tablet = useTablet();
  useEffect(() => void scoresOf(tablet), [tablet]);
  return null;
}
