import { AsYouType, type CountryCode, parsePhoneNumberFromString, type PhoneNumber } from "libphonenumber-js/min";

const digitsOf = (typed: string): string => typed.replace(/\D/g, "");

export function isPhone(typed: string): boolean {
  return /^\(?\+?[\d\s()./-]+$/.test(typed) && /^\d{7,15}$/.test(digitsOf(typed));
}

/** Drops the 0 of "+44 (0)7700…", and goes on until nothing changes, so that a stored number reads back as itself. */
function withoutTrunkPrefix(international: string): string {
  const read = parsePhoneNumberFromString(international)?.number;
  return read && read !== international && isPhone(read) ? withoutTrunkPrefix(read) : international;
}

function asDialled(typed: string, country: string): PhoneNumber | undefined {
  const dialled = typed.includes("+") ? undefined : parsePhoneNumberFromString(digitsOf(typed), country as CountryCode);
  return dialled && isPhone(dialled.number) ? dialled : undefined;
}

/**
 * The international numbers ("+447700900123") that typed digits could mean, likeliest first:
 * as dialled from the venue's country, then as an international number without its plus.
 */
export function phoneReadings(typed: string, country: string): [string, ...string[]] {
  const international = withoutTrunkPrefix(`+${digitsOf(typed)}`);
  const dialled = asDialled(typed, country);
  const national = dialled ? withoutTrunkPrefix(dialled.number) : international;
  return national === international ? [international] : [national, international];
}

/** The form in which a number is stored, shown and exported. */
export function normalisePhone(typed: string, country: string): string {
  // Most numbers are plainly national, and an import has too many to try every reading of each.
  const dialled = asDialled(typed, country);
  if (dialled?.isPossible() && withoutTrunkPrefix(dialled.number) === dialled.number) return dialled.number;

  const [national, international] = phoneReadings(typed, country);
  const lostItsPlus =
    international !== undefined &&
    !parsePhoneNumberFromString(national)?.isPossible() &&
    parsePhoneNumberFromString(international)?.isValid();
  return lostItsPlus ? international : national;
}

/** Spaces a number, whole or half typed, the way that its country writes it. */
export function groupPhoneDigits(typed: string, country: string): string {
  return new AsYouType(country as CountryCode).input((typed.startsWith("+") ? "+" : "") + digitsOf(typed).slice(0, 15));
}
