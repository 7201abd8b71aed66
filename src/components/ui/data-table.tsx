import { clsx } from "clsx";
import type { ReactNode } from "react";

export interface Column<Row> {
  heading: string;
  cell: (row: Row) => ReactNode;
  /** Numbers sit to the right. So do actions, whose heading only screen readers get. */
  kind?: "number" | "actions";
  /** Left out on a phone. */
  minor?: boolean;
}

interface DataTableProps<Row> {
  label: string;
  rows: Row[];
  rowKey: (row: Row) => string;
  columns: Column<Row>[];
  empty: ReactNode;
  /** For a table too wide for a phone: these headings' cells are stacked there, two to a line. */
  onPhone?: string[];
}

const PHONE_PLACES = [
  "max-sm:col-start-1 max-sm:row-start-1",
  "max-sm:col-start-2 max-sm:row-start-1 max-sm:justify-self-end",
  "max-sm:col-start-1 max-sm:row-start-2 max-sm:*:justify-start max-sm:last:col-end-3",
  "max-sm:col-start-2 max-sm:row-start-2",
];
const STACKED_ROW =
  "max-sm:grid max-sm:grid-cols-[minmax(40%,1fr)_auto] max-sm:items-center max-sm:gap-x-x3 max-sm:gap-y-x2 max-sm:px-x5 max-sm:py-x3 max-sm:*:h-auto max-sm:*:p-0!";

export function DataTable<Row>({ label, rows, rowKey, columns, empty, onPhone }: DataTableProps<Row>): ReactNode {
  if (rows.length === 0) return empty;

  const cellStyles = ({ heading, kind, minor }: Column<Row>): string =>
    clsx(
      "px-x2 first:pl-x5 last:pr-x5 md:px-x3",
      kind ? "text-right" : "text-left",
      minor && "max-md:hidden",
      onPhone && PHONE_PLACES[onPhone.indexOf(heading)],
    );
  return (
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-x-auto -outline-offset-2">
      <table aria-label={label} className="w-full">
        <thead className={clsx("bg-bg-layer-fill text-fg-neutral-muted", onPhone && "max-sm:sr-only")}>
          <tr>
            {columns.map((column) => (
              <th
                key={column.heading}
                scope="col"
                className={clsx("h-10 t3-medium whitespace-nowrap", cellStyles(column))}
              >
                <span className={clsx(column.kind === "actions" && "sr-only")}>{column.heading}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={rowKey(row)} className={clsx("border-t", onPhone && [STACKED_ROW, "max-sm:first:border-0"])}>
              {columns.map((column) => (
                <td
                  key={column.heading}
                  className={clsx("h-13 py-x2", column.kind && "tabular-nums", cellStyles(column))}
                >
                  {column.kind === "actions" ? (
                    <div className="flex justify-end gap-x1_5 max-md:flex-wrap">{column.cell(row)}</div>
                  ) : (
                    column.cell(row)
                  )}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A cell's second line. */
export function Aside({ children }: { children: ReactNode }): ReactNode {
  return <div className="t3-regular text-fg-neutral-muted">{children}</div>;
}
