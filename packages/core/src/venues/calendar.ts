import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";

const TRADING_DAY_STARTS_AT_HOUR = 4;
const END_OF_TIME = Date.parse("9999-12-31T23:59:59.999Z");

/** The instant at which the venue's clocks show this date (YYYY-MM-DD) and time (HH:mm). */
export function atVenueTime(date: string, time: string, timeZone: string): Date {
  const [year = 0, month = 1, day = 1] = date.split("-").map(Number);
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

export function venueDate(instant: Date | string, timeZone: string): string {
  return lightFormat(new TZDate(new Date(instant), timeZone), "yyyy-MM-dd");
}

export function venueTime(instant: Date | string, timeZone: string): string {
  return lightFormat(new TZDate(new Date(instant), timeZone), "HH:mm");
}

export function shiftDate(date: string, days: number): string {
  return lightFormat(addDays(new TZDate(new Date(date), "UTC"), days), "yyyy-MM-dd");
}

export function startOfDate(date: string, timeZone: string): Date {
  return atVenueTime(date, "00:00", timeZone);
}

export function endOfDate(date: string, timeZone: string): Date {
  // Other systems write "never" as 9999-12-31, which would end in a five-digit year west of Greenwich.
  return new Date(Math.min(startOfDate(shiftDate(date, 1), timeZone).getTime() - 1, END_OF_TIME));
}

/** The date of the night that an instant belongs to: 01:30 on Saturday is still Friday's. */
export function tradingDate(instant: Date, timeZone: string): string {
  const date = venueDate(instant, timeZone);
  return new TZDate(instant, timeZone).getHours() < TRADING_DAY_STARTS_AT_HOUR ? shiftDate(date, -1) : date;
}

export interface TradingDay {
  start: Date;
  /** Exclusive. */
  end: Date;
}

export function tradingDay(date: string, timeZone: string): TradingDay {
  const turn = `${TRADING_DAY_STARTS_AT_HOUR}:00`;
  return { start: atVenueTime(date, turn, timeZone), end: atVenueTime(shiftDate(date, 1), turn, timeZone) };
}
