import { counted } from "@houselights/core/common/wording";
import type { Team } from "@houselights/core/leagues/league-schemas";
import type { Season } from "@houselights/core/leagues/table";
import { spareColour } from "@houselights/core/leagues/team-colours";
import { Plus, Shirt } from "lucide-react";
import type { ReactNode } from "react";
import { addTeamAction, changeTeamAction, removeTeamAction } from "@/actions/leagues";
import { ActionButton } from "@/components/ui/action-button";
import { DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";
import { Panel } from "@/components/ui/panel";
import { TeamName } from "../../_components/team-name";

function TeamFields(): ReactNode {
  return (
    <div className="grid grid-cols-[minmax(0,1fr)_5rem] gap-x4 [&_[type=color]]:cursor-pointer [&_[type=color]]:p-x1_5">
      <TextField name="name" label="Name" />
      <TextField name="colour" label="Colour" type="color" />
    </div>
  );
}

function TeamActions({ team, matchCount }: { team: Team; matchCount: number }): ReactNode {
  return (
    <>
      <FormDialog
        button={{ size: "small", children: "Edit" }}
        title={`Edit ${team.name}`}
        action={changeTeamAction}
        defaults={team}
        submitLabel="Save"
        done="Team saved"
      >
        <TeamFields />
      </FormDialog>
      <ActionButton
        look="plain"
        size="small"
        action={removeTeamAction}
        input={{ id: team.id }}
        done="Team withdrawn"
        confirm={{
          title: `Withdraw ${team.name}?`,
          description: `This deletes the team and its ${counted(matchCount, "match", "matches")}, so other teams lose any points that they won against it. It can't be undone.`,
          label: "Withdraw team",
        }}
      >
        Withdraw
      </ActionButton>
    </>
  );
}

export function TeamsPanel({ season: { league, teams, matches } }: { season: Season }): ReactNode {
  const matchCountOf = ({ name }: Team): number =>
    matches.filter(({ home, away }) => home === name || away === name).length;
  return (
    <Panel
      flush
      title="Teams"
      count={teams.length}
      actions={
        <FormDialog
          button={{ look: "brand", icon: <Plus />, children: "Add a team" }}
          title="Add a team"
          action={addTeamAction}
          withNewId
          defaults={{ leagueId: league.id, name: "", colour: spareColour(teams) }}
          submitLabel="Add team"
          done="Team added"
        >
          <TeamFields />
        </FormDialog>
      }
    >
      <DataTable
        label="Teams"
        rows={teams}
        rowKey={({ id }) => id}
        empty={<EmptyHint icon={Shirt} title="No teams yet" hint="Add every team, then generate their fixtures." />}
        columns={[
          { heading: "Name", cell: ({ name, colour }) => <TeamName colour={colour}>{name}</TeamName> },
          { heading: "Matches", kind: "number", minor: true, cell: matchCountOf },
          {
            heading: "Actions",
            kind: "actions",
            cell: (team) => <TeamActions team={team} matchCount={matchCountOf(team)} />,
          },
        ]}
      />
    </Panel>
  );
}
