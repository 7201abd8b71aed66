import type { ById } from "@houselights/core/common/schemas";
import { changeForCall, forfeit, type PlayChange, playOn, toMatch } from "@houselights/core/leagues/match-play";
import {
  type Match,
  type MatchChange,
  type NewMatch,
  VENUE_DATE_TIME,
  type Whistle,
} from "@houselights/core/leagues/match-schemas";
import { atVenueTime } from "@houselights/core/venues/calendar";
import { randomUUID } from "node:crypto";
import { now } from "@/lib/runtime/runtime";
import { sql, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import type { LockedLeague } from "./leagues";
import {
  draftMatch,
  insertMatches,
  lockMatch,
  revised,
  type StoredMatch,
  teamColumns,
  updateMatches,
} from "./match-rows";
import { openRoster, type Roster } from "./teams";

function kickOff(startAt: string, { timeZone }: ActingVenue): Date {
  const [, date, time] = VENUE_DATE_TIME.exec(startAt) ?? [];
  return date && time ? atVenueTime(date, time, timeZone) : new Date(startAt);
}

function withForfeitScore(change: PlayChange, league: LockedLeague | undefined): PlayChange {
  return change.forfeitedBy && league ? forfeit(change.forfeitedBy, league.forfeitGoals) : change;
}

export async function enrolBoth(roster: Roster, home: string, away: string): Promise<ReturnType<typeof teamColumns>> {
  return teamColumns(await roster.enrol({ name: home }), await roster.enrol({ name: away }));
}

async function leagueIdOf(tx: SqlTransaction, matchId: string): Promise<string | undefined> {
  const [match] = await tx.rows<{ leagueId: string }>(sql`SELECT "leagueId" FROM "Match" WHERE id = ${matchId}`);
  return match?.leagueId;
}

/** After a score is corrected downwards, the latest goals are the ones that no longer stand. */
async function undoSurplusGoals(tx: SqlTransaction, { id, homeScore, awayScore }: StoredMatch): Promise<void> {
  await tx.rows(sql`
    UPDATE "Goal" g SET undone = true
    FROM (SELECT id, row_number() OVER (PARTITION BY side ORDER BY "scoredAt") AS nth
          FROM "Goal" WHERE "matchId" = ${id} AND NOT undone) standing
    WHERE g.id = standing.id AND nth > CASE g.side WHEN 'home' THEN ${homeScore}::int ELSE ${awayScore}::int END`);
}

/** Saves a change to a locked match and tells the screens. A change that changes nothing is neither saved nor told. */
export async function saveMatch(
  tx: SqlTransaction,
  before: StoredMatch,
  columns: Partial<StoredMatch>,
): Promise<Match> {
  const after = revised(before, columns);
  const match = toMatch(after);
  if (after === before) return match;

  await updateMatches(tx, [after]);
  if (after.homeScore < before.homeScore || after.awayScore < before.awayScore) await undoSurplusGoals(tx, after);
  const { venueId, leagueId } = after;
  tx.record({ type: "match.changed", venueId, match });
  if ([before.status, after.status].includes("finished")) tx.record({ type: "league.changed", venueId, leagueId });
  return match;
}

export function addMatch({ venue }: Actor, request: NewMatch): Promise<Match> {
  const { id = randomUUID(), leagueId, home, away, startAt, pitch, ...play } = request;
  return sqlTransaction(async (tx) => {
    const roster = await openRoster(tx, venue, leagueId);
    const isRepeat = (await leagueIdOf(tx, id)) !== undefined;
    if (isRepeat) return toMatch(await lockMatch(tx, venue, id));

    const draft = draftMatch(roster.league, await enrolBoth(roster, home, away), kickOff(startAt, venue), pitch);
    const stored = { ...draft, id, ...playOn(draft, withForfeitScore(play, roster.league), now()) };
    await insertMatches(tx, roster.league, [stored]);
    const match = toMatch(stored);
    tx.record({ type: "match.changed", venueId: venue.id, match });
    return match;
  });
}

export function changeMatch({ venue }: Actor, change: MatchChange): Promise<Match> {
  const { id, home, away, startAt: newStart, pitch, ...play } = change;
  return sqlTransaction(async (tx) => {
    // A change of score or clock needs nothing from the league, and doesn't wait for it.
    const leagueId = (home ?? away ?? play.forfeitedBy) && (await leagueIdOf(tx, id));
    const roster = leagueId ? await openRoster(tx, venue, leagueId) : undefined;
    const match = await lockMatch(tx, venue, id);

    const startAt = newStart ? kickOff(newStart, venue) : match.startAt;
    const stillPostponed = match.postponed && startAt.getTime() === match.startAt.getTime();
    return saveMatch(tx, match, {
      ...(roster && (await enrolBoth(roster, home ?? match.home, away ?? match.away))),
      ...playOn({ ...match, postponed: stillPostponed }, withForfeitScore(play, roster?.league), now()),
      startAt,
      pitch: pitch === undefined ? match.pitch : pitch,
    });
  });
}

export function blowWhistle({ venue }: Actor, { id, call }: Whistle): Promise<Match> {
  return sqlTransaction(async (tx) => {
    const match = await lockMatch(tx, venue, id);
    return saveMatch(tx, match, playOn(match, changeForCall(call, match.status), now()));
  });
}

export function removeMatch({ venue }: Actor, { id }: ById): Promise<Match> {
  return sqlTransaction(async (tx) => {
    const match = await lockMatch(tx, venue, id);
    await tx.rows(sql`DELETE FROM "Match" WHERE id = ${id}`);
    tx.record({ type: "league.changed", venueId: venue.id, leagueId: match.leagueId });
    return toMatch(match);
  });
}
