import { counted } from "@houselights/core/common/wording";
import { buildTable, type Season } from "@houselights/core/leagues/table";
import { Trophy } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { removeLeagueAction } from "@/actions/leagues";
import { staffWhoMay } from "@/actions/support/current-staff";
import { RefreshOn } from "@/components/live/live-topics";
import { ActionButton } from "@/components/ui/action-button";
import { Aside, type Column, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { RowLink } from "@/components/ui/link";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { readSeasons } from "@/lib/leagues/seasons";
import { AddLeague } from "./_components/add-league";
import { MatchTag } from "./_components/match-tag";
import { TeamName } from "./_components/team-name";

export const metadata: Metadata = { title: "Leagues" };

function Progress({ matches }: Pick<Season, "matches">): ReactNode {
  if (matches.length === 0) return <Aside>No fixtures yet</Aside>;
  const played = matches.filter(({ status }) => status === "finished");
  const firstLive = matches.find(({ status }) => status === "live");
  return (
    <div className="flex flex-wrap items-center gap-x-x2 gap-y-x1">
      {played.length} of {matches.length} {firstLive && <MatchTag match={firstLive} />}
    </div>
  );
}

function Leader({ season }: { season: Season }): ReactNode {
  const [top] = buildTable(season);
  return top?.played ? <TeamName colour={top.colour}>{top.team}</TeamName> : <Aside>Nobody yet</Aside>;
}

function DeleteLeague({ season: { league, teams, matches } }: { season: Season }): ReactNode {
  const contents = `${counted(teams.length, "team")} and ${counted(matches.length, "match", "matches")}`;
  return (
    <ActionButton
      size="small"
      aria-label={`Delete ${league.name}`}
      action={removeLeagueAction}
      input={{ id: league.id }}
      done="League deleted"
      confirm={{
        title: `Delete ${league.name}?`,
        description: `Its ${contents} go with it, and it comes off every scoreboard. This can't be undone.`,
        label: "Delete league",
      }}
    >
      Delete
    </ActionButton>
  );
}

const COLUMNS: Column<Season>[] = [
  { heading: "Name", cell: ({ league }) => <RowLink href={`/dashboard/leagues/${league.id}`}>{league.name}</RowLink> },
  { heading: "Matches played", cell: ({ matches }) => <Progress matches={matches} /> },
  { heading: "Top of the table", minor: true, cell: (season) => <Leader season={season} /> },
  { heading: "Teams", kind: "number", minor: true, cell: ({ teams }) => teams.length },
  { heading: "Actions", kind: "actions", cell: (season) => <DeleteLeague season={season} /> },
];

export default async function LeaguesPage(): Promise<ReactNode> {
  const seasons = await readSeasons(await staffWhoMay("leagues.manage"));
  return (
    <>
      <RefreshOn topics={["matches"]} />
      <PageHeading title="Leagues" description="Teams, fixtures, results and the tables that your scoreboards show.">
        <AddLeague />
      </PageHeading>
      <Panel flush>
        <DataTable
          label="Leagues"
          rows={seasons}
          rowKey={({ league }) => league.id}
          columns={COLUMNS}
          empty={
            <EmptyHint
              icon={Trophy}
              title="No leagues yet"
              hint="Add a league, name its teams, then generate a season of fixtures."
            />
          }
        />
      </Panel>
    </>
  );
}
