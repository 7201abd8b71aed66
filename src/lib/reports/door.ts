import type { ById } from "@houselights/core/common/schemas";
import { SECOND } from "@houselights/core/common/time";
import { clockHour, hoursOf } from "@houselights/core/reports/hours";
import type { Period } from "@houselights/core/reports/range";
import { rows, sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";

/** A longer period is shared between connections, so that PostgreSQL counts it on several cores. */
const HOURS_A_STATEMENT = 24 * 100;

interface Arrivals {
  admitted: number;
  /** Sent to staff, whatever they decided. */
  referred: number;
}

export interface DoorReport {
  byDay: (Arrivals & { start: Date })[];
  /** From the hour at which the trading day turns. */
  byHour: { hour: number; admitted: number }[];
}

/** The arrivals between each edge and the next. Edges are in seconds since 1970. */
async function countBetween(venue: ById, edges: number[]): Promise<Arrivals[]> {
  if (edges.length > HOURS_A_STATEMENT) {
    const middle = Math.floor(edges.length / 2);
    const halves = [edges.slice(0, middle + 1), edges.slice(middle)];
    return (await Promise.all(halves.map((half) => countBetween(venue, half)))).flat();
  }

  const inTheHour = sql`"venueId" = ${venue.id} AND "createdAt" >= to_timestamp(h.opens) AND "createdAt" < to_timestamp(h.closes)`;
  // Counting each hour's stretch of the index is several times quicker than grouping a million rows.
  return rows<Arrivals>(sql`
    SELECT (everyone.total - unusual.refused)::int AS admitted, unusual.referred::int
    FROM unnest(${edges.slice(0, -1)}::float8[], ${edges.slice(1)}::float8[]) WITH ORDINALITY h(opens, closes, place),
      LATERAL (SELECT count(*) AS total FROM "CheckIn" WHERE ${inTheHour}) everyone,
      LATERAL (
        SELECT count(*) FILTER (WHERE status <> 'approved') AS refused, count(reason) AS referred
        FROM "CheckIn" WHERE ${inTheHour} AND status <> 'done') unusual
    ORDER BY h.place`);
}

export async function reportOnDoor({ venue }: Actor, period: Period): Promise<DoorReport> {
  const hours = hoursOf(period, venue.timeZone);
  const edges = [...hours.map(({ start }) => start), period.end.getTime()].map((time) => time / SECOND);
  const counts = await countBetween(venue, edges);

  const opening = clockHour(period.start, venue.timeZone);
  const byDay = period.days.map(({ start }) => ({ start, admitted: 0, referred: 0 }));
  const byHour = Array.from({ length: 24 }, (_, index) => ({ hour: (opening + index) % 24, admitted: 0 }));
  hours.forEach(({ day, hour }, place) => {
    const [found, onDay, atHour] = [counts[place], byDay[day], byHour.at(hour - opening)];
    if (!found || !onDay || !atHour) return;
    onDay.admitted += found.admitted;
    onDay.referred += found.referred;
    atHour.admitted += found.admitted;
  });
  return { byDay, byHour };
}
