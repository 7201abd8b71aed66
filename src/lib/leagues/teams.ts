import { fieldRefusal, notFound, Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { nameKey } from "@houselights/core/guests/names";
import { MAX_TEAMS } from "@houselights/core/leagues/league-rules";
import type { NewTeam, Team, TeamChange } from "@houselights/core/leagues/league-schemas";
import { spareColour } from "@houselights/core/leagues/team-colours";
import { randomUUID } from "node:crypto";
import { sql, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { type LockedLeague, lockLeague } from "./leagues";

/** A locked league and its teams. */
export interface Roster {
  league: LockedLeague;
  teams: Team[];
  named: (name: string) => Team | undefined;
  /** The team of this name, in any letter case. A new name joins the league. */
  enrol: (team: Omit<NewTeam, "leagueId">) => Promise<Team>;
}

/** Opens a league for changes. Its screens read it again once the transaction commits. */
export async function openRoster(tx: SqlTransaction, venue: ById, leagueId: string): Promise<Roster> {
  const league = await lockLeague(tx, venue, leagueId);
  const teams = await tx.rows<Team>(
    sql`SELECT id, name, colour FROM "Team" WHERE "leagueId" = ${leagueId} ORDER BY name`,
  );
  const byName = new Map(teams.map((team) => [nameKey(team.name), team]));
  tx.record({ type: "league.changed", venueId: venue.id, leagueId });

  const named: Roster["named"] = (name) => byName.get(nameKey(name));
  const add: Roster["enrol"] = async ({ id = randomUUID(), name, colour = spareColour(teams) }) => {
    if (teams.length >= MAX_TEAMS) throw new Refusal("conflict", `A league can have at most ${MAX_TEAMS} teams.`);
    await tx.rows(sql`
      INSERT INTO "Team" (id, "leagueId", name, "nameKey", colour)
      VALUES (${id}, ${leagueId}, ${name}, ${nameKey(name)}, ${colour})`);
    const team = { id, name, colour };
    teams.push(team);
    byName.set(nameKey(name), team);
    return team;
  };
  return { league, teams, named, enrol: async (team) => named(team.name) ?? add(team) };
}

async function openRosterOfTeam(tx: SqlTransaction, venue: ById, id: string): Promise<[Roster, Team]> {
  const [found] = await tx.rows<{ leagueId: string }>(sql`
    SELECT t."leagueId" FROM "Team" t JOIN "League" l ON l.id = t."leagueId"
    WHERE t.id = ${id} AND l."venueId" = ${venue.id}`);
  const roster = found && (await openRoster(tx, venue, found.leagueId));
  const team = roster?.teams.find((each) => each.id === id);
  if (!roster || !team) throw notFound("team");
  return [roster, team];
}

function refuseTakenName(roster: Roster, name: string, id: string | undefined): void {
  const holder = roster.named(name);
  if (holder && holder.id !== id) throw fieldRefusal("name", "Another team in this league has that name.", "conflict");
}

export function addTeam({ venue }: Actor, { leagueId, ...team }: NewTeam): Promise<Team> {
  return sqlTransaction(async (tx) => {
    const roster = await openRoster(tx, venue, leagueId);
    refuseTakenName(roster, team.name, team.id);
    return roster.enrol(team);
  });
}

export function changeTeam({ venue }: Actor, change: TeamChange): Promise<Team> {
  return sqlTransaction(async (tx) => {
    const [roster, team] = await openRosterOfTeam(tx, venue, change.id);
    const { id, name = team.name, colour = team.colour } = change;
    refuseTakenName(roster, name, id);
    await tx.rows(
      sql`UPDATE "Team" SET name = ${name}, "nameKey" = ${nameKey(name)}, colour = ${colour} WHERE id = ${id}`,
    );
    // A match carries its teams' names and colours to the screens, so it is newer now too.
    await tx.rows(sql`UPDATE "Match" SET version = version + 1 WHERE "homeTeamId" = ${id} OR "awayTeamId" = ${id}`);
    return { id, name, colour };
  });
}

/** For a team that withdraws: its fixtures and results are struck out, as if it had never entered. */
export function removeTeam({ venue }: Actor, { id }: ById): Promise<Team> {
  return sqlTransaction(async (tx) => {
    const [, team] = await openRosterOfTeam(tx, venue, id);
    await tx.rows(sql`DELETE FROM "Team" WHERE id = ${id}`);
    return team;
  });
}
