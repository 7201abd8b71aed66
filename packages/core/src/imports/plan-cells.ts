import { type Entitlement, newEntitlementSchema } from "../guests/entitlement-schemas";
import { ENTITLEMENT_TYPE_NAMES } from "../guests/entitlement-standing";
import { atVenueTime, endOfDate, startOfDate } from "../venues/calendar";
import { type Cell, cellProblem, checked, isBlank, keywordOf, readCount } from "./cells";
import { dateReader, remembering } from "./dates";
import type { GuestField } from "./guest-columns";
import type { CellOf, Reading } from "./layout";

/** What a row says of a membership, pass or booking. Times are in milliseconds, and what it doesn't say is left out. */
export interface ListedPlan {
  label: string;
  type: Entitlement["type"];
  status?: Entitlement["status"];
  validFrom?: number;
  validTo?: number;
  visitsLeft?: number;
  /** Tells apart two plans that are otherwise alike. */
  reference: string;
}

const RULES = newEntitlementSchema.shape;

const STATUS_WORDS: [Entitlement["status"], RegExp][] = [
  ["active", /^(?:active|current|live|valid|ok|paid|trial|new|renewed|enabled|yes|y|true|1)$/],
  ["suspended", /^(?:suspended|paused?|frozen|freeze|(?:on.)?hold|blocked|banned|overdue|past.due|unpaid|pending)$/],
  ["expired", /^(?:expired|cancell?ed|inactive|lapsed|ended|terminated|left|former|archived|disabled|no|n|false|0)$/],
];
const NO_LIMIT = /^(?:unlimited|never|ongoing|rolling|lifetime|open(?:.ended)?|no (?:end|expiry|limit)(?: date)?|∞)$/i;
const NAMED_AS_PACK = /\d[ -]?(?:visit|class|session|entr|pack)(?!.*(?:week|month|year))/i;

const isOpen = (cell: Cell): boolean => isBlank(cell) || NO_LIMIT.test(cell.text);

function readStatus(cell: Cell): Entitlement["status"] | undefined {
  if (isBlank(cell)) return undefined;
  const word = keywordOf(cell.text);
  const [status] = STATUS_WORDS.find(([, words]) => words.test(word)) ?? [];
  if (!status) throw cellProblem(cell, "Write active, suspended or expired.");
  return status;
}

function readVisits(cell: Cell): number | undefined {
  if (isOpen(cell)) return undefined;
  const digits = keywordOf(cell.text).replace(/ (?:visits?|sessions?|class(?:es)?|credits?|left)\b/g, "");
  return checked(RULES.visitsLeft, cell, readCount(cell, digits)) ?? undefined;
}

export function planReader(reading: Reading): (cell: CellOf<GuestField>) => ListedPlan | undefined {
  const { dateOrder, now, timeZone } = reading;
  const readDate = dateReader(dateOrder, now);
  const startOf = remembering((date) => startOfDate(date, timeZone).getTime());
  const endOf = remembering((date) => endOfDate(date, timeZone).getTime());

  function readBound(cell: Cell, type: Entitlement["type"], edgeOf: (date: string) => number): number {
    const { date, time, instant } = readDate(cell);
    return instant ?? (time && type === "booking" ? atVenueTime(date, time, timeZone).getTime() : edgeOf(date));
  }

  return (cell) => {
    const [name, start, end, visits] = [cell("plan"), cell("validFrom"), cell("validTo"), cell("visitsLeft")];
    if ([name, end, visits].every(isBlank)) return undefined;

    const kindWord = keywordOf(cell("planKind").text);
    const kind = RULES.type.options.find((option) => option === kindWord);
    if (!kind && isBlank(visits) && NAMED_AS_PACK.test(name.text.slice(0, 80))) {
      throw cellProblem(name, "Say how many visits are left, or write Unlimited, in a Visits left column.");
    }
    const visitsLeft = readVisits(visits);
    const type = kind ?? (visitsLeft === undefined ? "membership" : "pass");
    const validFrom = isBlank(start) ? undefined : readBound(start, type, startOf);
    const validTo = isOpen(end) ? undefined : readBound(end, type, endOf);
    if ((validTo ?? Infinity) < (validFrom ?? -Infinity)) throw cellProblem(end, "The end can't be before the start.");

    const label = isBlank(name) ? ENTITLEMENT_TYPE_NAMES[type] : checked(RULES.label, name);
    const status = readStatus(cell("status"));
    return { label, type, status, validFrom, validTo, visitsLeft, reference: cell("planId").text };
  };
}
