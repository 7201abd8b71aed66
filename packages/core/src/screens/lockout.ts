import { MINUTE } from "../common/time";

const ALLOWED_FAILURES = 5;
const LOCKOUT_LENGTH = MINUTE;

/** Wrong tries at a pairing code or the staff PIN. */
export interface Lockout {
  failures: number;
  lockedAt: number | null;
}

export const NO_LOCKOUT: Lockout = { failures: 0, lockedAt: null };

export function afterFailure({ failures }: Lockout, now: number): Lockout {
  return failures + 1 >= ALLOWED_FAILURES ? { failures: 0, lockedAt: now } : { failures: failures + 1, lockedAt: null };
}

/** Milliseconds until entry opens again, or 0 when it is open. */
export function lockoutLeft({ lockedAt }: Lockout, now: number): number {
  if (lockedAt === null) return 0;
  // The distance counts in both directions, so a clock that is set back can't lock a tablet for days.
  return Math.max(0, LOCKOUT_LENGTH - Math.abs(now - lockedAt));
}
