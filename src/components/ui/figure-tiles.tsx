import type { ReactNode } from "react";

export interface Figure {
  label: string;
  value: ReactNode;
  note?: ReactNode;
}

export function FigureTiles({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <dl className="flex flex-wrap gap-x3">
      {figures.map(({ label, value, note }) => (
        <div key={label} className="grow basis-38 rounded-r4 bg-bg-layer-fill px-x5 py-x4">
          <dt className="t4-medium text-fg-neutral-muted">{label}</dt>
          <dd className="mt-x1 t8-bold whitespace-nowrap tabular-nums sm:t10-bold">{value}</dd>
          {note && <dd className="t3-regular text-fg-neutral-muted">{note}</dd>}
        </div>
      ))}
    </dl>
  );
}
