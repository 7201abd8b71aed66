import type { ById } from "@houselights/core/common/schemas";
import type { Guest } from "@houselights/core/guests/schemas";
import { newQrCode } from "@/lib/guests/guest-rows";
import { now } from "@/lib/runtime/runtime";
import { sql, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { holdGuests, rejectWaitingReferral } from "./holding";
import { findMentions, isAbout } from "./mentions";

const ERASED_NAME = "Erased guest";

async function leaveOrders(tx: SqlTransaction, venueId: string, guest: Guest): Promise<void> {
  await tx.rows(sql`
    UPDATE "CounterOrder" SET status = 'cancelled', "settledAt" = ${now()}
    WHERE "guestId" = ${guest.id} AND status = 'unpaid'`);

  // Nobody needs the line on a cancelled order, so there it goes even if the name was a nickname.
  const mentions = await findMentions(tx, venueId, guest);
  for (const { orderId, position } of mentions.filter((line) => isAbout(guest, line) || line.status === "cancelled")) {
    await tx.rows(sql`DELETE FROM "OrderFriend" WHERE "orderId" = ${orderId} AND position = ${position}`);
    await tx.rows(sql`
      UPDATE "CounterOrder" SET people = people - 1, "totalMinor" = "totalMinor" / people * (people - 1)
      WHERE id = ${orderId} AND status = 'unpaid'`);
  }
  tx.record({ type: "order.changed", venueId });
}

/** Removes whatever says who a guest was. Their check-ins and paid orders stay, under no name, to keep totals right. */
export function eraseGuest(actor: Actor, { id }: ById): Promise<ById> {
  return sqlTransaction(async (tx) => {
    const [guest] = await holdGuests(tx, actor.venue, [id]);
    await leaveOrders(tx, actor.venue.id, guest);
    await rejectWaitingReferral(tx, actor, id);
    await tx.rows(sql`DELETE FROM "Registration" WHERE "guestId" = ${id}`);
    await tx.rows(sql`DELETE FROM "FormerIdentity" WHERE "guestId" = ${id}`);
    // A label is free text, such as "Maya's birthday party".
    await tx.rows(sql`
      UPDATE "Entitlement" SET label = initcap(type::text), status = 'expired', "importDigest" = NULL
      WHERE "guestId" = ${id}`);
    await tx.rows(sql`
      UPDATE "Guest"
      SET name = ${ERASED_NAME}, "searchName" = '', email = NULL, phone = NULL, "memberNumber" = NULL,
          "qrCode" = ${newQrCode()}, "dateOfBirth" = NULL, "termsAcceptedAt" = NULL, "termsVersion" = NULL,
          "importDigest" = NULL, "erasedAt" = ${now()}
      WHERE id = ${id}`);
    return { id };
  });
}
