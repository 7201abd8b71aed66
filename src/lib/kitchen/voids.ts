import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type { ItemVoid, KitchenOrder, OrderVoids } from "@houselights/core/kitchen/order-schemas";
import { applyVoids, orderOf } from "@houselights/core/kitchen/orders";
import type { Ticket, TicketItem } from "@houselights/core/kitchen/ticket-schemas";
import { type Sql, sql, sqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { readKitchenOrder } from "./open-orders";
import { changeTickets } from "./ticket-rows";

function voidOn({ venue }: Actor, which: Sql, voidsFor: (ticket: Ticket) => ItemVoid[]): Promise<Ticket[]> {
  return sqlTransaction((tx) => changeTickets(tx, venue.id, which, (ticket) => applyVoids(ticket, voidsFor(ticket))));
}

export async function voidTicketItem(actor: Actor, request: ItemVoid): Promise<TicketItem> {
  const holdsItem = sql`t.id = (SELECT "ticketId" FROM "TicketItem" WHERE id = ${request.id})`;
  const [ticket] = await voidOn(actor, holdsItem, () => [request]);
  const item = ticket?.items.find(({ id }) => id === request.id);
  if (!item) throw notFound("ticket item");
  return item;
}

export async function voidOrderItems(actor: Actor, { id, items }: OrderVoids): Promise<KitchenOrder> {
  const { tickets } = await readKitchenOrder(actor, { id });
  const onOrder = tickets.flatMap((ticket) => ticket.items.map((item) => item.id));
  if (!items.every((item) => onOrder.includes(item.id))) throw notFound("ticket item");
  return orderOf(await voidOn(actor, sql`t."orderId" = ${id}`, () => items));
}

export async function voidWholeOrder(actor: Actor, { id }: ById): Promise<KitchenOrder> {
  const everything = ({ items }: Ticket): ItemVoid[] => items.map((item) => ({ id: item.id, voidedQty: item.qty }));
  return orderOf(await voidOn(actor, sql`t."orderId" = ${id}`, everything));
}
