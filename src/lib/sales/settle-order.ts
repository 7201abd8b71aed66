import { notFound, Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { nameKey } from "@houselights/core/guests/names";
import { isPhone } from "@houselights/core/guests/phone";
import type { CounterOrder, DeskSale, Payment } from "@houselights/core/sales/order-schemas";
import { endOfDate, shiftDate, venueDate } from "@houselights/core/venues/calendar";
import { randomUUID } from "node:crypto";
import type { CounterOrder as OrderRow, OrderFriend } from "@/generated/prisma/client";
import { admitOnPurchase } from "@/lib/checkins/admit-on-purchase";
import { type StoredEntitlement, toEntitlement } from "@/lib/guests/entitlements";
import { findOrAddGuest } from "@/lib/guests/find-or-add";
import { lockGuest } from "@/lib/guests/lock";
import { now } from "@/lib/runtime/runtime";
import { sql, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import { readOrder } from "./order-history";
import { storeOrder } from "./place-order";

/** Moves an unpaid order on and returns it. Gives nothing if it is there already, and refuses if it went the other way. */
async function settle(
  tx: SqlTransaction,
  venue: ActingVenue,
  id: string,
  status: "paid" | "cancelled",
): Promise<OrderRow | undefined> {
  const [order] = await tx.rows<OrderRow>(
    sql`SELECT * FROM "CounterOrder" WHERE id = ${id} AND "venueId" = ${venue.id} FOR UPDATE`,
  );
  if (!order) throw notFound("order");
  if (order.status === status) return undefined;
  if (order.status !== "unpaid")
    throw new Refusal("conflict", `Order ${order.number} has already been ${order.status}.`);

  await tx.rows(sql`UPDATE "CounterOrder" SET status = ${status}, "settledAt" = ${now()} WHERE id = ${id}`);
  tx.record({ type: "order.changed", venueId: venue.id });
  return order;
}

/** The guest ids of the buyer, at place 0, and of each friend, who becomes a guest here if they weren't one. */
async function gatherParty(tx: SqlTransaction, venue: ActingVenue, order: OrderRow): Promise<Map<number, string>> {
  const party = new Map([[0, order.guestId]]);
  const friends = await tx.rows<OrderFriend>(
    sql`SELECT * FROM "OrderFriend" WHERE "orderId" = ${order.id} ORDER BY position`,
  );
  for (const friend of friends.toSorted((a, b) => nameKey(a.name).localeCompare(nameKey(b.name)))) {
    const { position, name, contact } = friend;
    const { id } = await findOrAddGuest(tx, venue, { name, [isPhone(contact) ? "phone" : "email"]: contact });
    await tx.rows(
      sql`UPDATE "OrderFriend" SET "guestId" = ${id} WHERE "orderId" = ${order.id} AND position = ${position}`,
    );
    party.set(friends.indexOf(friend) + 1, id);
  }
  return party;
}

async function takePayment(tx: SqlTransaction, actor: Actor, { id, checkIn }: Payment): Promise<void> {
  const { venue } = actor;
  const order = await settle(tx, venue, id, "paid");
  if (!order) return;

  const party = await gatherParty(tx, venue, order);
  for (const guestId of [...party.values()].sort()) await lockGuest(tx, venue, guestId);

  const paidAt = now();
  const validTo = endOfDate(shiftDate(venueDate(paidAt, venue.timeZone), order.validDays - 1), venue.timeZone);
  for (const [place, guestId] of party) {
    const [pass] = await tx.rows<StoredEntitlement>(sql`
      INSERT INTO "Entitlement" (id, "venueId", "guestId", type, label, "validFrom", "validTo", "visitsLeft", "createdAt")
      VALUES (${randomUUID()}, ${venue.id}, ${guestId}, 'pass', ${order.productName}, ${paidAt}, ${validTo}, ${order.visits}, ${paidAt})
      RETURNING *`);
    const isHere = typeof checkIn === "boolean" ? checkIn : checkIn[place];
    if (pass && isHere) await admitOnPurchase(tx, actor, toEntitlement(pass));
  }
}

/** Gives everyone on the order their own pass, and checks in those who are here. Paying twice grants once. */
export async function payOrder(actor: Actor, payment: Payment): Promise<CounterOrder> {
  await sqlTransaction((tx) => takePayment(tx, actor, payment));
  return readOrder(actor, payment);
}

export async function cancelOrder(actor: Actor, { id }: ById): Promise<CounterOrder> {
  await sqlTransaction((tx) => settle(tx, actor.venue, id, "cancelled"));
  return readOrder(actor, { id });
}

/** An order that is made and paid in one step. */
export async function sellAtDesk(actor: Actor, sale: DeskSale): Promise<CounterOrder> {
  await sqlTransaction(async (tx) => {
    await storeOrder(tx, actor.venue, { ...sale, friends: [] });
    await takePayment(tx, actor, sale);
  });
  return readOrder(actor, sale);
}
