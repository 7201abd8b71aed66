import { LISTED_PROBLEMS } from "@houselights/core/imports/limits";
import type { ImportResult, Problem } from "@houselights/core/imports/schemas";
import { Download } from "lucide-react";
import type { ReactNode } from "react";
import { Button, ButtonLink } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { saveFile } from "@/components/ui/save-file";
import { CountTiles } from "./count-tiles";
import { ProblemsPanel } from "./problems-panel";

async function download(problems: Problem[]): Promise<void> {
  const { writeCsv } = await import("@/lib/exports/csv");
  const parts: string[] = [];
  for await (const part of writeCsv([problems], { Row: ({ row }) => row, Problem: ({ message }) => message }))
    parts.push(part);
  saveFile(new File(parts, "import-problems.csv", { type: "text/csv" }));
}

interface ResultPanelProps {
  result: ImportResult;
  leagueId?: string;
  onRestart: () => void;
}

export function ResultPanel({ result, leagueId, onRestart }: ResultPanelProps): ReactNode {
  const { problems } = result;
  return (
    <>
      <Panel
        title="Import finished"
        description={
          leagueId
            ? "The league's table and its scoreboards are up to date."
            : "The kiosk knows these guests now, and offers your terms to those who haven't accepted them."
        }
        actions={
          <>
            <Button onClick={onRestart}>Import another file</Button>
            <ButtonLink look="brand" href={leagueId ? `/dashboard/leagues/${leagueId}` : "/dashboard/guests"}>
              {leagueId ? "See the league" : "See guests"}
            </ButtonLink>
          </>
        }
      >
        <CountTiles counts={result} leftOut={problems.length} />
      </Panel>
      <ProblemsPanel
        listed={problems.slice(0, LISTED_PROBLEMS)}
        count={problems.length}
        advice="They were left out. Correct them and import the whole file again: nothing is added twice."
        actions={
          <Button icon={<Download />} onClick={() => download(problems)}>
            Download the list
          </Button>
        }
      />
    </>
  );
}
