import { isWaiting, REFERRAL_LIFETIME } from "@houselights/core/checkins/decision";
import { applyRuling, withExpiry } from "@houselights/core/checkins/referrals";
import type { CheckIn, DecidedCheckIn, Referral, Ruling } from "@houselights/core/checkins/schemas";
import { notFound } from "@houselights/core/common/refusal";
import type { ById, List } from "@houselights/core/common/schemas";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { displayNameOf } from "@houselights/core/guests/names";
import { type StoredEntitlement, toEntitlement } from "@/lib/guests/entitlements";
import { db, now } from "@/lib/runtime/runtime";
import { prepared, rows, sql, sqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { type StoredCheckIn, toCheckIn } from "./check-in-rows";
import { lockCheckIn } from "./lock";

/** A referral with what staff need to decide it. */
export interface WaitingGuest {
  checkIn: CheckIn;
  name: string;
  needsTerms: boolean;
  /** The few that end last. */
  entitlements: Entitlement[];
}

type WaitingRow = StoredCheckIn & {
  name: string;
  termsVersion: number | null;
  entitlements: StoredEntitlement[] | null;
};

/** Longest wait first. */
export async function listWaitingGuests({ venue }: Actor): Promise<WaitingGuest[]> {
  const waiting = await rows<WaitingRow>(prepared`
    SELECT c.*, g.name, g."termsVersion", (
      SELECT json_agg(e) FROM (
        SELECT * FROM "Entitlement" WHERE "guestId" = g.id ORDER BY "validTo" DESC LIMIT 3) e) AS entitlements
    FROM "CheckIn" c JOIN "Guest" g ON g.id = c."guestId"
    WHERE c."venueId" = ${venue.id} AND c.status = 'pending_staff' AND g."erasedAt" IS NULL
      AND c."createdAt" > ${new Date(now().getTime() - REFERRAL_LIFETIME)}
    ORDER BY c."createdAt"`);
  return waiting.map((row) => ({
    checkIn: toCheckIn(row),
    name: row.name,
    needsTerms: row.termsVersion !== venue.termsVersion,
    entitlements: (row.entitlements ?? []).map(toEntitlement),
  }));
}

/** The same list for a screen, which learns no more of a name than the kiosk does. */
export async function listReferrals(actor: Actor): Promise<List<Referral>> {
  const waiting = await listWaitingGuests(actor);
  return { items: waiting.map(({ checkIn, name }) => ({ ...checkIn, displayName: displayNameOf(name) })) };
}

export async function readDecision({ venue }: Actor, { id }: ById): Promise<DecidedCheckIn> {
  const stored = await db().checkIn.findUnique({ where: { id, venueId: venue.id } });
  if (!stored) throw notFound("check-in");
  return { checkIn: withExpiry(toCheckIn(stored), now()) };
}

/** An approval admits once. It spends nothing and renews nothing. */
export function decideReferral(actor: Actor, { id, decision }: Ruling): Promise<DecidedCheckIn> {
  return sqlTransaction(async (tx) => {
    const referred = toCheckIn(await lockCheckIn(tx, actor.venue, id));
    const at = now();
    const checkIn = applyRuling(referred, decision, at);
    if (isWaiting(referred, at)) {
      await tx.rows(
        sql`UPDATE "CheckIn" SET status = ${decision}, "decidedAt" = ${at}, "decidedBy" = ${actor.name} WHERE id = ${id}`,
      );
      tx.record({ type: "checkin.decided", venueId: actor.venue.id, checkIn });
    }
    return { checkIn };
  });
}
