import { SECOND } from "@houselights/core/common/time";
import { useEffect, useState } from "react";

export const TURN_SECONDS = 15;

export interface Turn {
  index: number;
  count: number;
  /** Whole seconds since this turn began. */
  seconds: number;
}

/** Gives each of `count` things the screen in turn. It counts ticks, so a corrected clock skips nothing. */
export function useTurn(count: number): Turn {
  const [{ index, seconds }, setTurn] = useState({ index: 0, seconds: 0 });
  useEffect(() => {
    if (count < 2) return;
    const timer = setInterval(() => {
      setTurn((turn) =>
        turn.seconds + 1 < TURN_SECONDS
          ? { ...turn, seconds: turn.seconds + 1 }
          : { index: (turn.index + 1) % count, seconds: 0 },
      );
    }, SECOND);
    return (): void => clearInterval(timer);
  }, [count]);
  return { index: index % Math.max(1, count), count, seconds };
}
