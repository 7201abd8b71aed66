import type { Match } from "@houselights/core/leagues/match-schemas";
import type { Season } from "@houselights/core/leagues/table";
import { venueDate, venueTime } from "@houselights/core/venues/calendar";
import { CalendarDays, Flag, Plus } from "lucide-react";
import type { ReactNode } from "react";
import { addMatchAction } from "@/actions/leagues";
import { EmptyHint } from "@/components/ui/empty-hint";
import { FieldRow } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";
import { PageLinks } from "@/components/ui/list-controls";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { findClashes } from "@/lib/leagues/fixtures";
import { toPage } from "@/lib/runtime/paging";
import { now } from "@/lib/runtime/runtime";
import type { Actor } from "@/lib/venues/actor";
import { MatchSummary } from "../../_components/match-summary";
import { GenerateFixtures } from "./generate-fixtures";
import { MatchActions } from "./match-actions";
import { KickOffFields, TeamField } from "./match-fields";

const CLASH_NAMES = { pitch: "Pitch double-booked", team: "Team double-booked" };

interface MatchPanelProps {
  staff: Actor;
  season: Season;
  cursor: string | undefined;
}

async function MatchList({
  staff,
  matches,
  cursor,
}: Omit<MatchPanelProps, "season"> & { matches: Match[] }): Promise<ReactNode> {
  const { timeZone } = staff.venue;
  const { items, nextCursor } = toPage(matches.slice(matches.slice(0, -1).findIndex(({ id }) => id === cursor) + 1));
  const clashes = await findClashes(staff, items);
  return (
    <>
      <ul>
        {items.map((match) => {
          const clash = clashes.get(match.id);
          const kickOff = `${venueDate(match.startAt, timeZone)}T${venueTime(match.startAt, timeZone)}`;
          return (
            <li key={match.id} className="flex gap-x3 border-t px-x5 py-x3 max-xl:flex-col">
              <MatchSummary match={match} region={staff.venue}>
                {clash && <Tag tint="critical">{CLASH_NAMES[clash]}</Tag>}
              </MatchSummary>
              <MatchActions match={match} kickOff={kickOff} />
            </li>
          );
        })}
      </ul>
      <PageLinks nextCursor={nextCursor} />
    </>
  );
}

function AddMatch({ season: { league, teams }, today }: { season: Season; today: string }): ReactNode {
  return (
    <FormDialog
      button={{ icon: <Plus />, children: "Add a match" }}
      title="Add a match"
      action={addMatchAction}
      withNewId
      defaults={{ leagueId: league.id, home: teams[0]?.name, away: teams[1]?.name, startAt: `${today}T19:00` }}
      submitLabel="Add match"
      done="Match added"
    >
      <FieldRow>
        <TeamField name="home" label="Home" teams={teams} />
        <TeamField name="away" label="Away" teams={teams} />
      </FieldRow>
      <KickOffFields />
    </FormDialog>
  );
}

export function FixturesPanel({ staff, season, cursor }: MatchPanelProps): ReactNode {
  const matches = season.matches.filter(({ status }) => status !== "finished");
  const today = venueDate(now(), staff.venue.timeZone);
  const hasTeams = season.teams.length >= 2;
  const actions = (
    <>
      <AddMatch season={season} today={today} />
      <GenerateFixtures league={season.league} teamCount={season.teams.length} today={today} />
    </>
  );
  const hint = hasTeams
    ? "Generate a whole season at once, or add matches one by one."
    : "Add at least two teams first.";
  return (
    <Panel flush title="Fixtures" count={matches.length} actions={hasTeams && actions}>
      {matches.length === 0 && <EmptyHint icon={CalendarDays} title="No matches to play" hint={hint} />}
      <MatchList staff={staff} matches={matches} cursor={cursor} />
    </Panel>
  );
}

export function ResultsPanel({ staff, season, cursor }: MatchPanelProps): ReactNode {
  const matches = season.matches.filter(({ status }) => status === "finished").reverse();
  return (
    <Panel flush title="Results" count={matches.length}>
      {matches.length === 0 && (
        <EmptyHint
          icon={Flag}
          title="No results yet"
          hint="Score a match live from Scoring, or enter its result under Fixtures."
        />
      )}
      <MatchList staff={staff} matches={matches} cursor={cursor} />
    </Panel>
  );
}
