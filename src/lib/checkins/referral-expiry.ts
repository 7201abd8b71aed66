import { REFERRAL_LIFETIME } from "@houselights/core/checkins/decision";
import { now } from "@/lib/runtime/runtime";
import { prepared, rows } from "@/lib/runtime/sql";
import { publishingOnSuccess } from "@/lib/runtime/transaction";
import { type StoredCheckIn, toCheckIn } from "./check-in-rows";

/** Rejects the referrals that nobody decided in time. Any number of servers can run it at once. */
export function expireReferrals(): Promise<void> {
  return publishingOnSuccess(async ({ record }) => {
    const expired = await rows<StoredCheckIn & { venueId: string }>(prepared`
      UPDATE "CheckIn" SET status = 'rejected', "decidedAt" = "createdAt" + ${`${REFERRAL_LIFETIME} ms`}::interval
      WHERE id IN (
        SELECT id FROM "CheckIn"
        WHERE status = 'pending_staff' AND "createdAt" <= ${new Date(now().getTime() - REFERRAL_LIFETIME)}
        FOR NO KEY UPDATE SKIP LOCKED)
      RETURNING *`);
    for (const row of expired) record({ type: "checkin.decided", venueId: row.venueId, checkIn: toCheckIn(row) });
  });
}
