import { getCountries } from "libphonenumber-js/min";

/** The countries whose phone numbers can be read. */
export function supportedCountries(): string[] {
  return getCountries();
}

export function supportedCurrencies(): string[] {
  return Intl.supportedValuesOf("currency");
}

/** Wider than Intl's own list, which leaves out aliases such as Asia/Kolkata. */
export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    // A bare offset knows nothing of summer time, and PostgreSQL reads its sign the other way.
    return /^[A-Z]/.test(timeZone);
  } catch {
    return false;
  }
}
