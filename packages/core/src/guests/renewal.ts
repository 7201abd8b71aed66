import { TZDate } from "@date-fns/tz";
import { addMonths } from "date-fns/addMonths";
import type { Entitlement } from "./entitlement-schemas";
import { venueDate } from "../venues/calendar";

/**
 * The last day that the renewal form starts with: a month on from the end, or from today if it has lapsed.
 * An entitlement doesn't record its term, and a guess from its span would double with every renewal.
 */
export function proposeRenewal({ validTo }: Pick<Entitlement, "validTo">, now: Date, timeZone: string): string {
  const from = new TZDate(Math.max(Date.parse(validTo), now.getTime()), timeZone);
  return venueDate(addMonths(from, 1), timeZone);
}
