import { HOUR, SECOND } from "../common/time";
import type { Match } from "./match-schemas";

/** The clock as it is kept: to the millisecond, so that stopping it loses nothing. */
export interface ExactClock {
  clockMs: number;
  clockRunning: boolean;
  clockUpdatedAt: Date;
}

type WireClock = Pick<Match, "clockSeconds" | "clockRunning" | "clockUpdatedAt">;

export function toWireClock({ clockMs, clockRunning, clockUpdatedAt }: ExactClock): WireClock {
  // Dating a running clock from its last whole second carries the fraction that flooring drops.
  const remainder = clockRunning ? clockMs % SECOND : 0;
  return {
    clockSeconds: Math.floor(clockMs / SECOND),
    clockRunning,
    clockUpdatedAt: new Date(clockUpdatedAt.getTime() - remainder).toISOString(),
  };
}

/** The milliseconds that a match's clock shows at a time. */
export function clockReading({ clockSeconds, clockRunning, clockUpdatedAt }: WireClock, now: number): number {
  return clockSeconds * SECOND + (clockRunning ? Math.max(0, now - Date.parse(clockUpdatedAt)) : 0);
}

/** Starts or stops the clock, from where it is unless it is given a reading. */
export function setClock(clock: ExactClock, running: boolean, seconds: number | undefined, now: Date): ExactClock {
  const { clockMs, clockRunning, clockUpdatedAt } = clock;
  const reading = clockRunning ? clockReading(toWireClock(clock), now.getTime()) : clockMs;
  const wanted = seconds === undefined ? reading : seconds * SECOND;
  return running === clockRunning && wanted === reading
    ? { clockMs, clockRunning, clockUpdatedAt }
    : { clockMs: wanted, clockRunning: running, clockUpdatedAt: now };
}

const LEFT_RUNNING_AFTER = 3 * HOUR;

/** Whether somebody has probably forgotten full time, with the clock either running or stopped. */
export function isLeftRunning(match: Match, now: number): boolean {
  const untouchedFor = now - Date.parse(match.clockUpdatedAt);
  return match.status === "live" && Math.max(clockReading(match, now), untouchedFor) >= LEFT_RUNNING_AFTER;
}
