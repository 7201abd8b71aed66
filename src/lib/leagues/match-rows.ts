import { fieldRefusal, notFound, Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { counted } from "@houselights/core/common/wording";
import { MAX_MATCHES } from "@houselights/core/leagues/league-rules";
import type { Team } from "@houselights/core/leagues/league-schemas";
import { type MatchState, unplayed } from "@houselights/core/leagues/match-play";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Match as MatchRow } from "@/generated/prisma/client";
import { now } from "@/lib/runtime/runtime";
import { prepared, raw, sql, type SqlTransaction } from "@/lib/runtime/sql";
import type { LockedLeague } from "./leagues";

export type StoredMatch = MatchRow & MatchState;

type TeamColumns = Pick<StoredMatch, "homeTeamId" | "awayTeamId" | "home" | "away" | "homeColour" | "awayColour">;

/** Selects a `StoredMatch` for each "Match" row in a query named `m`. */
export const WITH_TEAMS = raw(`
  SELECT m.*, h.name AS home, h.colour AS "homeColour", a.name AS away, a.colour AS "awayColour"
  FROM m JOIN "Team" h ON h.id = m."homeTeamId" JOIN "Team" a ON a.id = m."awayTeamId"`);

export const PLAYS_ITSELF = "A team can't play itself.";

export function teamColumns(home: Team, away: Team): TeamColumns {
  if (home.id === away.id) throw fieldRefusal("away", PLAYS_ITSELF);
  return {
    homeTeamId: home.id,
    home: home.name,
    homeColour: home.colour,
    awayTeamId: away.id,
    away: away.name,
    awayColour: away.colour,
  };
}

export function draftMatch(
  league: LockedLeague,
  teams: TeamColumns,
  startAt: Date,
  pitch?: string | null,
): StoredMatch {
  const identity = { id: randomUUID(), venueId: league.venueId, leagueId: league.id, importKey: null, version: 1 };
  return { ...identity, ...teams, ...unplayed(now()), startAt, pitch: pitch ?? null };
}

/** The next version of a match, or the very same object if nothing differs. */
export function revised(match: StoredMatch, columns: Partial<StoredMatch>): StoredMatch {
  const next = { ...match, ...columns };
  return isDeepStrictEqual(next, { ...match }) ? match : { ...next, version: match.version + 1 };
}

export async function lockMatch(tx: SqlTransaction, venue: ById, id: string): Promise<StoredMatch> {
  const [match] = await tx.rows<StoredMatch>(prepared`
    WITH m AS (SELECT * FROM "Match" WHERE id = ${id} AND "venueId" = ${venue.id} FOR NO KEY UPDATE) ${WITH_TEAMS}`);
  if (!match) throw notFound("match");
  return match;
}

export function tooManyMatches(): Refusal {
  return new Refusal("conflict", `A league can have at most ${counted(MAX_MATCHES, "match", "matches")}.`);
}

export async function insertMatches(tx: SqlTransaction, league: LockedLeague, matches: StoredMatch[]): Promise<void> {
  const inserted = await tx.rows(sql`
    INSERT INTO "Match" SELECT * FROM json_populate_recordset(NULL::"Match", ${JSON.stringify(matches)})
    WHERE (SELECT count(*) FROM "Match" WHERE "leagueId" = ${league.id}) <= ${MAX_MATCHES - matches.length}
    RETURNING id`);
  if (inserted.length < matches.length) throw tooManyMatches();
}

/** The caller holds their locks. */
export async function updateMatches(tx: SqlTransaction, matches: StoredMatch[]): Promise<void> {
  await tx.rows(prepared`
    UPDATE "Match" m SET
      "homeTeamId" = n."homeTeamId", "awayTeamId" = n."awayTeamId", "startAt" = n."startAt", pitch = n.pitch,
      status = n.status, postponed = n.postponed, "forfeitedBy" = n."forfeitedBy",
      "homeScore" = n."homeScore", "awayScore" = n."awayScore",
      "clockMs" = n."clockMs", "clockRunning" = n."clockRunning", "clockUpdatedAt" = n."clockUpdatedAt",
      "importKey" = n."importKey", version = n.version
    FROM json_populate_recordset(NULL::"Match", ${JSON.stringify(matches)}) n
    WHERE m.id = n.id AND m.id = ANY(${matches.map(({ id }) => id)})`);
}
