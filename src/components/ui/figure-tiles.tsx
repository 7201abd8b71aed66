import type { ReactNode } from "react";

export interface Figure {
  label: string;
  value: ReactNode;
  note?: ReactNode;
}

export function FigureTiles({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <dl className="grid grid-cols-[repeat(auto-fit,minmax(9.5rem,1fr))] gap-x3">
      {figures.map(({ label, value, note }) => (
        <div key={label} className="rounded-r4 bg-bg-layer-fill px-x5 py-x4">
          <dt className="t4-medium text-fg-neutral-muted">{label}</dt>
          <dd className="mt-x1 t10-bold tabular-nums">{value}</dd>
          {note && <dd className="t3-regular text-fg-neutral-muted">{note}</dd>}
        </div>
      ))}
    </dl>
  );
}
