import type { Season } from "@houselights/core/leagues/table";
import { describeAdjustment } from "@houselights/core/leagues/table-wording";
import type { ReactNode } from "react";
import { addAdjustmentAction, removeAdjustmentAction } from "@/actions/leagues";
import { ActionButton } from "@/components/ui/action-button";
import { Aside } from "@/components/ui/data-table";
import { FieldRow, SelectField, TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";
import { Panel } from "@/components/ui/panel";
import { TeamField } from "./match-fields";

const KINDS = [
  { value: "deduction", label: "Deduct" },
  { value: "award", label: "Award" },
];

export function AdjustmentsPanel({ season: { league, teams, adjustments } }: { season: Season }): ReactNode {
  return (
    <Panel
      flush
      title="Deductions and awards"
      count={adjustments.length}
      description="Each shows under the table with its reason, here and on the scoreboard."
      actions={
        <FormDialog
          button={{ children: "Adjust points" }}
          title="Adjust a team's points"
          action={addAdjustmentAction}
          withNewId
          defaults={{ leagueId: league.id, team: teams[0]?.name, kind: "deduction", points: 1, reason: "" }}
          submitLabel="Save"
          done="Points adjusted"
        >
          <TeamField name="team" label="Team" teams={teams} />
          <FieldRow>
            <SelectField name="kind" label="Deduct or award" options={KINDS} />
            <TextField name="points" label="Points" type="number" inputMode="numeric" min={1} />
          </FieldRow>
          <TextField name="reason" label="Reason" hint="Players will see this." />
        </FormDialog>
      }
    >
      <ul>
        {adjustments.map(({ id, team, points, reason }) => (
          <li key={id} className="flex items-center justify-between gap-x3 border-t px-x5 py-x3">
            <div className="min-w-0">
              <b>{team}</b>: {describeAdjustment(points)}
              <Aside>{reason}</Aside>
            </div>
            <ActionButton
              size="small"
              action={removeAdjustmentAction}
              input={{ id }}
              done="Adjustment taken back"
              confirm={{
                title: "Take this back?",
                description: `${team} will no longer have ${describeAdjustment(points)}.`,
                label: "Take it back",
              }}
            >
              Take back
            </ActionButton>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
