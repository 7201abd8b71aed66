/** Where a venue is, as far as writing dates and money goes. */
export interface Region {
  timeZone: string;
  country: string;
  currency: string;
}

type Instant = Date | string | number;

const DATE_STYLES = {
  date: { day: "numeric", month: "short", year: "numeric" },
  day: { weekday: "short", day: "numeric", month: "short" },
  time: { timeStyle: "short" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Building an Intl format costs far more than using one. */
function remembered<Format>(cache: Map<string, Format>, key: string, build: () => Format): Format {
  const format = cache.get(key) ?? build();
  cache.set(key, format);
  return format;
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();
const moneyFormats = new Map<string, Intl.NumberFormat>();

function formatInstant(style: keyof typeof DATE_STYLES, instant: Instant, { country, timeZone }: Region): string {
  return remembered(
    dateFormats,
    `${style} ${country} ${timeZone}`,
    () => new Intl.DateTimeFormat(`en-${country}`, { ...DATE_STYLES[style], timeZone }),
  ).format(new Date(instant));
}

/** "31 Aug 2030" */
export function formatDate(instant: Instant, region: Region): string {
  return formatInstant("date", instant, region);
}

/** "Sat 31 Aug" */
export function formatDay(instant: Instant, region: Region): string {
  return formatInstant("day", instant, region);
}

/** "19:30" or "7:30 PM" */
export function formatTime(instant: Instant, region: Region): string {
  return formatInstant("time", instant, region);
}

export function formatDateTime(instant: Instant, region: Region): string {
  return `${formatDate(instant, region)}, ${formatTime(instant, region)}`;
}

function moneyFormat({ country, currency }: Region): Intl.NumberFormat {
  return remembered(
    moneyFormats,
    `${country} ${currency}`,
    () => new Intl.NumberFormat(`en-${country}`, { style: "currency", currency }),
  );
}

/** 100 for pounds, 1 for yen, 1000 for dinars. */
export function minorUnitsPerMajor(region: Region): number {
  return 10 ** (moneyFormat(region).resolvedOptions().maximumFractionDigits ?? 2);
}

export function formatMoney(amountMinor: number, region: Region): string {
  return moneyFormat(region).format(amountMinor / minorUnitsPerMajor(region));
}
