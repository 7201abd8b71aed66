import { PLACING_NAMES } from "@houselights/core/leagues/league-rules";
import type { TableRow } from "@houselights/core/leagues/league-schemas";
import { buildTable, type Outcome, type Season } from "@houselights/core/leagues/table";
import { footnoteMarks, footnotesOf, OUTCOME_LETTERS, signed } from "@houselights/core/leagues/table-wording";
import { clsx } from "clsx";
import { ListOrdered } from "lucide-react";
import type { ReactNode } from "react";
import { ButtonLink } from "@/components/ui/button";
import { Aside, type Column, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import { TINTS } from "@/components/ui/tag";
import { TeamName } from "../../_components/team-name";

const OUTCOME_TINTS: Record<Outcome, string> = { win: TINTS.positive, draw: TINTS.neutral, loss: TINTS.critical };

function Form({ form }: Pick<TableRow, "form">): ReactNode {
  return (
    <div role="img" aria-label={form.join(", ") || "No results"} className="flex gap-x1">
      {form.map((outcome, index) => (
        <span
          key={index}
          className={clsx("grid size-6 place-items-center rounded-r1_5 t2-bold", OUTCOME_TINTS[outcome])}
        >
          {OUTCOME_LETTERS[outcome]}
        </span>
      ))}
    </div>
  );
}

function TeamCell({ row }: { row: TableRow }): ReactNode {
  return (
    <div className="flex flex-wrap items-center gap-x-x3">
      <TeamName colour={row.colour}>{row.team + footnoteMarks(row)}</TeamName>
      {row.played > 0 && row.placedBy !== "points" && <Aside>By {PLACING_NAMES[row.placedBy].toLowerCase()}</Aside>}
    </div>
  );
}

const COLUMNS: Column<TableRow>[] = [
  { heading: "Pos", cell: ({ rank }) => <span className="tabular-nums">{rank}</span> },
  { heading: "Team", cell: (row) => <TeamCell row={row} /> },
  { heading: "P", kind: "number", cell: ({ played }) => played },
  { heading: "Won", kind: "number", minor: true, cell: ({ won }) => won },
  { heading: "Drawn", kind: "number", minor: true, cell: ({ drawn }) => drawn },
  { heading: "Lost", kind: "number", minor: true, cell: ({ lost }) => lost },
  { heading: "For", kind: "number", minor: true, cell: ({ goalsFor }) => goalsFor },
  { heading: "Against", kind: "number", minor: true, cell: ({ goalsAgainst }) => goalsAgainst },
  { heading: "GD", kind: "number", cell: ({ goalDifference }) => signed(goalDifference) },
  { heading: "Pts", kind: "number", cell: ({ points }) => <b>{points}</b> },
  { heading: "Form", minor: true, cell: ({ form }) => <Form form={form} /> },
];

export function TablePanel({ season }: { season: Season }): ReactNode {
  const rows = buildTable(season);
  return (
    <Panel flush title="Table">
      <DataTable
        label="League table"
        rows={rows}
        rowKey={({ team }) => team}
        columns={COLUMNS}
        empty={
          <EmptyHint icon={ListOrdered} title="No table yet" hint="It starts with the teams, and follows every result.">
            <ButtonLink look="brand" href={`/dashboard/leagues/${season.league.id}?tab=teams`}>
              Add the teams
            </ButtonLink>
          </EmptyHint>
        }
      />
      <div className="border-t px-x5 py-x3 empty:hidden">
        {footnotesOf(rows).map((note, index) => (
          <Aside key={index}>{note}</Aside>
        ))}
      </div>
    </Panel>
  );
}
