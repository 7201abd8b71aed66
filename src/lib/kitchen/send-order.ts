import { notFound } from "@houselights/core/common/refusal";
import type { KitchenOrder, OrderLine } from "@houselights/core/kitchen/order-schemas";
import { type OrderHead, orderOf, splitIntoTickets } from "@houselights/core/kitchen/orders";
import { randomUUID } from "node:crypto";
import { now } from "@/lib/runtime/runtime";
import { prepared, rows, sql, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import { takeOrderNumber } from "@/lib/sales/order-numbers";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import { findTickets } from "./ticket-rows";

export interface OrderRequest {
  id: string;
  /** The order to add to. Without one, this request opens an order of its own id. */
  orderId?: string;
  label?: string;
  items: (OrderLine & { priceMinor?: number })[];
}

async function headOf(tx: SqlTransaction, venue: ActingVenue, request: OrderRequest): Promise<OrderHead> {
  const { id, orderId, label = "" } = request;
  if (!orderId) return { id, label, number: await takeOrderNumber(tx, venue) };

  const [order] = await tx.rows<OrderHead>(prepared`
    UPDATE "KitchenOrder" SET "servedAt" = NULL
    WHERE id = ${orderId} AND "venueId" = ${venue.id} RETURNING id, number, label`);
  if (!order) throw notFound("order");
  return order;
}

export async function storeOrder(tx: SqlTransaction, venue: ActingVenue, request: OrderRequest): Promise<KitchenOrder> {
  const order = await headOf(tx, venue, request);
  const [receivedAt, isAddition] = [now().toISOString(), request.orderId !== undefined];
  const lines = request.items.map((line, position) => ({ ...line, id: randomUUID(), position }));
  const tickets = splitIntoTickets(order, lines, { receivedAt, isAddition }, randomUUID);
  const stationIds = tickets.map(({ stationId }) => stationId);

  // The stations stay locked until the commit, so none can be removed from under its new ticket.
  const stored = await tx.rows(prepared`
    WITH stations AS (
      SELECT id FROM "Station" WHERE id = ANY(${stationIds}) AND "venueId" = ${venue.id} AND "removedAt" IS NULL FOR SHARE),
    opened AS (
      INSERT INTO "KitchenOrder" (id, "venueId", number, label, "createdAt")
      SELECT ${order.id}, ${venue.id}, ${order.number}, ${order.label}, ${receivedAt} WHERE NOT ${isAddition}),
    tickets AS (
      INSERT INTO "Ticket" (id, "venueId", "orderId", "stationId", "requestId", position, "receivedAt")
      SELECT t.id, ${venue.id}, ${order.id}, t."stationId", ${request.id}, t.position, ${receivedAt}
      FROM unnest(${tickets.map(({ id }) => id)}::uuid[], ${stationIds}::uuid[]) WITH ORDINALITY AS t(id, "stationId", position)
      JOIN stations ON stations.id = t."stationId"
      RETURNING id, "stationId"),
    items AS (
      INSERT INTO "TicketItem" (id, "ticketId", position, name, qty, options, note, "priceMinor")
      SELECT l.id, tickets.id, l.position, l.name, l.qty, coalesce(l.options, '{}'), l.note, l."priceMinor"
      FROM json_to_recordset(${JSON.stringify(lines)})
        AS l(id uuid, "stationId" uuid, position int, name text, qty int, options text[], note text, "priceMinor" int)
      JOIN tickets USING ("stationId"))
    SELECT id FROM tickets`);
  if (stored.length < tickets.length) throw notFound("station");

  for (const ticket of tickets) tx.record({ type: "ticket.created", venueId: venue.id, ticket });
  return { ...order, tickets };
}

/**
 * A repeated request fails on its id, or on whatever has changed since, such as a dish selling out.
 * It is then given the tickets that it made the first time, and a first request pays for no check.
 */
export async function sendOnce(
  venue: ActingVenue,
  requestId: string,
  send: (tx: SqlTransaction) => Promise<KitchenOrder>,
): Promise<KitchenOrder> {
  try {
    return await sqlTransaction(send);
  } catch (error) {
    const earlier = await findTickets({ rows }, venue.id, sql`t."requestId" = ${requestId}`);
    if (earlier.length === 0) throw error;
    return orderOf(earlier);
  }
}

/** An order, or an addition to one, from a venue's own till. */
export function sendKitchenOrder({ venue }: Actor, request: OrderRequest): Promise<KitchenOrder> {
  return sendOnce(venue, request.id, (tx) => storeOrder(tx, venue, request));
}
