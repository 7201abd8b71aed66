import type { z } from "zod";

/** Text that a spreadsheet would run as a formula or rewrite as a number. An apostrophe before it stops that. */
export const NEEDS_APOSTROPHE = /^'*(?:[=+\-@\t\r]|(?:0\d+|\d{12,}|\d+e\d+)$)/i;

// eslint-disable-next-line no-control-regex -- the escape character starts a terminal's colour code
const INVISIBLE = /\u001b\[[\d;]*m|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const GAPS = /[\s\p{Cc}]+/gu;
const QUOTED = /^(?:=| +)"([^"]*)"$/;

export function tidyText(text: string): string {
  return text.replace(INVISIBLE, "").replace(GAPS, " ").trim().normalize("NFC");
}

/** A cell's text, without what was put around it to keep it text. */
export function tidyCell(raw: string = ""): string {
  if (raw === "") return raw;
  const text = tidyText(raw.replace(QUOTED, "$1"));
  return text.startsWith("'") && NEEDS_APOSTROPHE.test(text) ? text.slice(1) : text;
}

/** Why one row can't be imported. The rest of the file still is. */
export class RowProblem extends Error {}

export interface Cell {
  heading: string;
  text: string;
}

export function quoted(text: string): string {
  return `“${text.length > 40 ? `${[...text.slice(0, 80)].slice(0, 39).join("")}…` : text}”`;
}

export function cellProblem({ heading, text }: Cell, cause: string): RowProblem {
  return new RowProblem(`${heading} ${text ? `is ${quoted(text)}` : "is empty"}. ${cause}`);
}

export function isBlank({ text }: Cell): boolean {
  return /^(?:[-–—?]*|n\/a|none|null|unknown)$/i.test(text);
}

/** For a word or number that is only compared: plain-width, lower case and without a full stop. */
export function keywordOf(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\p{Pd}|−/gu, "-")
    .replace(/\.$/, "");
}

/** Holds a cell to the rule that the forms and the API use for the same field. */
export function checked<Value>(schema: z.ZodType<Value>, cell: Cell, value: unknown = cell.text): Value {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw cellProblem(cell, parsed.error.issues[0]?.message ?? "");
  return parsed.data;
}

/** Reads 12, 12.0, 12,00 and 1.2E+01. Whether 1.000 is one or a thousand is left to its writer. */
export function readCount(cell: Cell, digits: string = keywordOf(cell.text)): number {
  const isNumber = /^\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/.test(digits) && !/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  const count = isNumber ? Number(digits.replace(",", ".")) : NaN;
  if (!Number.isSafeInteger(count)) throw cellProblem(cell, "Write a whole number in plain digits.");
  return count;
}

/** Refuses a long number that a spreadsheet has rounded, as 447700900123 becomes 4.47701E+11. */
export function unrounded(cell: Cell): Cell {
  if (!/^\d(?:[.,]\d+e\+?|e\+)\d+$/i.test(cell.text)) return cell;
  throw cellProblem(
    cell,
    "A spreadsheet turned it into scientific notation and lost digits. Format the column as text and enter it again.",
  );
}

/** What a spreadsheet makes of 00417, though the card still has its zeros. */
export function withoutZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, "");
}
