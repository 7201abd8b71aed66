import type { Period } from "@houselights/core/reports/range";
import { totalOf } from "@houselights/core/reports/totals";
import { rows, sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";

/** Times are milliseconds from a ticket's arrival to its last bump. */
export interface StationTimes {
  id: string;
  name: string;
  tickets: number;
  average: number;
  /** Nine tickets in ten took no longer. */
  ninthDecile: number;
}

/** A ticket counts on the day that it arrived, once it has been bumped, unless it was cancelled. */
export function reportOnKitchen({ venue }: Actor, { start, end }: Period): Promise<StationTimes[]> {
  // Taken while grouping, the percentile would have PostgreSQL sort every ticket by station first.
  return rows<StationTimes>(sql`
    SELECT s.id, s.name, t.tickets, t.average,
      (SELECT percentile_disc(0.9) WITHIN GROUP (ORDER BY took) FROM unnest(t.times) took) AS "ninthDecile"
    FROM (
      SELECT "stationId", count(*)::int AS tickets, avg(took) AS average, array_agg(took) AS times
      FROM (
        SELECT "stationId", date_part('epoch', "bumpedAt" - "receivedAt") * 1000 AS took FROM "Ticket"
        WHERE "venueId" = ${venue.id} AND "receivedAt" >= ${start} AND "receivedAt" < ${end}
          AND status = 'bumped' AND NOT cancelled) done
      GROUP BY "stationId") t
    JOIN "Station" s ON s.id = t."stationId"
    ORDER BY s.name`);
}

/** Over every station's tickets. Undefined when there were none. */
export function averageTicketTime(stations: StationTimes[]): number | undefined {
  const tickets = totalOf(stations, "tickets");
  return tickets ? stations.reduce((sum, station) => sum + station.average * station.tickets, 0) / tickets : undefined;
}
