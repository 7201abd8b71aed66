import { notFound } from "@houselights/core/common/refusal";
import type { ById, List } from "@houselights/core/common/schemas";
import type { TableRow, Team } from "@houselights/core/leagues/league-schemas";
import { byKickOff } from "@houselights/core/leagues/match-lists";
import { toMatch } from "@houselights/core/leagues/match-play";
import type { Match, Scoreboard } from "@houselights/core/leagues/match-schemas";
import { buildScoreboard } from "@houselights/core/leagues/scoreboard";
import { buildTable, type Season } from "@houselights/core/leagues/table";
import type { League as LeagueRow } from "@/generated/prisma/client";
import { now } from "@/lib/runtime/runtime";
import { empty, prepared, rows, sql } from "@/lib/runtime/sql";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import type { Actor } from "@/lib/venues/actor";
import { toLeague } from "./leagues";
import { type StoredMatch, WITH_TEAMS } from "./match-rows";

type StoredSeason = Pick<Season, "teams" | "adjustments"> & { league: LeagueRow };

/** These leagues of the venue's, or all of them, by name. Every scoreboard asks for its own again and again. */
export async function readSeasons({ venue }: Actor, ids?: string[]): Promise<Season[]> {
  const chosen = sql`"League" l WHERE l."venueId" = ${venue.id} ${ids ? sql`AND l.id = ANY(${ids})` : empty}`;
  const [seasons, stored] = await Promise.all([
    rows<StoredSeason>(prepared`
      SELECT to_json(l) AS league,
        to_json(ARRAY(
          SELECT json_build_object('id', id, 'name', name, 'colour', colour)
          FROM "Team" WHERE "leagueId" = l.id ORDER BY "nameKey")) AS teams,
        to_json(ARRAY(
          SELECT json_build_object('id', a.id, 'team', t.name, 'points', a.points, 'reason', a.reason)
          FROM "Adjustment" a JOIN "Team" t ON t.id = a."teamId"
          WHERE t."leagueId" = l.id ORDER BY t."nameKey", a."createdAt")) AS adjustments
      FROM ${chosen} ORDER BY l.name, l.id`),
    rows<StoredMatch>(prepared`
      WITH m AS (SELECT * FROM "Match" WHERE "leagueId" IN (SELECT l.id FROM ${chosen})) ${WITH_TEAMS}`),
  ]);
  const matches = stored.map(toMatch).sort(byKickOff);

  return seasons.map(({ league, ...season }) => ({
    ...season,
    league: toLeague(league),
    matches: matches.filter(({ leagueId }) => leagueId === league.id),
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
