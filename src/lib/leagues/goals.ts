import { notFound, Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { MAX_SCORE } from "@houselights/core/leagues/league-rules";
import { notInPlay, playOn, toMatch } from "@houselights/core/leagues/match-play";
import type { Match, NewGoal } from "@houselights/core/leagues/match-schemas";
import type { Goal } from "@/generated/prisma/client";
import { now } from "@/lib/runtime/runtime";
import { prepared, raw, rows, sql, sqlTransaction } from "@/lib/runtime/sql";
import { publishingOnSuccess } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";
import { lockMatch, type StoredMatch, WITH_TEAMS } from "./match-rows";
import { saveMatch } from "./matches";

/** A goal that added nothing is either a repeat, which is answered like the first, or is refused. */
function answerUncounted(venue: ById, { id, matchId, side }: NewGoal): Promise<Match> {
  return sqlTransaction(async (tx) => {
    const match = await lockMatch(tx, venue, matchId);
    const [earlier] = await tx.rows<Goal>(sql`SELECT * FROM "Goal" WHERE id = ${id}`);
    if (earlier?.matchId === matchId && earlier.side === side) return toMatch(match);
    if (earlier) throw new Refusal("conflict", "That id belongs to another goal.");
    if (match[`${side}Score`] >= MAX_SCORE) throw new Refusal("conflict", `A score can't pass ${MAX_SCORE}.`);
    throw notInPlay(match.status);
  });
}

/** One statement, which adds to the score where it stands, so that two scorers' goals both count. */
export function scoreGoal({ venue, name }: Actor, goal: NewGoal): Promise<Match> {
  const score = raw(goal.side === "home" ? '"homeScore"' : '"awayScore"');
  return publishingOnSuccess(async ({ record }) => {
    const [scored] = await rows<StoredMatch>(prepared`
      WITH playing AS (
        SELECT id FROM "Match"
        WHERE id = ${goal.matchId} AND "venueId" = ${venue.id} AND status = 'live' AND ${score} < ${MAX_SCORE}
        FOR NO KEY UPDATE),
      goal AS (
        INSERT INTO "Goal" (id, "matchId", side, "enteredBy", "scoredAt")
        SELECT ${goal.id}, id, ${goal.side}, ${name}, ${now()} FROM playing
        ON CONFLICT DO NOTHING RETURNING "matchId"),
      m AS (
        UPDATE "Match" SET ${score} = ${score} + 1, version = version + 1
        WHERE id = (SELECT "matchId" FROM goal) RETURNING *)
      ${WITH_TEAMS}`);
    if (!scored) return answerUncounted(venue, goal);

    const match = toMatch(scored);
    record({ type: "match.changed", venueId: venue.id, match });
    return match;
  });
}

/** Takes one goal off, once, however many people ask. */
export function undoGoal({ venue }: Actor, { id }: ById): Promise<Match> {
  return sqlTransaction(async (tx) => {
    const [goal] = await tx.rows<Goal>(sql`
      SELECT g.* FROM "Goal" g JOIN "Match" m ON m.id = g."matchId" WHERE g.id = ${id} AND m."venueId" = ${venue.id}`);
    if (!goal) throw notFound("goal");

    const match = await lockMatch(tx, venue, goal.matchId);
    const undone = await tx.rows(sql`UPDATE "Goal" SET undone = true WHERE id = ${id} AND NOT undone RETURNING id`);
    const score = `${goal.side}Score` as const;
    return saveMatch(tx, match, playOn(match, { [score]: Math.max(0, match[score] - undone.length) }, now()));
  });
}
