import { addYears } from "date-fns/addYears";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import { DAY, SECOND } from "../common/time";
import { type Cell, cellProblem, keywordOf } from "./cells";
import type { DateOrder } from "./schemas";

/** A date as it was written, with its time of day if it had one, and its instant if it also had a zone. */
export interface Moment {
  date: string;
  time?: string;
  instant?: number;
}

const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const SERIAL_NUMBER = /^\d{5}(?:\.\d+)?$/;
const TIME_AT_END =
  /(?:t|,? (?:at )?)(\d\d?(?::\d\d){1,2}(?:\.\d+)?(?: ?[ap]m)?|\d\d?(?:\.\d\d)? ?[ap]m) ?(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const LONGEST_DATE = 60;

/** A spreadsheet's dates have no zone, and its times are fractions that fall just short of the second. */
export function wallClockText(milliseconds: number): string {
  const written = new Date(Math.round(milliseconds / SECOND) * SECOND).toISOString();
  const [date = "", time = ""] = written.slice(0, -8).split("T");
  if (milliseconds < SPREADSHEET_DAY_ZERO + 2 * DAY) return time;
  return time === "00:00" ? date : `${date} ${time}`;
}

const serialText = (days: string): string => wallClockText(SPREADSHEET_DAY_ZERO + Number(days) * DAY);

/** Which way round a date in figures can be read. Nothing, if the order makes no difference to it. */
export function possibleOrders(text: string): DateOrder | "either" | undefined {
  const figures = /^(\d\d?) (\d\d?) \d\d/.exec(dateWords(keywordOf(text)));
  const [first, second] = [Number(figures?.[1]), Number(figures?.[2])];
  if (!first || !second || first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return;
  if (first > 12) return "dmy";
  return second > 12 ? "mdy" : "either";
}

/** "saturday, 1st of september 2026" becomes "1 sep 2026". */
function dateWords(text: string): string {
  const words = text.replace(WEEKDAY, "").match(/\d+|\p{L}+/gu) ?? [];
  return words
    .filter((word) => !/^(?:st|nd|rd|th|of)$/.test(word))
    .join(" ")
    .replace(/\bsept\b/, "sep");
}

function formatOf(words: string, order: DateOrder): string {
  if (/^\d{8}$/.test(words)) return "yyyyMMdd";
  const month = /[a-z]{3}/.test(words) ? "MMMM" : "M";
  if (/^\d{4} /.test(words)) return `yyyy ${month} d`;
  const year = / \d\d$/.test(words) ? "yy" : "yyyy";
  const isMonthFirst = month === "M" ? order === "mdy" : /^[a-z]/.test(words);
  return isMonthFirst ? `${month} d ${year}` : `d ${month} ${year}`;
}

/** "19:30" from 19:30:00, 19.30, 19h30, 1930, 7:30 pm or a spreadsheet's 0.8125. */
function parseTime(text: string): string | undefined {
  if (/^0\.\d+$/.test(text)) return serialText(text);
  const [, hours, minutes = "00", half] = /^(\d\d?)(?:[:.h]?(\d\d)(?::[\d.]+)?|h)? ?(?:([ap])\.?m)?$/.exec(text) ?? [];
  const time = parse(`${hours}:${minutes}${half ?? ""}`, half ? "h:mmaaaaa" : "H:mm", new Date(2001, 0, 15));
  return isValid(time) ? lightFormat(time, "HH:mm") : undefined;
}

export function readTime(cell: Cell): string {
  const time = parseTime(keywordOf(cell.text));
  if (!time) throw cellProblem(cell, "Write a time such as 19:30.");
  return time;
}

function parseMoment(written: string, order: DateOrder, around: Date): Moment | undefined {
  if (written.length > LONGEST_DATE) return undefined;
  const text = SERIAL_NUMBER.test(written) ? serialText(written) : written;
  const [ending = "", clock, zone] = TIME_AT_END.exec(text) ?? [];
  const words = dateWords(text.slice(0, text.length - ending.length));
  const day = parse(words, formatOf(words, order), around);
  if (!isValid(day) || day.getFullYear() < 1900) return undefined;

  const date = lightFormat(day, "yyyy-MM-dd");
  if (!clock) return { date };
  const time = parseTime(clock);
  if (!time) return undefined;
  if (!zone) return { date, time };
  const seconds = /:\d\d(:[\d.]+)/.exec(clock)?.[1] ?? "";
  const instant = parseISO(`${date}T${time}${seconds}${zone.replace(/[a-z]+/, "Z")}`);
  return isValid(instant) && instant.getUTCFullYear() <= 9999 ? { date, time, instant: instant.getTime() } : undefined;
}

/** A file has few different dates for its size, and working one out is slow. */
export function remembering<Value>(work: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, work(text));
    return known.get(text) as Value;
  };
}

export type DateReader = (cell: Cell) => Moment;

/** A two-digit year is the nearest such year, or for dates in the "past" the latest one that has begun. */
export function dateReader(order: DateOrder, now: Date, era: "past" | "near" = "near"): DateReader {
  const around = era === "past" ? addYears(now, -49) : now;
  const momentOf = remembering((text) => parseMoment(keywordOf(text), order, around));
  return (cell) => {
    const moment = momentOf(cell.text);
    if (moment) return moment;
    throw cellProblem(cell, `Write a real date, such as ${order === "dmy" ? "31/01/2030" : "01/31/2030"}.`);
  };
}
