import { notFound } from "@houselights/core/common/refusal";
import type { ById, List } from "@houselights/core/common/schemas";
import type { TableRow, Team } from "@houselights/core/leagues/league-schemas";
import { byKickOff } from "@houselights/core/leagues/match-lists";
import { toMatch } from "@houselights/core/leagues/match-play";
import type { Match, Scoreboard } from "@houselights/core/leagues/match-schemas";
import { buildScoreboard } from "@houselights/core/leagues/scoreboard";
import { buildTable, type Season } from "@houselights/core/leagues/table";
import { db, now } from "@/lib/runtime/runtime";
import { rows, sql } from "@/lib/runtime/sql";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import type { Actor } from "@/lib/venues/actor";
import { toLeague } from "./leagues";
import { type StoredMatch, WITH_TEAMS } from "./match-rows";

/** These leagues of the venue's, or all of them, by name. */
export async function readSeasons({ venue }: Actor, ids?: string[]): Promise<Season[]> {
  const leagues = await db().league.findMany({
    where: { venueId: venue.id, id: ids && { in: ids } },
    orderBy: [{ name: "asc" }, { id: "asc" }],
    include: { teams: { orderBy: { nameKey: "asc" }, include: { adjustments: { orderBy: { createdAt: "asc" } } } } },
  });
  const stored = await rows<StoredMatch>(sql`
    WITH m AS (SELECT * FROM "Match" WHERE "leagueId" = ANY(${leagues.map(({ id }) => id)})) ${WITH_TEAMS}`);
  const matches = stored.map(toMatch).sort(byKickOff);

  return leagues.map(({ teams, ...league }) => ({
    league: toLeague(league),
    teams: teams.map(({ id, name, colour }) => ({ id, name, colour })),
    matches: matches.filter(({ leagueId }) => leagueId === league.id),
    adjustments: teams.flatMap(({ name, adjustments }) =>
      adjustments.map(({ id, points, reason }) => ({ id, team: name, points, reason })),
    ),
  }));
}

export async function readSeason(actor: Actor, { id }: ById): Promise<Season> {
  const [season] = await readSeasons(actor, [id]);
  if (!season) throw notFound("league");
  return season;
}

export async function readLeagueTable(actor: Actor, league: ById): Promise<List<TableRow>> {
  return { items: buildTable(await readSeason(actor, league)) };
}

export async function listMatches(actor: Actor, league: ById): Promise<List<Match>> {
  return { items: (await readSeason(actor, league)).matches };
}

export async function listTeams(actor: Actor, league: ById): Promise<List<Team>> {
  return { items: (await readSeason(actor, league)).teams };
}

export async function readScoreboard(screen: ScreenActor): Promise<Scoreboard> {
  return buildScoreboard(await readSeasons(screen, screen.leagueIds), now(), screen.venue.timeZone);
}
