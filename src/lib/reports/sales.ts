import type { Period } from "@houselights/core/reports/range";
import { totalOf } from "@houselights/core/reports/totals";
import type { ProductKind } from "@/generated/prisma/client";
import { rows, sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";

export interface ProductSales {
  id: string;
  name: string;
  /** One for the buyer and one for each friend. */
  sold: number;
  takenMinor: number;
}

export interface SalesReport {
  byDay: Record<ProductKind, number>[];
  /** Most taken first. */
  byProduct: ProductSales[];
}

/** An order counts on the day that it was paid. */
export async function reportOnSales({ venue }: Actor, { start, end, days }: Period): Promise<SalesReport> {
  const lines = await rows<ProductSales & { day: number; kind: ProductKind }>(sql`
    SELECT s.day, p.id, p.name, p.kind, s.sold, s."takenMinor" FROM (
      SELECT width_bucket("settledAt", ${days.map((day) => day.start)}::timestamptz[]) - 1 AS day, "productId",
             sum(people)::int AS sold, sum("totalMinor")::float8 AS "takenMinor"
      FROM "CounterOrder"
      WHERE "venueId" = ${venue.id} AND status = 'paid' AND "settledAt" >= ${start} AND "settledAt" < ${end}
      GROUP BY 1, 2) s
    JOIN "Product" p ON p.id = s."productId"`);

  const byDay = days.map(() => ({ visit: 0, pack: 0 }));
  for (const { day, kind, sold } of lines) {
    if (byDay[day]) byDay[day][kind] += sold;
  }
  const byProduct = [...new Map(lines.map(({ id, name }) => [id, name]))].map(([id, name]) => {
    const own = lines.filter((line) => line.id === id);
    return { id, name, sold: totalOf(own, "sold"), takenMinor: totalOf(own, "takenMinor") };
  });
  return { byDay, byProduct: byProduct.sort((a, b) => b.takenMinor - a.takenMinor) };
}

/** What was rung up at our own till, less voids. Orders from another till carry no prices. */
export async function sumTillOrders({ venue }: Actor, { start, end }: Period): Promise<number> {
  const [sum] = await rows<{ minor: number | null }>(sql`
    SELECT sum(i."priceMinor"::bigint * (i.qty - i."voidedQty"))::float8 AS minor
    FROM "Ticket" t JOIN "TicketItem" i ON i."ticketId" = t.id
    WHERE t."venueId" = ${venue.id} AND t."receivedAt" >= ${start} AND t."receivedAt" < ${end}`);
  return sum?.minor ?? 0;
}
