import { fieldRefusal, notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type { Adjustment, NewAdjustment } from "@houselights/core/leagues/league-schemas";
import { randomUUID } from "node:crypto";
import { now } from "@/lib/runtime/runtime";
import { sql, sqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { openRoster } from "./teams";

export function addAdjustment({ venue }: Actor, request: NewAdjustment): Promise<Adjustment> {
  const { id = randomUUID(), leagueId, points, reason } = request;
  return sqlTransaction(async (tx) => {
    const roster = await openRoster(tx, venue, leagueId);
    const [repeated] = await tx.rows<Adjustment>(sql`
      SELECT a.id, t.name AS team, a.points, a.reason FROM "Adjustment" a JOIN "Team" t ON t.id = a."teamId"
      WHERE a.id = ${id} AND t."leagueId" = ${leagueId}`);
    if (repeated) return repeated;

    const team = roster.named(request.team);
    if (!team) throw fieldRefusal("team", "No team in this league has that name.");
    await tx.rows(sql`
      INSERT INTO "Adjustment" (id, "teamId", points, reason, "createdAt")
      VALUES (${id}, ${team.id}, ${points}, ${reason}, ${now()})`);
    return { id, team: team.name, points, reason };
  });
}

export function removeAdjustment({ venue }: Actor, { id }: ById): Promise<ById> {
  return sqlTransaction(async (tx) => {
    const [removed] = await tx.rows<{ leagueId: string }>(sql`
      DELETE FROM "Adjustment" a USING "Team" t JOIN "League" l ON l.id = t."leagueId"
      WHERE a.id = ${id} AND t.id = a."teamId" AND l."venueId" = ${venue.id} RETURNING t."leagueId"`);
    if (!removed) throw notFound("adjustment");
    tx.record({ type: "league.changed", venueId: venue.id, ...removed });
    return { id };
  });
}
