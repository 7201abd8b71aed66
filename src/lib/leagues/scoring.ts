import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { byKickOff } from "@houselights/core/leagues/match-lists";
import { toMatch } from "@houselights/core/leagues/match-play";
import type { Match } from "@houselights/core/leagues/match-schemas";
import { tradingDate, tradingDay } from "@houselights/core/venues/calendar";
import type { Goal } from "@/generated/prisma/client";
import { db, now } from "@/lib/runtime/runtime";
import { rows, type Sql, sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { type StoredMatch, WITH_TEAMS } from "./match-rows";

const OTHER_DAYS_SHOWN = 8;

interface LeagueMatch extends Match {
  leagueName: string;
}

async function findMatches(venue: ById, condition: Sql): Promise<LeagueMatch[]> {
  const found = await rows<StoredMatch & { leagueName: string }>(sql`
    WITH m AS (
      SELECT *, (SELECT name FROM "League" l WHERE l.id = "leagueId") AS "leagueName"
      FROM "Match" WHERE "venueId" = ${venue.id} AND ${condition})
    ${WITH_TEAMS}`);
  return found.map((row) => ({ ...toMatch(row), leagueName: row.leagueName })).sort(byKickOff);
}

export type MatchesToScore = Record<"live" | "tonight" | "overdue" | "later", LeagueMatch[]>;

export async function listMatchesToScore({ venue }: Actor): Promise<MatchesToScore> {
  const { start, end } = tradingDay(tradingDate(now(), venue.timeZone), venue.timeZone);
  const waiting = sql`status = 'scheduled' AND NOT postponed`;
  const [live, tonight, overdue, later] = await Promise.all([
    findMatches(venue, sql`status = 'live'`),
    findMatches(venue, sql`status IN ('scheduled', 'finished') AND "startAt" >= ${start} AND "startAt" < ${end}`),
    findMatches(venue, sql`${waiting} AND "startAt" < ${start} ORDER BY "startAt" DESC LIMIT ${OTHER_DAYS_SHOWN}`),
    findMatches(venue, sql`${waiting} AND "startAt" >= ${end} ORDER BY "startAt" LIMIT ${OTHER_DAYS_SHOWN}`),
  ]);
  return { live, tonight, overdue, later };
}

export interface ScoreSheet {
  match: LeagueMatch;
  /** Newest first, with those that were undone. */
  goals: Goal[];
}

export async function readScoreSheet({ venue }: Actor, { id }: ById): Promise<ScoreSheet> {
  const [match] = await findMatches(venue, sql`id = ${id}`);
  if (!match) throw notFound("match");
  return { match, goals: await db().goal.findMany({ where: { matchId: id }, orderBy: { scoredAt: "desc" } }) };
}
