import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { MINUTE } from "@houselights/core/common/time";
import type { KitchenOrder } from "@houselights/core/kitchen/order-schemas";
import { orderOf } from "@houselights/core/kitchen/orders";
import { db, now, runtime } from "@/lib/runtime/runtime";
import { rows, sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { findTickets, openOrBumpedSince, TICKET } from "./ticket-rows";

/** A ready order that nobody marks as served leaves the till by itself. */
const READY_LIFETIME = 30 * MINUTE;
export const MOST_OPEN_ORDERS = 300;

export interface OpenOrder extends KitchenOrder {
  /** Less what has been voided. Null when another till priced all of it. */
  totalMinor: number | null;
}

/** Orders in the kitchen, and ready ones that haven't been served: the latest of them, oldest first. */
export async function listOpenOrders({ venue }: Actor): Promise<OpenOrder[]> {
  const latest = await rows<OpenOrder>(sql`
    SELECT o.id, o.number, o.label,
      (SELECT json_agg(ticket ORDER BY "receivedAt", position)
       FROM (SELECT ${TICKET}, t."receivedAt", t.position FROM "Ticket" t WHERE t."orderId" = o.id) sent) AS tickets,
      (SELECT sum((i.qty - i."voidedQty") * i."priceMinor")::float8
       FROM "Ticket" t JOIN "TicketItem" i ON i."ticketId" = t.id WHERE t."orderId" = o.id) AS "totalMinor"
    FROM (
      SELECT t."orderId", bool_or(t."bumpedAt" IS NULL) AS "isCooking"
      FROM "Ticket" t WHERE t."venueId" = ${venue.id} AND ${openOrBumpedSince(now().getTime() - READY_LIFETIME)}
      GROUP BY t."orderId") recent
    JOIN "KitchenOrder" o ON o.id = recent."orderId"
    WHERE recent."isCooking" OR (o."servedAt" IS NULL AND EXISTS (
      SELECT FROM "Ticket" t WHERE t."orderId" = o.id AND NOT t.cancelled))
    ORDER BY o."createdAt" DESC, o.number DESC LIMIT ${MOST_OPEN_ORDERS}`);
  return latest.reverse();
}

export async function readKitchenOrder({ venue }: Actor, { id }: ById): Promise<KitchenOrder> {
  return orderOf(await findTickets({ rows }, venue.id, sql`t."orderId" = ${id}`));
}

export async function markOrderServed({ venue }: Actor, { id }: ById): Promise<void> {
  const { count } = await db().kitchenOrder.updateMany({ where: { id, venueId: venue.id }, data: { servedAt: now() } });
  if (count === 0) throw notFound("order");
  runtime().publish({ type: "order.changed", venueId: venue.id });
}
