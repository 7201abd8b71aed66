import { clsx } from "clsx";
import type { ReactNode } from "react";

interface PanelProps {
  title?: string;
  count?: number;
  description?: ReactNode;
  actions?: ReactNode;
  /** For a table or list, which runs to the panel's edges. */
  flush?: boolean;
  children?: ReactNode;
}

export function Panel({ title, count, description, actions, flush, children }: PanelProps): ReactNode {
  return (
    <section aria-label={title} className="min-w-0 overflow-hidden rounded-r4 border bg-bg-layer-default">
      {title && (
        <div className="flex flex-wrap items-center justify-between gap-x3 px-x5 py-x4">
          <div className="min-w-0 grow basis-40">
            <h2 className="t6-bold">
              {title}
              {count !== undefined && (
                <span className="ml-x2 text-fg-brand tabular-nums">{count.toLocaleString("en")}</span>
              )}
            </h2>
            {description && <p className="mt-x0_5 text-fg-neutral-muted">{description}</p>}
          </div>
          {actions && <div className="flex flex-wrap items-center gap-x2">{actions}</div>}
        </div>
      )}
      {children && <div className={clsx(!flush && ["px-x5 pb-x5", !title && "pt-x5"])}>{children}</div>}
    </section>
  );
}
