import { formatTime, type Region } from "@houselights/core/venues/formats";
import { Undo2 } from "lucide-react";
import type { ReactNode } from "react";
import { correctScoreAction, undoGoalAction } from "@/actions/scoring";
import { ScoreFields } from "@/app/dashboard/leagues/_components/score-fields";
import { TeamName } from "@/app/dashboard/leagues/_components/team-name";
import { ActionButton } from "@/components/ui/action-button";
import { Aside } from "@/components/ui/data-table";
import { FormDialog } from "@/components/ui/form-dialog";
import { Panel } from "@/components/ui/panel";
import type { ScoreSheet } from "@/lib/leagues/scoring";

export function GoalsPanel({ match, goals, region }: ScoreSheet & { region: Region }): ReactNode {
  const standing = goals.filter(({ undone }) => !undone);
  return (
    <Panel
      flush
      title="Goals"
      actions={
        <FormDialog
          button={{ size: "small", children: "Correct score" }}
          title="Correct the score"
          action={correctScoreAction}
          defaults={{ id: match.id, homeScore: match.homeScore, awayScore: match.awayScore }}
          submitLabel="Save"
          done="Score corrected"
        >
          <ScoreFields match={match} />
        </FormDialog>
      }
    >
      {standing.length === 0 && (
        <p className="px-x5 pb-x5 text-fg-neutral-muted">
          Each goal is listed here with who entered it, so that two scorers can spot a double.
        </p>
      )}
      <ul>
        {standing.map(({ id, side, scoredAt, enteredBy }) => (
          <li key={id} className="flex items-center justify-between gap-x3 border-t px-x5 py-x2_5">
            <div className="min-w-0">
              <TeamName colour={match[`${side}Colour`]}>{match[side]}</TeamName>
              <Aside>
                {formatTime(scoredAt, region)}, entered by {enteredBy}
              </Aside>
            </div>
            {match.status === "live" && (
              <ActionButton size="small" icon={<Undo2 />} action={undoGoalAction} input={{ id }} done="Goal undone">
                Undo
              </ActionButton>
            )}
          </li>
        ))}
      </ul>
    </Panel>
  );
}
