import { tradingDate } from "@houselights/core/venues/calendar";
import { now } from "@/lib/runtime/runtime";
import { prepared, type SqlTransaction } from "@/lib/runtime/sql";
import type { ActingVenue } from "@/lib/venues/actor";

/**
 * The next number for a kiosk or till order. The run starts at 1 each trading day, and passes over
 * a number that an earlier day's unpaid order still holds. It stays locked until the commit.
 */
export async function takeOrderNumber(tx: SqlTransaction, venue: ActingVenue): Promise<number> {
  const [next] = await tx.rows<{ number: number; held: boolean }>(prepared`
    INSERT INTO "OrderNumberRun" AS run ("venueId", "tradingDate", "lastNumber")
    VALUES (${venue.id}, ${tradingDate(now(), venue.timeZone)}, 1)
    ON CONFLICT ("venueId") DO UPDATE SET
      "lastNumber" = CASE WHEN excluded."tradingDate" > run."tradingDate" THEN 1 ELSE run."lastNumber" + 1 END,
      "tradingDate" = greatest(excluded."tradingDate", run."tradingDate")
    RETURNING run."lastNumber" AS number, EXISTS (
      SELECT FROM "CounterOrder" o
      WHERE o."venueId" = run."venueId" AND o.number = run."lastNumber" AND o.status = 'unpaid') AS held`);
  return next && !next.held ? next.number : takeOrderNumber(tx, venue);
}
