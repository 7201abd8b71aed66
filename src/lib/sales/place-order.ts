import { fieldRefusal, notFound } from "@houselights/core/common/refusal";
import { MAX_AMOUNT } from "@houselights/core/common/schemas";
import { isPhone, normalisePhone } from "@houselights/core/guests/phone";
import type { CounterOrder, NewOrder } from "@houselights/core/sales/order-schemas";
import { orderTotal } from "@houselights/core/sales/totals";
import type { Product as ProductRow } from "@/generated/prisma/client";
import { lockGuest } from "@/lib/guests/lock";
import { now } from "@/lib/runtime/runtime";
import { sql, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import { fixCurrency } from "./currency";
import { readOrder } from "./order-history";
import { takeOrderNumber } from "./order-numbers";

/** Stores an unpaid order at today's price, unless its id is stored already. */
export async function storeOrder(
  tx: SqlTransaction,
  venue: ActingVenue,
  { id, guestId, productId, friends }: NewOrder,
): Promise<void> {
  // The lock also makes a retry wait for its first attempt.
  await lockGuest(tx, venue, guestId);
  const repeats = await tx.rows(sql`SELECT FROM "CounterOrder" WHERE id = ${id} AND "guestId" = ${guestId}`);
  if (repeats.length > 0) return;

  const [product] = await tx.rows<ProductRow>(sql`
    SELECT * FROM "Product" WHERE id = ${productId} AND "venueId" = ${venue.id} AND "archivedAt" IS NULL`);
  if (!product) throw notFound("product");
  const totalMinor = orderTotal(product.priceMinor, friends.length);
  if (totalMinor > MAX_AMOUNT) throw fieldRefusal("friends", "The total is too large for one order.");

  const number = await takeOrderNumber(tx, venue);
  await fixCurrency(tx, venue);
  await tx.rows(sql`
    INSERT INTO "CounterOrder"
      (id, "venueId", number, "guestId", "productId", "productName", visits, "validDays", people, "totalMinor", "createdAt")
    VALUES (${id}, ${venue.id}, ${number}, ${guestId}, ${productId}, ${product.name}, ${product.visits},
            ${product.validDays}, ${1 + friends.length}, ${totalMinor}, ${now()})`);
  for (const [position, { name, contact }] of friends.entries()) {
    await tx.rows(sql`
      INSERT INTO "OrderFriend" ("orderId", position, name, contact)
      VALUES (${id}, ${position}, ${name}, ${isPhone(contact) ? normalisePhone(contact, venue.country) : contact})`);
  }
  tx.record({ type: "order.changed", venueId: venue.id });
}

export async function placeOrder(actor: Actor, order: NewOrder): Promise<CounterOrder> {
  await sqlTransaction((tx) => storeOrder(tx, actor.venue, order));
  return readOrder(actor, order);
}
