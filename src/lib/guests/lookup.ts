import type { List } from "@houselights/core/common/schemas";
import { displayNameOf } from "@houselights/core/guests/names";
import { phoneReadings } from "@houselights/core/guests/phone";
import type { Lookup, PublicGuest } from "@houselights/core/guests/schemas";
import { allowance } from "@/lib/runtime/limits";
import { prepared, rows, sql, type Sql } from "@/lib/runtime/sql";
import type { ActingVenue, Actor } from "@/lib/venues/actor";

// More than any family, yet it stops a shared "none@example.com" from listing half the venue.
const MAX_MATCHES = 30;

/** What the typed text could mean, in the order to try. */
function readingsOf({ email, phone, memberNumber, qrCode }: Lookup, country: string): Sql[] {
  if (email) return [sql`email = ${email}`];
  if (phone) return phoneReadings(phone, country).map((reading) => sql`phone = ${reading}`);
  if (memberNumber) return [sql`upper("memberNumber") = upper(${memberNumber})`];
  return [sql`"qrCode" = ${qrCode}`];
}

async function findMatches(venue: ActingVenue, lookup: Lookup): Promise<PublicGuest[]> {
  for (const reading of readingsOf(lookup, venue.country)) {
    const guests = await rows<{ id: string; name: string }>(prepared`
      SELECT id, name FROM "Guest"
      WHERE "venueId" = ${venue.id} AND "erasedAt" IS NULL AND ${reading}
      ORDER BY name, id LIMIT ${MAX_MATCHES}`);
    if (guests.length > 0) return guests.map(({ id, name }) => ({ id, displayName: displayNameOf(name) }));
  }
  return [];
}

export async function lookUpGuests(kiosk: Actor, lookup: Lookup): Promise<List<PublicGuest>> {
  const items = await allowance("emptyLookups", kiosk.id).guess(
    () => findMatches(kiosk.venue, lookup),
    (matches) => matches.length === 0,
  );
  return { items };
}
