import { minorUnitsPerMajor } from "@houselights/core/venues/formats";
import type { CounterOrder, Guest } from "@/generated/prisma/client";
import { sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { oldestFirst } from "./batches";
import { writeCsv } from "./csv";
import { venueClock } from "./venue-clock";

type Row = CounterOrder & Pick<Guest, "name" | "memberNumber"> & { friends: string | null };

export function exportOrders({ venue }: Actor): AsyncGenerator<string> {
  const clock = venueClock(venue.timeZone);
  const minorUnits = minorUnitsPerMajor(venue);
  const batches = oldestFirst<Row>(
    "CounterOrder",
    venue.id,
    (batch) => sql`
      SELECT o.*, g.name, g."memberNumber",
        (SELECT string_agg(name, ', ' ORDER BY position) FROM "OrderFriend" WHERE "orderId" = o.id) AS friends
      FROM ${batch} o JOIN "Guest" g ON g.id = o."guestId"`,
  );
  return writeCsv(batches, {
    Time: (row) => clock(row.createdAt),
    Order: (row) => row.number,
    Guest: (row) => row.name,
    "Member number": (row) => row.memberNumber,
    Product: (row) => row.productName,
    People: (row) => row.people,
    Friends: (row) => row.friends,
    Total: (row) => row.totalMinor / minorUnits,
    Currency: () => venue.currency,
    Status: (row) => row.status,
    "Paid or cancelled at": (row) => clock(row.settledAt),
  });
}
