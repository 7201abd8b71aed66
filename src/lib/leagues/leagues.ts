import { notFound } from "@houselights/core/common/refusal";
import type { ById, List } from "@houselights/core/common/schemas";
import { DEFAULT_RULES } from "@houselights/core/leagues/league-rules";
import type { League, LeagueChange, NewLeague } from "@houselights/core/leagues/league-schemas";
import { randomUUID } from "node:crypto";
import type { League as LeagueRow } from "@/generated/prisma/client";
import { db } from "@/lib/runtime/runtime";
import { sql, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import { transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";

export function toLeague(row: LeagueRow): League {
  const { id, name, tieBreakers, forfeitGoals, matchMinutes } = row;
  const points = { win: row.winPoints, draw: row.drawPoints, loss: row.lossPoints };
  return { id, name, points, tieBreakers, forfeitGoals, matchMinutes };
}

function toColumns({ points, ...rest }: Partial<League>): Partial<LeagueRow> {
  return { ...rest, winPoints: points?.win, drawPoints: points?.draw, lossPoints: points?.loss };
}

export type LockedLeague = Pick<LeagueRow, "id" | "venueId" | "forfeitGoals" | "matchMinutes">;

/** Whatever adds teams or matches takes turns here, before it locks any match. */
export async function lockLeague(tx: SqlTransaction, venue: ById, id: string): Promise<LockedLeague> {
  const [league] = await tx.rows<LockedLeague>(sql`
    SELECT id, "venueId", "forfeitGoals", "matchMinutes" FROM "League"
    WHERE id = ${id} AND "venueId" = ${venue.id} FOR NO KEY UPDATE`);
  if (!league) throw notFound("league");
  return league;
}

export async function listLeagues({ venue }: Actor): Promise<List<League>> {
  const leagues = await db().league.findMany({
    where: { venueId: venue.id },
    orderBy: [{ name: "asc" }, { id: "asc" }],
  });
  return { items: leagues.map(toLeague) };
}

export async function createLeague(
  { venue }: Actor,
  { id = randomUUID(), name, ...rules }: NewLeague,
): Promise<League> {
  const own = { id, venueId: venue.id };
  const data = { ...toColumns({ ...DEFAULT_RULES, ...rules }), ...own, name };
  await db().league.createMany({ data, skipDuplicates: true });
  const league = await db().league.findUnique({ where: own });
  if (!league) throw notFound("league");
  return toLeague(league);
}

export function changeLeague({ venue }: Actor, { id, ...change }: LeagueChange): Promise<League> {
  return transaction(async (tx) => {
    const where = { id, venueId: venue.id };
    if ((await tx.db.league.count({ where })) === 0) throw notFound("league");
    tx.record({ type: "league.changed", venueId: venue.id, leagueId: id });
    return toLeague(await tx.db.league.update({ where, data: toColumns(change) }));
  });
}

/** Its teams and matches go with it, and it comes off every scoreboard. */
export function removeLeague({ venue }: Actor, { id }: ById): Promise<ById> {
  return sqlTransaction(async (tx) => {
    await lockLeague(tx, venue, id);
    await tx.rows(sql`DELETE FROM "League" WHERE id = ${id}`);
    await tx.rows(sql`
      UPDATE "Screen" SET "leagueIds" = array_remove("leagueIds", ${id}::uuid), "configVersion" = "configVersion" + 1
      WHERE "venueId" = ${venue.id} AND ${id}::uuid = ANY("leagueIds")`);
    tx.record({ type: "league.changed", venueId: venue.id, leagueId: id });
    tx.record({ type: "config.changed", venueId: venue.id });
    return { id };
  });
}
