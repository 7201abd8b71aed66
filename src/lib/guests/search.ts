import type { List } from "@houselights/core/common/schemas";
import { searchableName } from "@houselights/core/guests/names";
import { isPhone, phoneReadings } from "@houselights/core/guests/phone";
import type { GuestRecord, GuestSearch } from "@houselights/core/guests/schemas";
import { PAGE_SIZE, toPage } from "@/lib/runtime/paging";
import { empty, join, rows, sql, type Sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { findGuestRecords } from "./guest-records";

const escapeLike = (text: string): string => text.replace(/[\\%_]/g, "\\$&");

/** Any part of a name in any order, the start of an email, or a whole member number, code or phone number. */
export function guestsMatching(query: string, country: string): Sql {
  const words = searchableName(query).split(" ");
  const inName = words.map((word) => sql`"searchName" LIKE ${`%${escapeLike(word)}%`}`);
  return sql`(
    (${join(inName, " AND ")})
    OR email LIKE ${`${escapeLike(query.toLowerCase())}%`}
    OR upper("memberNumber") = upper(${query})
    OR "qrCode" = ${query}
    ${isPhone(query) ? sql`OR phone = ANY(${phoneReadings(query, country)})` : empty})`;
}

export async function searchGuests({ venue }: Actor, { q, cursor }: GuestSearch): Promise<List<GuestRecord>> {
  const ours = sql`"venueId" = ${venue.id}`;
  const found = await rows<{ id: string }>(sql`
    SELECT id FROM "Guest"
    WHERE ${ours} AND "erasedAt" IS NULL
      ${q ? sql`AND ${guestsMatching(q, venue.country)}` : empty}
      ${cursor ? sql`AND ("searchName", id) > (SELECT "searchName", id FROM "Guest" WHERE id = ${cursor} AND ${ours})` : empty}
    ORDER BY "searchName", id
    LIMIT ${PAGE_SIZE + 1}`);
  return toPage(await findGuestRecords({ id: { in: found.map(({ id }) => id) } }));
}
