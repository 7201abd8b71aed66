import type { ReactNode } from "react";

/** Labels and their values, one under another. A missing value shows as "None". */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactNode {
  return (
    <dl className="grid grid-cols-[auto_minmax(0,1fr)] gap-x-x6 gap-y-x3">
      {Object.entries(facts).map(([label, value]) => (
        <div key={label} className="contents">
          <dt className="text-fg-neutral-muted">{label}</dt>
          <dd className="t4-medium">{value ?? <span className="t4-regular text-fg-neutral-muted">None</span>}</dd>
        </div>
      ))}
    </dl>
  );
}
