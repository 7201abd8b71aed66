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
}

export function DataTable<Row>({ label, rows, rowKey, columns, empty }: DataTableProps<Row>): ReactNode {
  if (rows.length === 0) return empty;

  const cellStyles = ({ kind, minor }: Column<Row>): string =>
    clsx("px-x2 first:pl-x5 last:pr-x5 md:px-x3", kind ? "text-right" : "text-left", minor && "max-md:hidden");
  return (
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-x-auto -outline-offset-2">
      <table aria-label={label} className="w-full">
        <thead className="bg-bg-layer-fill text-fg-neutral-muted">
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
            <tr key={rowKey(row)} className="border-t">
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
