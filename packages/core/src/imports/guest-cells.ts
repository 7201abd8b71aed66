import type { z } from "zod";
import { normalisePhone } from "../guests/phone";
import { emailSchema, guestNameSchema, memberNumberSchema, phoneSchema, qrCodeSchema } from "../guests/schemas";
import { type Cell, cellProblem, checked, isBlank, keywordOf, unrounded } from "./cells";
import { dateReader } from "./dates";
import type { GuestField } from "./guest-columns";
import { type CellOf, type Reading, readRows, type Sifted } from "./layout";
import { type ListedPlan, planReader } from "./plan-cells";
import { isFilled, type Table } from "./table";

export const GUEST_DETAILS = ["name", "email", "phone", "memberNumber", "qrCode", "dateOfBirth"] as const;

/** There is no field for the terms: only guests themselves accept those. */
export type ListedDetails = Partial<Record<(typeof GUEST_DETAILS)[number], string>>;

export interface GuestLine extends ListedDetails {
  row: number;
  plan?: ListedPlan;
}

const SURNAME_FIRST = /^([^,]+), ?(?! |(?:jr|sr|ii|iii|ltd|inc)\.?$)([^,]+)$/i;

/** One "Bell, Arthur" may be how someone writes their name. A column of them is how the file does. */
function listsSurnamesFirst({ lines }: Table, column: number | undefined): boolean {
  if (column === undefined) return false;
  const names = lines.map(({ cells }) => cells[column] ?? "").filter(isFilled);
  return names.length > 1 && names.filter((name) => SURNAME_FIRST.test(name)).length > names.length * 0.8;
}

function readName(cell: CellOf<GuestField>, surnamesFirst: boolean): string | undefined {
  const [first, last] = [cell("firstName").text, cell("lastName").text];
  const full = surnamesFirst ? cell("name").text.replace(SURNAME_FIRST, "$2 $1") : cell("name").text;
  // Beside a column of surnames, "Name" may hold the whole name or only the rest of it.
  const isWhole = full && !(first && last) && ` ${full} `.includes(first || last ? ` ${first || last} ` : "");
  const text = isWhole ? full : `${first || full} ${last || full}`.trim();
  return text ? checked(guestNameSchema, { heading: "The name", text }) : undefined;
}

/** A program that takes a column for numbers writes 417 as 417.0. */
const withoutDecimal = (text: string): string => text.replace(/^(\d+)\.0$/, "$1");

function readCode(schema: z.ZodString, cell: Cell): string | undefined {
  return isBlank(cell) ? undefined : checked(schema, cell, withoutDecimal(unrounded(cell).text));
}

function readPhone(cell: Cell | undefined, country: string): string | undefined {
  return cell && normalisePhone(checked(phoneSchema, cell, withoutDecimal(keywordOf(unrounded(cell).text))), country);
}

function readEmail(cell: Cell): string | undefined {
  return isBlank(cell) ? undefined : checked(emailSchema, cell, cell.text.replace(/^mailto:/i, ""));
}

export function readGuestLines(table: Table, reading: Reading): Sifted<GuestLine> {
  const { mapping, dateOrder, country, now } = reading;
  const surnamesFirst = listsSurnamesFirst(table, mapping.name);
  const readPlan = planReader(reading);
  const readPastDate = dateReader(dateOrder, now, "past");

  function readBirthDate(cell: Cell): string | undefined {
    if (isBlank(cell)) return undefined;
    const { date } = readPastDate(cell);
    if (new Date(date) > now) throw cellProblem(cell, "A date of birth can't be in the future.");
    return date;
  }

  return readRows<GuestField, GuestLine>(table, mapping, (cell, row) => {
    const phone = [cell("phone"), cell("otherPhone")].find((given) => !isBlank(given));
    return {
      row,
      name: readName(cell, surnamesFirst),
      email: readEmail(cell("email")),
      phone: readPhone(phone, country),
      memberNumber: readCode(memberNumberSchema, cell("memberNumber")),
      qrCode: readCode(qrCodeSchema, cell("qrCode")),
      dateOfBirth: readBirthDate(cell("dateOfBirth")),
      plan: readPlan(cell),
    };
  });
}
