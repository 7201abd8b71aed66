import { MINUTE } from "../common/time";
import type { DeviceConfig } from "../device/config";
import type { ScreenRole } from "../venues/permissions";
import type { NightlyWindow } from "./schemas";

const UNTOUCHED_LONG_ENOUGH = 2 * MINUTE;

/** What is going on at a screen. */
export interface ScreenUse {
  /** Milliseconds. */
  untouchedFor: number;
  guestPresent: boolean;
  openTickets: number;
  queuedTaps: number;
  matchLive: boolean;
}

function isAtWork(role: ScreenRole, use: ScreenUse): boolean {
  switch (role) {
    case "kiosk":
      return use.guestPresent;
    case "kitchen":
      return use.openTickets > 0 || use.queuedTaps > 0;
    case "scoreboard":
      return use.matchLive;
    case "unassigned":
      return false;
  }
}

/** The start counts and the end doesn't. A window may run past midnight. */
function isInWindow({ start, end }: NightlyWindow, timeZone: string, now: number): boolean {
  // Tablets run this, and Hermes can't run venues/calendar.
  const clock = new Intl.DateTimeFormat("en-GB", { hour: "2-digit", minute: "2-digit", hourCycle: "h23", timeZone });
  const time = clock.format(now);
  return start < end ? start <= time && time < end : start <= time || time < end;
}

/** Whether a screen may restart into a new version now. One that isn't paired has no config. */
export function mayApplyUpdate(
  config: Pick<DeviceConfig, "role" | "nightlyWindow" | "region"> | undefined,
  use: ScreenUse,
  now: number,
): boolean {
  if (use.untouchedFor < UNTOUCHED_LONG_ENOUGH) return false;
  return !config || !isAtWork(config.role, use) || isInWindow(config.nightlyWindow, config.region.timeZone, now);
}
