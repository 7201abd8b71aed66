import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { isCancelled } from "@houselights/core/kitchen/ticket-state";
import { prepared, raw, type Sql, sql, type SqlTransaction } from "@/lib/runtime/sql";

const instant = (column: string): Sql => raw(`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** Tickets as `t`, with their orders as `o`. */
export const TICKETS = raw(`"Ticket" t JOIN "KitchenOrder" o ON o.id = t."orderId"`);

/** Selects a whole `Ticket` from `TICKETS`. */
export const TICKET = sql`json_build_object(
  'id', t.id, 'orderId', o.id, 'orderNumber', o.number::text, 'stationId', t."stationId", 'label', o.label,
  'isAddition', t."requestId" <> o.id, 'receivedAt', ${instant('t."receivedAt"')}, 'status', t.status,
  'items', (
    SELECT json_agg(json_build_object(
      'id', i.id, 'name', i.name, 'qty', i.qty, 'voidedQty', i."voidedQty", 'options', i.options, 'note', i.note,
      'bumpedAt', ${instant('i."bumpedAt"')}) ORDER BY i.position)
    FROM "TicketItem" i WHERE i."ticketId" = t.id),
  'bumpedAt', ${instant('t."bumpedAt"')}, 'turnedAt', ${instant('t."turnedAt"')},
  'closedItemIds', t."closedItemIds", 'tapIds', t."tapIds", 'version', t.version) AS ticket`;

/** Matches the tickets that are open, or were bumped at or after a time. */
export function openOrBumpedSince(time: number): Sql {
  return sql`(t."bumpedAt" IS NULL OR t."bumpedAt" >= ${new Date(time)})`;
}

export async function findTickets(from: Pick<SqlTransaction, "rows">, venueId: string, which: Sql): Promise<Ticket[]> {
  const found = await from.rows<{ ticket: Ticket }>(sql`
    SELECT ${TICKET} FROM ${TICKETS} WHERE t."venueId" = ${venueId} AND ${which}
    ORDER BY t."receivedAt", o.number, t.position`);
  return found.map(({ ticket }) => ticket);
}

/** Saves a changed ticket as its next version, unless someone else has changed it since it was read. */
export async function saveTicket(tx: SqlTransaction, venueId: string, changed: Ticket): Promise<Ticket | undefined> {
  const items = changed.items.map(({ id, voidedQty, bumpedAt }) => ({ id, voidedQty, bumpedAt }));
  const [saved] = await tx.rows<{ version: number }>(prepared`
    WITH saved AS (
      UPDATE "Ticket" SET
        version = version + 1, status = ${changed.status}, cancelled = ${isCancelled(changed)},
        "bumpedAt" = ${changed.bumpedAt}, "turnedAt" = ${changed.turnedAt},
        "closedItemIds" = ${changed.closedItemIds}, "tapIds" = ${changed.tapIds}
      WHERE id = ${changed.id} AND version = ${changed.version} RETURNING version),
    items AS (
      UPDATE "TicketItem" i SET "voidedQty" = c."voidedQty", "bumpedAt" = c."bumpedAt"
      FROM saved, json_to_recordset(${JSON.stringify(items)}) AS c(id uuid, "voidedQty" int, "bumpedAt" timestamptz)
      WHERE i."ticketId" = ${changed.id} AND i.id = c.id
        AND (i."voidedQty", i."bumpedAt") IS DISTINCT FROM (c."voidedQty", c."bumpedAt"))
    SELECT version FROM saved`);
  if (!saved) return undefined;

  const ticket = { ...changed, version: saved.version };
  tx.record({ type: "ticket.changed", venueId, ticket });
  return ticket;
}

/** Changes several tickets as one, and returns them all. `change` returns nothing for a ticket that it leaves alone. */
export async function changeTickets(
  tx: SqlTransaction,
  venueId: string,
  which: Sql,
  change: (ticket: Ticket) => Ticket | undefined,
): Promise<Ticket[]> {
  const locked = await tx.rows<{ id: string }>(
    sql`SELECT t.id FROM "Ticket" t WHERE t."venueId" = ${venueId} AND ${which} ORDER BY t.id FOR NO KEY UPDATE`,
  );
  const tickets: Ticket[] = [];
  for (const ticket of await findTickets(tx, venueId, sql`t.id = ANY(${locked.map(({ id }) => id)})`)) {
    const changed = change(ticket);
    tickets.push((changed && (await saveTicket(tx, venueId, changed))) ?? ticket);
  }
  return tickets;
}
