/** Writes instants as the venue's clocks showed them: "2030-01-31 19:30:00", which spreadsheets everywhere read. */
export function venueClock(timeZone: string): (instant: Date | null) => string {
  // Swedish is the locale that writes dates this way.
  const format = new Intl.DateTimeFormat("sv-SE", { dateStyle: "short", timeStyle: "medium", timeZone });
  return (instant) => (instant ? format.format(instant) : "");
}
