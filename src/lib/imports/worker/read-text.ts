import { Refusal } from "@houselights/core/common/refusal";
import type { Columns } from "@houselights/core/imports/headings";
import { MAX_IMPORT_ROWS, TOO_MANY_ROWS } from "@houselights/core/imports/limits";
import {
  findHeader,
  HEADER_SEARCH_ROWS,
  isFilled,
  type Line,
  type Table,
  toTable,
} from "@houselights/core/imports/table";
import Papa from "papaparse";

const SEPARATORS = [",", ";", "\t", "|"];
// Leaves room for a title, and for headings repeated on every page.
const MAX_LINES = MAX_IMPORT_ROWS * 1.25;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      "invalid_input",
      "That file is neither text in the UTF-8 encoding nor an .xlsx workbook. Save it as “CSV UTF-8” or as .xlsx.",
    );
  }
}

/** Stops at `most` filled rows, or at a quote that would swallow the rows after it. */
function split(text: string, delimiter: string | undefined, most: number): { lines: Line[]; brokenRow?: number } {
  const lines: Line[] = [];
  let row = 0;
  let brokenRow: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text before it gives the first row.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      row += 1;
      if (errors.length > 0) brokenRow = row;
      else if (cells.some(isFilled)) lines.push({ row, cells });
      if (brokenRow || lines.length === most) parser.abort();
    },
  });
  return { lines, brokenRow };
}

export function readText(bytes: Uint8Array, columns: Columns): Table {
  const text = decode(bytes).replace(/\r\n?/g, "\n");
  // A title above the table misleads the parser's own guess, so the separator is the one that shows the headings.
  const likenesses = SEPARATORS.map(
    (mark) => findHeader(split(text, mark, HEADER_SEARCH_ROWS).lines, columns).likeness,
  );
  const separator = SEPARATORS[likenesses.indexOf(Math.max(...likenesses))];

  const { lines, brokenRow } = split(text, separator, MAX_LINES);
  if (lines.length === MAX_LINES) throw new Refusal("too_large", TOO_MANY_ROWS);
  if (brokenRow) {
    throw new Refusal(
      "invalid_input",
      `Row ${brokenRow} has a quotation mark that isn't closed at the end of its cell.`,
    );
  }
  return toTable(lines, columns);
}
