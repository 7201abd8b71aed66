import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type { CheckIn as CheckInRow } from "@/generated/prisma/client";
import { lockGuest } from "@/lib/guests/lock";
import { sql, type SqlTransaction } from "@/lib/runtime/sql";

/** Locks the guest, against their other check-ins, and then the check-in, against its expiry. */
export async function lockCheckIn(tx: SqlTransaction, venue: ById, id: string): Promise<CheckInRow> {
  const selection = sql`SELECT * FROM "CheckIn" WHERE id = ${id} AND "venueId" = ${venue.id}`;
  const [found] = await tx.rows<CheckInRow>(selection);
  if (found) await lockGuest(tx, venue, found.guestId);
  const [locked] = await tx.rows<CheckInRow>(sql`${selection} FOR NO KEY UPDATE`);
  if (!locked) throw notFound("check-in");
  return locked;
}
