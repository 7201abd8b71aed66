import { HOUR } from "../common/time";
import { venueTime } from "../venues/calendar";
import type { Period } from "./range";

export interface TradingHour {
  /** The place of its day in the period. */
  day: number;
  /** What the venue's clocks showed, from 0 to 23. */
  hour: number;
  /** Milliseconds since 1970. */
  start: number;
}

export const clockHour = (time: Date | number, timeZone: string): number =>
  parseInt(venueTime(new Date(time), timeZone));

/** Every hour of a period, in order. Reading a time zone is slow, so it is only done on days when the clocks change. */
export function hoursOf(period: Period, timeZone: string): TradingHour[] {
  const opening = clockHour(period.start, timeZone);
  return period.days.flatMap((bounds, day) => {
    const length = (bounds.end.getTime() - bounds.start.getTime()) / HOUR;
    return Array.from({ length: Math.ceil(length) }, (_, index) => {
      const start = bounds.start.getTime() + index * HOUR;
      return { day, start, hour: length === 24 ? (opening + index) % 24 : clockHour(start, timeZone) };
    });
  });
}
