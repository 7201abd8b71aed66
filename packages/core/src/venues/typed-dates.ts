const MONTH_FIRST = ["US", "PH", "PR", "GU", "AS", "VI", "MP", "FM", "MH"];
const YEAR_FIRST = ["CA", "CN", "HU", "JP", "KR", "LT", "MN", "SE", "TW", "ZA"];

/** How people in a country type a date, such as "DD/MM/YYYY". */
export function datePatternOf(country: string): string {
  if (MONTH_FIRST.includes(country)) return "MM/DD/YYYY";
  return YEAR_FIRST.includes(country) ? "YYYY/MM/DD" : "DD/MM/YYYY";
}

/** Puts the parts of a date typed in the country's pattern into YYYY-MM-DD. It doesn't check them. */
export function readTypedDate(typed: string, country: string): string {
  const pattern = datePatternOf(country);
  const partAt = (part: string): string => typed.slice(pattern.indexOf(part)).slice(0, part.length);
  return typed && ["YYYY", "MM", "DD"].map(partAt).join("-");
}
