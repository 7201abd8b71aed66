import { spendVisit } from "@houselights/core/checkins/decision";
import { planPaidAdmission } from "@houselights/core/checkins/referrals";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { randomUUID } from "node:crypto";
import { now } from "@/lib/runtime/runtime";
import { sql, type SqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { admitGuest, readHistory } from "./admit";

/** Lets a guest in on what they have just paid for. The caller holds the guest's lock. */
export async function admitOnPurchase(tx: SqlTransaction, actor: Actor, bought: Entitlement): Promise<void> {
  const attempt = { id: randomUUID(), guestId: bought.guestId, entitlementId: bought.id, deviceId: null };
  // A referral that is locked can't expire between being read and being settled.
  await tx.rows(
    sql`SELECT FROM "CheckIn" WHERE "guestId" = ${bought.guestId} AND status = 'pending_staff' FOR NO KEY UPDATE`,
  );
  const plan = planPaidAdmission((await readHistory(tx, attempt)).checkIns, now());
  if (plan.step === "admit") await admitGuest(tx, actor.venue, attempt);
  if (plan.step !== "charge") return;

  const checkIn = { ...plan.checkIn, entitlementId: bought.id };
  await tx.rows(sql`UPDATE "Entitlement" SET "visitsLeft" = ${spendVisit(bought).visitsLeft} WHERE id = ${bought.id}`);
  await tx.rows(sql`
    UPDATE "CheckIn"
    SET status = ${checkIn.status}, "entitlementId" = ${bought.id}, "spentVisit" = true,
        "decidedAt" = ${checkIn.decidedAt}, "decidedBy" = coalesce("decidedBy", ${actor.name})
    WHERE id = ${checkIn.id}`);
  tx.record({ type: "checkin.decided", venueId: actor.venue.id, checkIn });
}
