import type { ImportCounts } from "@houselights/core/imports/schemas";
import type { ReactNode } from "react";
import { FigureTiles } from "@/components/ui/figure-tiles";

export function CountTiles({ counts, leftOut }: { counts: ImportCounts; leftOut: number }): ReactNode {
  const figures = {
    New: counts.created,
    Updated: counts.updated,
    Unchanged: counts.unchanged,
    "Rows left out": leftOut,
  };
  return (
    <FigureTiles
      figures={Object.entries(figures).map(([label, count]) => ({ label, value: count.toLocaleString("en") }))}
    />
  );
}
