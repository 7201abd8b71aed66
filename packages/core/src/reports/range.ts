import { z } from "zod";
import { dateSchema } from "../common/schemas";
import { DAY } from "../common/time";
import { shiftDate, type TradingDay, tradingDay } from "../venues/calendar";

const MAX_REPORT_DAYS = 366;
const USUAL_REPORT_DAYS = 30;

/** Trading dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Dates are checked by `problemWith`, so that a mistyped one gets an explanation beside it. */
export const reportQuerySchema = z.object({ from: z.string(), to: z.string() }).partial();

const lengthOf = ({ from, to }: DateRange): number => (Date.parse(to) - Date.parse(from)) / DAY + 1;

export function daysUpTo(to: string, days: number = USUAL_REPORT_DAYS): DateRange {
  return { from: shiftDate(to, 1 - days), to };
}

export function problemWith(range: DateRange): string | undefined {
  const misread = z.array(dateSchema).safeParse([range.from, range.to]).error;
  if (misread) return misread.issues[0]?.message;
  if (range.to < range.from) return "The end can't be before the start.";
  return lengthOf(range) > MAX_REPORT_DAYS ? `A report covers at most ${MAX_REPORT_DAYS} days.` : undefined;
}

export interface Period extends TradingDay {
  days: TradingDay[];
}

const STRIDE_DAYS = 14;

/** Reading a time zone is slow, so days are only looked up one by one in a fortnight when the clocks change. */
function daysIn(from: string, length: number, timeZone: string): TradingDay[] {
  const nth = (index: number): TradingDay => tradingDay(shiftDate(from, index), timeZone);
  const opening = nth(0).start.getTime();
  const isSteady = nth(length).start.getTime() === opening + length * DAY;
  const turn = (index: number): Date => new Date(opening + index * DAY);
  return Array.from({ length }, (_, index) => (isSteady ? { start: turn(index), end: turn(index + 1) } : nth(index)));
}

export function periodOf(range: DateRange, timeZone: string): Period {
  const days: TradingDay[] = [];
  while (days.length < lengthOf(range)) {
    const length = Math.min(STRIDE_DAYS, lengthOf(range) - days.length);
    days.push(...daysIn(shiftDate(range.from, days.length), length, timeZone));
  }
  return { start: tradingDay(range.from, timeZone).start, end: tradingDay(range.to, timeZone).end, days };
}
