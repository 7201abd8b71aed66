import { notFound } from "@houselights/core/common/refusal";
import type { ById, List } from "@houselights/core/common/schemas";
import type { CounterOrder, OrderQuery } from "@houselights/core/sales/order-schemas";
import type { Prisma } from "@/generated/prisma/client";
import { pageAfter, toPage } from "@/lib/runtime/paging";
import { db } from "@/lib/runtime/runtime";
import { prepared, rows } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";

const WITH_PEOPLE = {
  guest: { select: { name: true, erasedAt: true } },
  friends: { select: { name: true, contact: true }, orderBy: { position: "asc" } },
} as const satisfies Prisma.CounterOrderInclude;

/** An order as staff see it. The name is null for a guest who has been erased. */
export interface NamedOrder extends CounterOrder {
  guestName: string | null;
}

function toNamedOrder(row: Prisma.CounterOrderGetPayload<{ include: typeof WITH_PEOPLE }>): NamedOrder {
  const { id, number, guestId, productId, productName, friends, totalMinor, status, createdAt, guest } = row;
  const guestName = guest.erasedAt ? null : guest.name;
  return {
    id,
    number,
    guestId,
    guestName,
    productId,
    productName,
    friends,
    totalMinor,
    status,
    createdAt: createdAt.toISOString(),
  };
}

/** Without the buyer's name, since a kiosk reads this too. */
export async function readOrder({ venue }: Actor, { id }: ById): Promise<CounterOrder> {
  const stored = await db().counterOrder.findUnique({ where: { id, venueId: venue.id }, include: WITH_PEOPLE });
  if (!stored) throw notFound("order");
  const { guestName, ...order } = toNamedOrder(stored);
  return order;
}

/** Newest first. */
export async function listOrders({ venue }: Actor, { status, cursor }: OrderQuery): Promise<List<NamedOrder>> {
  const orders = await db().counterOrder.findMany({
    where: { venueId: venue.id, status },
    include: WITH_PEOPLE,
    orderBy: [{ createdAt: "desc" }, { id: "desc" }],
    ...pageAfter(cursor),
  });
  return toPage(orders.map(toNamedOrder));
}

export async function countUnpaidOrders({ venue }: Actor): Promise<number> {
  const [unpaid] = await rows<{ count: number }>(prepared`
    SELECT count(*)::int FROM "CounterOrder" WHERE "venueId" = ${venue.id} AND status = 'unpaid'`);
  return unpaid?.count ?? 0;
}
