import { Refusal } from "../common/refusal";
import { tidyCell } from "./cells";
import { type Columns, proposeMapping } from "./headings";
import { MAX_IMPORT_ROWS, TOO_MANY_ROWS } from "./limits";

/** The headings are among this many filled rows at the top. */
export const HEADER_SEARCH_ROWS = 50;
const MAX_COLUMNS = 1000;

/** A row that has something in it, with the number that a spreadsheet shows beside it. */
export interface Line {
  row: number;
  cells: string[];
}

export interface Table {
  sheet?: string;
  headings: string[];
  lines: Line[];
}

export const isFilled = (cell: string = ""): boolean => cell.trim() !== "";

/** The row most like a header: the first with the most headings that we know, or failing that the fullest. */
export function findHeader(lines: Line[], columns: Columns): { index: number; likeness: number } {
  const likenesses = lines.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => {
    const headings = cells.slice(0, MAX_COLUMNS).map(tidyCell);
    const known = Object.keys(proposeMapping(headings, columns)).length;
    // One known word can be chance, such as a plan called "Membership" under headings in another language.
    return Math.max(0, known - 1) * MAX_COLUMNS + headings.filter(isFilled).length;
  });
  const likeness = Math.max(0, ...likenesses);
  return { index: likenesses.indexOf(likeness), likeness };
}

function isTotal({ cells }: Line): boolean {
  return /^(?:grand )?totals?(?::.*)?$/i.test(tidyCell(cells.find(isFilled)));
}

const hasWords = ({ cells }: Line): boolean => cells.some((text) => /[\p{L}\p{N}]/u.test(text));

/** Leaves out what surrounds the data: a title, ruled lines, headings repeated on each page and a closing total. */
export function toTable(filledLines: Line[], columns: Columns): Table {
  const { index } = findHeader(filledLines, columns);
  const header = filledLines[index]?.cells;
  if (!header) throw new Refusal("invalid_input", "That file is empty.");
  if (header.findLastIndex(isFilled) >= MAX_COLUMNS) {
    throw new Refusal("too_large", `That file has more than the limit of ${MAX_COLUMNS} columns.`);
  }

  const repeatsHeader = ({ cells }: Line): boolean => header.every((text, at) => text === cells[at]);
  const lines = filledLines.slice(index + 1).filter((line) => hasWords(line) && !repeatsHeader(line));
  if (lines.slice(-1).some(isTotal)) lines.pop();
  if (lines.length === 0) throw new Refusal("invalid_input", "That file has no rows below its headings.");
  if (lines.length > MAX_IMPORT_ROWS) throw new Refusal("too_large", TOO_MANY_ROWS);

  const headings = header.slice(0, MAX_COLUMNS).map((text, at) => tidyCell(text).slice(0, 80) || `Column ${at + 1}`);
  return { headings, lines };
}
