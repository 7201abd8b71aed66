import { nameKey } from "@houselights/core/guests/names";
import type { Guest } from "@houselights/core/guests/schemas";
import type { CounterOrder, OrderFriend } from "@/generated/prisma/client";
import { sql, type SqlTransaction } from "@/lib/runtime/sql";

/** A line on an order that names a friend. */
export interface Mention extends OrderFriend, Pick<CounterOrder, "status" | "createdAt"> {
  product: string;
}

type Person = Pick<Guest, "id" | "name" | "email" | "phone">;

/** The lines that are linked to the guest, and the unlinked ones that give their email or phone under any name. */
export function findMentions(from: Pick<SqlTransaction, "rows">, venueId: string, guest: Person): Promise<Mention[]> {
  return from.rows<Mention>(sql`
    SELECT f.*, o.status, o."createdAt", o."productName" AS product
    FROM "OrderFriend" f
    JOIN "CounterOrder" o ON o.id = f."orderId"
    WHERE o."venueId" = ${venueId}
      AND (f."guestId" = ${guest.id} OR (f."guestId" IS NULL AND f.contact IN (${guest.email}, ${guest.phone})))
    ORDER BY o."createdAt", f.position`);
}

/** Only payment links a friend to a guest. Until then the name has to match too, since families share contacts. */
export function isAbout(guest: Person, mention: Mention): boolean {
  return mention.guestId === guest.id || nameKey(mention.name) === nameKey(guest.name);
}
