import { z } from "zod";
import { dateSchema } from "../common/schemas";
import { DAY } from "../common/time";
import { shiftDate, type TradingDay, tradingDay } from "../venues/calendar";

export const MAX_REPORT_DAYS = 366;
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
  days: (TradingDay & { date: string })[];
}

export function periodOf(range: DateRange, timeZone: string): Period {
  const dates = Array.from({ length: lengthOf(range) }, (_, index) => shiftDate(range.from, index));
  const starts = dates.map((date) => ({ date, start: tradingDay(date, timeZone).start }));
  const { end } = tradingDay(range.to, timeZone);
  const days = starts.map((day, index) => ({ ...day, end: starts[index + 1]?.start ?? end }));
  return { start: starts[0]?.start ?? end, end, days };
}
