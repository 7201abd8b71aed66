import type { ById } from "@houselights/core/common/schemas";
import { searchableName } from "@houselights/core/guests/names";
import type { Guest } from "@houselights/core/guests/schemas";
import { mergedDetails } from "@houselights/core/privacy/merged-details";
import type { GuestMerge } from "@houselights/core/privacy/schemas";
import { guestsOf, toGuest } from "@/lib/guests/guest-rows";
import { PAGE_SIZE } from "@/lib/runtime/paging";
import { db } from "@/lib/runtime/runtime";
import { raw, sql, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { holdGuests, rejectWaitingReferral } from "./holding";
import { findMentions, isAbout } from "./mentions";

/** Every table with a "guestId". One that is missing here would lose its rows along with the duplicate. */
export const TABLES_LINKED_TO_GUESTS = [
  "CheckIn",
  "CounterOrder",
  "Entitlement",
  "FormerIdentity",
  "OrderFriend",
  "Registration",
];

/** Other guests with the same name, email or phone. */
export async function listLookalikes({ venue }: Actor, { id, name, email, phone }: Guest): Promise<Guest[]> {
  const alike = [{ searchName: searchableName(name) }, ...(email ? [{ email }] : []), ...(phone ? [{ phone }] : [])];
  const found = await db().guest.findMany({
    where: { ...guestsOf(venue), id: { not: id }, OR: alike },
    orderBy: { createdAt: "asc" },
    take: PAGE_SIZE,
  });
  return found.map(toGuest);
}

/** Paying an order that still named the duplicate would bring the duplicate back. */
async function redirectMentions(tx: SqlTransaction, venueId: string, duplicate: Guest, merged: Guest): Promise<void> {
  const mentions = await findMentions(tx, venueId, duplicate);
  for (const { orderId, position } of mentions.filter((line) => !line.guestId && isAbout(duplicate, line))) {
    await tx.rows(sql`
      UPDATE "OrderFriend" SET name = ${merged.name}, contact = ${merged.email ?? merged.phone}
      WHERE "orderId" = ${orderId} AND position = ${position}`);
  }
}

export function mergeGuests(actor: Actor, { id, duplicateId }: GuestMerge): Promise<ById> {
  return sqlTransaction(async (tx) => {
    const [kept, duplicate] = await holdGuests(tx, actor.venue, [id, duplicateId]);
    const merged = mergedDetails(kept, duplicate);

    const [alreadyWaiting] = await tx.rows(
      sql`SELECT FROM "CheckIn" WHERE "guestId" = ${id} AND status = 'pending_staff'`,
    );
    if (alreadyWaiting) await rejectWaitingReferral(tx, actor, duplicateId);
    await redirectMentions(tx, actor.venue.id, duplicate, merged);
    for (const table of TABLES_LINKED_TO_GUESTS) {
      await tx.rows(sql`UPDATE "${raw(table)}" SET "guestId" = ${id} WHERE "guestId" = ${duplicateId}`);
    }

    await tx.rows(sql`
      WITH duplicate AS (DELETE FROM "Guest" WHERE id = ${duplicateId} RETURNING *)
      INSERT INTO "FormerIdentity" (id, "guestId", name, email, phone, "memberNumber", "qrCode")
      SELECT id, ${id}, name, email, phone, "memberNumber", "qrCode" FROM duplicate`);
    await tx.rows(sql`
      UPDATE "Guest"
      SET email = ${merged.email}, phone = ${merged.phone}, "memberNumber" = ${merged.memberNumber},
          "dateOfBirth" = ${merged.dateOfBirth}, "termsAcceptedAt" = ${merged.termsAcceptedAt},
          "termsVersion" = ${merged.termsVersion}, "createdAt" = ${merged.createdAt}
      WHERE id = ${id}`);
    tx.record({ type: "order.changed", venueId: actor.venue.id });
    return { id };
  });
}
