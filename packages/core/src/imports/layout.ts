import { type Cell, quoted, RowProblem, tidyCell } from "./cells";
import { possibleOrders } from "./dates";
import { type Columns, proposeMapping } from "./headings";
import type { DateOrder, ImportChoices, Layout, Mapping, Problem } from "./schemas";
import { isFilled, type Table } from "./table";

export interface SettledLayout extends Layout {
  /** Missing while the file leaves it open and nobody has said. */
  dateOrder?: DateOrder;
}

/** One date such as 21/03/1984 settles the order for the whole file, unless another contradicts it. */
function findDateOrder({ lines }: Table, dateColumns: number[]): { proven?: DateOrder; doubt?: string } {
  const first: Partial<Record<DateOrder | "either", string>> = {};
  for (const { row, cells } of lines) {
    for (const column of dateColumns) {
      const text = tidyCell(cells[column]);
      const order = possibleOrders(text);
      if (order) first[order] ??= `${quoted(text)} in row ${row}`;
    }
  }
  const { dmy, mdy, either } = first;
  if (dmy && mdy) return { doubt: `The dates disagree: ${dmy} has the day first, and ${mdy} has the month first.` };
  if (either && !dmy && !mdy) return { doubt: `The date ${either} could have the day or the month first.` };
  return { proven: mdy ? "mdy" : "dmy" };
}

export function layOut(table: Table, columns: Columns, choices: ImportChoices): SettledLayout {
  const { sheet, headings, lines } = table;
  const mapping = choices.mapping ?? proposeMapping(headings, columns);
  const dateColumns = columns.dateFields.flatMap((field) => mapping[field] ?? []);
  const { proven, doubt } = findDateOrder(table, dateColumns);
  const top = lines.slice(0, 200);
  return {
    sheet,
    rowCount: lines.length,
    columns: headings.map((heading, at) => ({
      heading,
      example: tidyCell(top.map(({ cells }) => cells[at]).find(isFilled)).slice(0, 80),
    })),
    mapping,
    missingColumns: columns.missingFrom(mapping),
    dateDoubt: doubt,
    dateOrder: proven ?? choices.dateOrder ?? undefined,
  };
}

/** All that reading a row depends on, besides the row. */
export interface Reading {
  mapping: Mapping;
  dateOrder: DateOrder;
  country: string;
  timeZone: string;
  now: Date;
}

export type CellOf<Field extends string> = (field: Field) => Cell;

export interface Sifted<Row> {
  rows: Row[];
  problems: Problem[];
}

/** Works through rows, setting aside each one that raises a `RowProblem`. */
export function sift<Input extends { row: number }, Row>(inputs: Input[], work: (input: Input) => Row): Sifted<Row> {
  const sifted: Sifted<Row> = { rows: [], problems: [] };
  for (const input of inputs) {
    try {
      sifted.rows.push(work(input));
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      sifted.problems.push({ row: input.row, message: error.message });
    }
  }
  return sifted;
}

export function inRowOrder(...lists: Problem[][]): Problem[] {
  return lists.flat().sort((one, other) => one.row - other.row);
}

export function readRows<Field extends string, Row>(
  { headings, lines }: Table,
  mapping: Mapping,
  read: (cell: CellOf<Field>, row: number) => Row,
): Sifted<Row> {
  return sift(lines, ({ row, cells }) => {
    if (cells.findLastIndex(isFilled) >= headings.length) {
      throw new RowProblem("It has more cells than there are headings. Put quotes around text that has a separator.");
    }
    return read((field) => {
      const column = mapping[field];
      if (column === undefined) return { heading: "", text: "" };
      return { heading: headings[column] ?? "", text: tidyCell(cells[column]) };
    }, row);
  });
}
