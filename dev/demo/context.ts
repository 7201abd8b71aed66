import { shiftDate, venueDate } from "@houselights/core/venues/calendar";
import type { StaffActor } from "@/lib/venues/staff-sessions";
import type { MovableClock } from "../clock";
import type { Dice } from "../dice";
import { BRITAIN } from "../open-venue";

export interface Demo {
  owner: StaffActor;
  /** The product's clock. Move it to make history through the real functions, then reset it. */
  clock: MovableClock;
  dice: Dice;
}

/** The demo is dated from the day that it is made, so it never goes stale in the repository. */
export function daysFromToday(days: number): string {
  return shiftDate(venueDate(new Date(), BRITAIN.timeZone), days);
}
