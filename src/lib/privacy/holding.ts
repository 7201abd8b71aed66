import { Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type { Guest } from "@houselights/core/guests/schemas";
import type { Guest as GuestRow } from "@/generated/prisma/client";
import { type StoredCheckIn, toCheckIn } from "@/lib/checkins/check-in-rows";
import { toGuest } from "@/lib/guests/guest-rows";
import { lockGuest } from "@/lib/guests/lock";
import { now } from "@/lib/runtime/runtime";
import { sql, type SqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";

/** Holds guests still and reads them. Unpaid orders are locked first, as a payment locks its order before its guests. */
export async function holdGuests<const Ids extends string[]>(
  tx: SqlTransaction,
  venue: ById,
  ids: Ids,
): Promise<{ [Index in keyof Ids]: Guest }> {
  await tx.rows(sql`
    SELECT FROM "CounterOrder" WHERE "venueId" = ${venue.id} AND status = 'unpaid' ORDER BY id FOR NO KEY UPDATE`);
  for (const id of ids.toSorted()) await lockGuest(tx, venue, id);
  // pg would read a plain date in this machine's zone.
  const held = await tx.rows<GuestRow & { born: Date | null }>(sql`
    SELECT *, "dateOfBirth"::timestamptz AS born FROM "Guest"
    WHERE id = ANY(${ids}) ORDER BY array_position(${ids}::uuid[], id) FOR UPDATE SKIP LOCKED`);
  // An import adds passes without the guest's lock. Only FOR UPDATE notices it, and waiting would hold up the desk.
  if (held.length < ids.length)
    throw new Refusal("unavailable", "An import is changing this guest. Try again shortly.");
  return held.map((row) => toGuest({ ...row, dateOfBirth: row.born })) as { [Index in keyof Ids]: Guest };
}

export async function rejectWaitingReferral(tx: SqlTransaction, actor: Actor, guestId: string): Promise<void> {
  const rejected = await tx.rows<StoredCheckIn>(sql`
    UPDATE "CheckIn" SET status = 'rejected', "decidedAt" = ${now()}, "decidedBy" = ${actor.name}
    WHERE "guestId" = ${guestId} AND status = 'pending_staff' RETURNING *`);
  for (const row of rejected) tx.record({ type: "checkin.decided", venueId: actor.venue.id, checkIn: toCheckIn(row) });
}
