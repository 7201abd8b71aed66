import { nameKey } from "@houselights/core/guests/names";
import type { Newcomer } from "@houselights/core/guests/registration-schemas";
import { randomUUID } from "node:crypto";
import { now } from "@/lib/runtime/runtime";
import { sql, type SqlTransaction } from "@/lib/runtime/sql";
import type { ActingVenue } from "@/lib/venues/actor";
import { nameColumns, newMemberNumber, newQrCode } from "./guest-rows";
import { detailColumns } from "./guests";

/**
 * The same name with the same email or phone is the same person, and none of their details change.
 * Anyone else is a new guest, since families share contacts. For several people, go in order of `nameKey`.
 */
export async function findOrAddGuest(
  tx: SqlTransaction,
  venue: ActingVenue,
  person: Newcomer,
): Promise<{ id: string; isNew: boolean }> {
  const { email, phone, dateOfBirth } = detailColumns(venue, person);
  const key = nameKey(person.name);
  // There is no row to lock yet, and two kiosks mustn't both decide that one person is new.
  await tx.rows(sql`SELECT pg_advisory_xact_lock(hashtextextended(${venue.id + key}, 0))`);

  const sharers = await tx.rows<{ id: string; name: string }>(sql`
    SELECT id, name FROM "Guest"
    WHERE "venueId" = ${venue.id} AND "erasedAt" IS NULL AND (email = ${email} OR phone = ${phone})
    ORDER BY "createdAt"`);
  const known = sharers.find((sharer) => nameKey(sharer.name) === key);
  if (known) return { id: known.id, isNew: false };

  const { name, searchName } = nameColumns(person.name);
  const [added] = await tx.rows<{ id: string }>(sql`
    INSERT INTO "Guest" (id, "venueId", name, "searchName", email, phone, "dateOfBirth", "memberNumber", "qrCode", "createdAt")
    VALUES (${randomUUID()}, ${venue.id}, ${name}, ${searchName}, ${email}, ${phone}, ${dateOfBirth?.toISOString()},
            ${newMemberNumber()}, ${newQrCode()}, ${now()})
    ON CONFLICT DO NOTHING RETURNING id`);
  // Nothing is added when the random member number turns out to be taken.
  return added ? { id: added.id, isNew: true } : findOrAddGuest(tx, venue, person);
}
