import { type Attempt, decideCheckIn, type GuestHistory } from "@houselights/core/checkins/decision";
import type { CheckIn, CheckInReply, CheckInRequest } from "@houselights/core/checkins/schemas";
import { notFound } from "@houselights/core/common/refusal";
import { DAY } from "@houselights/core/common/time";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { type StoredEntitlement, toEntitlement } from "@/lib/guests/entitlements";
import { lockGuest } from "@/lib/guests/lock";
import { now } from "@/lib/runtime/runtime";
import { prepared, type SqlTransaction, sqlTransaction } from "@/lib/runtime/sql";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import { type StoredCheckIn, toCheckIn } from "./check-in-rows";

interface StoredHistory {
  entitlements: StoredEntitlement[] | null;
  checkIns: (StoredCheckIn & { joinedIds: string[] })[] | null;
}

/** `answeredBy` is the referral that this attempt was given before, in place of a check-in of its own. */
export async function readHistory(
  tx: SqlTransaction,
  attempt: Attempt,
): Promise<GuestHistory & { answeredBy?: string }> {
  const { id, guestId } = attempt;
  const [stored] = await tx.rows<StoredHistory>(prepared`
    SELECT
      (SELECT json_agg(e ORDER BY e."validTo", e.id) FROM "Entitlement" e WHERE e."guestId" = ${guestId}) AS entitlements,
      (SELECT json_agg(c) FROM (
        SELECT * FROM "CheckIn" WHERE "guestId" = ${guestId} AND "createdAt" > ${new Date(now().getTime() - DAY)}
        UNION ALL
        SELECT * FROM "CheckIn" WHERE id = ${id} AND "guestId" = ${guestId}) c) AS "checkIns"`);
  const checkIns = stored?.checkIns ?? [];
  return {
    entitlements: (stored?.entitlements ?? []).map(toEntitlement),
    checkIns: checkIns.map(toCheckIn),
    answeredBy: checkIns.find(({ joinedIds }) => joinedIds.includes(id))?.id,
  };
}

async function store(tx: SqlTransaction, venueId: string, checkIn: CheckIn, used?: Entitlement): Promise<void> {
  const { id, guestId, entitlementId, deviceId, status, reason, createdAt } = checkIn;
  await tx.rows(prepared`
    WITH spent AS (
      UPDATE "Entitlement" SET "visitsLeft" = ${used?.visitsLeft}
      WHERE id = ${entitlementId} AND "visitsLeft" IS NOT NULL RETURNING id)
    INSERT INTO "CheckIn" (id, "venueId", "guestId", "entitlementId", "deviceId", status, reason, "createdAt", "spentVisit")
    VALUES (${id}, ${venueId}, ${guestId}, ${entitlementId}, ${deviceId}, ${status}, ${reason}, ${createdAt},
            EXISTS (SELECT FROM spent))`);
  tx.record({ type: "checkin.created", venueId, checkIn });
}

/** The one way in. The kiosk, the desk and a payment each call it inside their own transaction. */
export async function admitGuest(tx: SqlTransaction, venue: ActingVenue, attempt: Attempt): Promise<CheckInReply> {
  // PostgreSQL starts on the history only once it has the lock.
  const [guest, { answeredBy, ...history }] = await Promise.all([
    lockGuest(tx, venue, attempt.guestId),
    readHistory(tx, attempt),
  ]);
  if (attempt.entitlementId && !history.entitlements.some(({ id }) => id === attempt.entitlementId)) {
    throw notFound("entitlement");
  }

  const id = answeredBy ?? attempt.id;
  const decision = decideCheckIn({ ...attempt, id }, history, now());
  if (decision.outcome === "choose") return { choices: decision.choices };

  const { checkIn, entitlement } = decision;
  if (decision.outcome === "new") {
    await store(tx, venue.id, checkIn, entitlement);
  } else if (checkIn.id !== id) {
    await tx.rows(prepared`UPDATE "CheckIn" SET "joinedIds" = "joinedIds" || ${id}::uuid WHERE id = ${checkIn.id}`);
  }
  return { checkIn, entitlement, needsTerms: guest.termsVersion !== venue.termsVersion };
}

export function checkInGuest(actor: Actor, request: CheckInRequest): Promise<CheckInReply> {
  const deviceId = actor.role === "kiosk" ? actor.id : null;
  return sqlTransaction((tx) => admitGuest(tx, actor.venue, { ...request, deviceId }));
}
