import { counted } from "@houselights/core/common/wording";
import type { Forecast } from "@houselights/core/imports/schemas";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Aside, type Column, DataTable } from "@/components/ui/data-table";
import { Panel } from "@/components/ui/panel";
import { CountTiles } from "./count-tiles";
import { ProblemsPanel } from "./problems-panel";

function columnFor(heading: string): Column<Forecast["sample"][number]> {
  return {
    heading,
    cell({ cells }): ReactNode {
      const [main, aside] = cells[heading]?.split("\n") ?? [];
      return (
        <div className="w-max max-w-60">
          {main}
          {aside && <Aside>{aside}</Aside>}
        </div>
      );
    },
  };
}

interface PreviewPanelProps {
  forecast: Forecast;
  /** A change is being read, so the forecast is out of date. */
  busy?: boolean;
  onImport: () => void;
}

export function PreviewPanel({ forecast, busy, onImport }: PreviewPanelProps): ReactNode {
  const { counts, readableRows, sample, problemCount, firstProblems } = forecast;
  const things = counts
    ? counted(counts.created + counts.updated + counts.unchanged, "guest")
    : counted(readableRows, "match", "matches");
  return (
    <>
      <Panel
        flush
        title="Preview"
        description={
          readableRows > 0
            ? "The first rows, as they will be saved. Nothing has changed yet."
            : "No row can be imported. Check the columns above and the problems below."
        }
        actions={
          <Button look="brand" busy={busy} disabled={busy || readableRows === 0} onClick={onImport}>
            Import {things}
          </Button>
        }
      >
        {counts && (
          <div className="px-x5 pb-x5">
            <CountTiles counts={counts} leftOut={problemCount} />
          </div>
        )}
        <DataTable
          label="First rows"
          rows={sample}
          rowKey={({ row }) => String(row)}
          empty={null}
          columns={[{ heading: "Row", cell: ({ row }) => row }, ...Object.keys(sample[0]?.cells ?? {}).map(columnFor)]}
        />
      </Panel>
      <ProblemsPanel
        listed={firstProblems}
        count={problemCount}
        advice="They will be left out. You can import the rest now, and the corrected file later."
      />
    </>
  );
}
