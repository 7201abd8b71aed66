import type { CheckIn, CheckInLogQuery, CheckInQuery } from "@houselights/core/checkins/schemas";
import { notFound } from "@houselights/core/common/refusal";
import type { List } from "@houselights/core/common/schemas";
import { tradingDate, tradingDay } from "@houselights/core/venues/calendar";
import { guestsMatching } from "@/lib/guests/search";
import { PAGE_SIZE, toPage } from "@/lib/runtime/paging";
import { db, now } from "@/lib/runtime/runtime";
import { join, rows, sql, type Sql } from "@/lib/runtime/sql";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import { type StoredCheckIn, toCheckIn } from "./check-in-rows";

const RECENT_ARRIVALS = 15;

/** A check-in with the names that staff read it by. */
export interface LoggedCheckIn extends StoredCheckIn {
  /** Null for a guest who has been erased. */
  guestName: string | null;
  needsTerms: boolean;
  entitlementLabel: string | null;
  screenName: string | null;
  decidedBy: string | null;
  undoneAt: Date | null;
}

function onTradingDay(date: string, venue: ActingVenue): Sql {
  const { start, end } = tradingDay(date, venue.timeZone);
  return sql`"createdAt" >= ${start} AND "createdAt" < ${end}`;
}

function readNewest(venue: ActingVenue, conditions: Sql[], limit: number): Promise<LoggedCheckIn[]> {
  return rows<LoggedCheckIn>(sql`
    SELECT c.*, e.label AS "entitlementLabel", s.name AS "screenName",
           CASE WHEN g."erasedAt" IS NULL THEN g.name END AS "guestName",
           g."termsVersion" IS DISTINCT FROM ${venue.termsVersion} AS "needsTerms"
    FROM (
      SELECT * FROM "CheckIn" WHERE ${join([sql`"venueId" = ${venue.id}`, ...conditions], " AND ")}
      ORDER BY "createdAt" DESC, id DESC LIMIT ${limit}) c
    JOIN "Guest" g ON g.id = c."guestId"
    LEFT JOIN "Entitlement" e ON e.id = c."entitlementId"
    LEFT JOIN "Screen" s ON s.id = c."deviceId"
    ORDER BY c."createdAt" DESC, c.id DESC`);
}

/** Newest first. */
export async function readCheckInLog({ venue }: Actor, query: CheckInLogQuery): Promise<List<LoggedCheckIn>> {
  const { guestId, status, date, q, cursor } = query;
  const ours = sql`"venueId" = ${venue.id}`;
  const conditions = [
    guestId && sql`"guestId" = ${guestId}`,
    status && sql`status = ${status}`,
    date && onTradingDay(date, venue),
    q && sql`"guestId" IN (SELECT id FROM "Guest" WHERE ${ours} AND ${guestsMatching(q, venue.country)})`,
    cursor && sql`("createdAt", id) < (SELECT "createdAt", id FROM "CheckIn" WHERE id = ${cursor} AND ${ours})`,
  ].filter((condition) => typeof condition === "object");
  return toPage(await readNewest(venue, conditions, PAGE_SIZE + 1));
}

export async function listCheckIns(actor: Actor, query: CheckInQuery): Promise<List<CheckIn>> {
  const { guestId: id } = query;
  if (id && !(await db().guest.count({ where: { id, venueId: actor.venue.id } }))) throw notFound("guest");
  const page = await readCheckInLog(actor, query);
  return { ...page, items: page.items.map(toCheckIn) };
}

export async function readTodaysArrivals({ venue }: Actor): Promise<{ count: number; latest: LoggedCheckIn[] }> {
  const admittedToday = sql`status IN ('done', 'approved') AND ${onTradingDay(tradingDate(now(), venue.timeZone), venue)}`;
  const [latest, [total]] = await Promise.all([
    readNewest(venue, [admittedToday], RECENT_ARRIVALS),
    rows<{ count: number }>(
      sql`SELECT count(*)::int FROM "CheckIn" WHERE "venueId" = ${venue.id} AND ${admittedToday}`,
    ),
  ]);
  return { count: total?.count ?? 0, latest };
}
