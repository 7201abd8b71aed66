import type { ImportProgress } from "@houselights/core/imports/schemas";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Panel } from "@/components/ui/panel";

export function ProgressPanel({ progress }: { progress: ImportProgress }): ReactNode {
  const percent = progress.stage === "saving" ? Math.floor((progress.done / progress.total) * 100) : undefined;
  return (
    <Panel title="Importing" description="Your screens carry on as usual. Stay on this page to see the result.">
      <div
        role="progressbar"
        aria-label="Import"
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-bg-neutral-weak"
      >
        <div
          className={clsx(
            "h-full min-w-6 rounded-full bg-bg-brand-solid transition-[width]",
            !percent && "animate-pulse",
          )}
          style={{ width: `${percent ?? 0}%` }}
        />
      </div>
      <p className="mt-x2 t3-medium text-fg-neutral-muted tabular-nums">
        {percent === undefined ? "Reading the file" : `Saving: ${percent}%`}
      </p>
    </Panel>
  );
}
