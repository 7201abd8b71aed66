import { NEEDS_APOSTROPHE } from "@houselights/core/imports/cells";
import Papa from "papaparse";

export type CsvValue = string | number | null | undefined;

/** Each column's heading, and how to fill it. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

// Without it, Excel takes the file for the computer's old local encoding.
const BYTE_ORDER_MARK = "\uFEFF";

const csvLines = (lines: CsvValue[][]): string => `${Papa.unparse(lines, { escapeFormulae: NEEDS_APOSTROPHE })}\r\n`;

/** A CSV file, a batch of rows at a time, in which text stays text when a spreadsheet opens it. */
export async function* writeCsv<Row>(
  batches: AsyncIterable<Row[]> | Row[][],
  columns: CsvColumns<Row>,
): AsyncGenerator<string> {
  const fillers = Object.values(columns);
  yield BYTE_ORDER_MARK + csvLines([Object.keys(columns)]);
  for await (const batch of batches) {
    if (batch.length > 0) yield csvLines(batch.map((row) => fillers.map((fill) => fill(row))));
  }
}
