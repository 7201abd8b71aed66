import { isAdmitted } from "@houselights/core/checkins/decision";
import type { DecidedCheckIn } from "@houselights/core/checkins/schemas";
import { Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { now } from "@/lib/runtime/runtime";
import { sql, sqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { toCheckIn } from "./check-in-rows";
import { lockCheckIn } from "./lock";

/** Gives the visit back, once. The check-in no longer makes the next one a duplicate. */
export function undoCheckIn({ venue }: Actor, { id }: ById): Promise<DecidedCheckIn> {
  return sqlTransaction(async (tx) => {
    const stored = await lockCheckIn(tx, venue, id);
    const checkIn = toCheckIn({ ...stored, status: "rejected" });
    if (stored.undoneAt) return { checkIn };
    if (!isAdmitted(stored)) throw new Refusal("conflict", "This guest wasn't let in, so there is nothing to undo.");

    await tx.rows(
      sql`UPDATE "CheckIn" SET status = 'rejected', "spentVisit" = false, "undoneAt" = ${now()} WHERE id = ${id}`,
    );
    if (stored.spentVisit) {
      await tx.rows(sql`UPDATE "Entitlement" SET "visitsLeft" = "visitsLeft" + 1 WHERE id = ${stored.entitlementId}`);
    }
    tx.record({ type: "checkin.decided", venueId: venue.id, checkIn });
    return { checkIn };
  });
}
