import { formatStopwatch } from "@houselights/core/common/time";

export interface ChartRow {
  label: string;
  /** One for each series, and then one for each aside. */
  values: number[];
}

export interface ChartData {
  /** What a row is, such as "Day". */
  each: string;
  series: string[];
  /** Columns that the table has and the chart doesn't. */
  asides?: string[];
  rows: ChartRow[];
  unit?: "milliseconds";
  ticks?: number[];
  /** Bars run across and side by side, in place of upright and stacked. */
  layout?: "across";
}

export function formatValue(value: number, unit: ChartData["unit"]): string {
  return unit ? formatStopwatch(value) : value.toLocaleString("en");
}
