import { fieldRefusal, notFound } from "@houselights/core/common/refusal";
import { displayNameOf } from "@houselights/core/guests/names";
import type { RegisteredGuest, Registration, TermsAcceptance } from "@houselights/core/guests/registration-schemas";
import { allowance } from "@/lib/runtime/limits";
import { db, now } from "@/lib/runtime/runtime";
import { sql, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import { findOrAddGuest } from "./find-or-add";
import { guestsOf } from "./guest-rows";
import { lockGuest } from "./lock";

/** It records the version that the guest saw, even if a newer one was published while they read. */
async function stampTerms(
  tx: SqlTransaction,
  venue: ActingVenue,
  { id, termsVersion }: TermsAcceptance,
): Promise<void> {
  if (termsVersion > venue.termsVersion)
    throw fieldRefusal("termsVersion", "The venue has no such version of its terms.");
  const guest = await lockGuest(tx, venue, id);
  if (termsVersion <= (guest.termsVersion ?? 0)) return;
  await tx.rows(
    sql`UPDATE "Guest" SET "termsVersion" = ${termsVersion}, "termsAcceptedAt" = ${now()} WHERE id = ${id}`,
  );
}

export async function acceptTerms({ venue }: Actor, acceptance: TermsAcceptance): Promise<TermsAcceptance> {
  await sqlTransaction((tx) => stampTerms(tx, venue, acceptance));
  return acceptance;
}

/** Only the screen that sent a registration can read it back, since the reply can hold a guest's code. */
async function findRegistered(kiosk: Actor, id: string): Promise<RegisteredGuest | undefined> {
  const registration = await db().registration.findUnique({
    where: { screenId_id: { screenId: kiosk.id, id }, guest: guestsOf(kiosk.venue) },
    include: { guest: true },
  });
  if (!registration) return undefined;
  const { guest, madeGuest } = registration;
  const codes = madeGuest && { qrCode: guest.qrCode, memberNumber: guest.memberNumber ?? undefined };
  return { id: guest.id, displayName: displayNameOf(guest.name), ...codes };
}

export async function registerGuest(kiosk: Actor, registration: Registration): Promise<RegisteredGuest> {
  const { id, termsVersion = kiosk.venue.termsVersion } = registration;
  const repeated = await findRegistered(kiosk, id);
  if (repeated) return repeated;

  await allowance("kioskRegistrations", kiosk.id).spend();

  await sqlTransaction(async (tx) => {
    const guest = await findOrAddGuest(tx, kiosk.venue, registration);
    await stampTerms(tx, kiosk.venue, { id: guest.id, termsVersion });
    await tx.rows(sql`
      INSERT INTO "Registration" ("screenId", id, "guestId", "madeGuest", "createdAt")
      VALUES (${kiosk.id}, ${id}, ${guest.id}, ${guest.isNew}, ${now()}) ON CONFLICT DO NOTHING`);
  });
  const registered = await findRegistered(kiosk, id);
  if (!registered) throw notFound("guest");
  return registered;
}
