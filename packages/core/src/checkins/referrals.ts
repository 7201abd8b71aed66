import { Refusal } from "../common/refusal";
import { isAdmitted, isRecentAdmission, isWaiting, referralExpiresAt } from "./decision";
import type { CheckIn, Ruling } from "./schemas";

/** A referral whose time is up is rejected from that moment, whenever that gets written down. */
export function withExpiry(checkIn: CheckIn, now: Date): CheckIn {
  if (checkIn.status !== "pending_staff" || isWaiting(checkIn, now)) return checkIn;
  return { ...checkIn, status: "rejected", decidedAt: referralExpiresAt(checkIn).toISOString() };
}

/** The first decision stands. Making it again changes nothing, and its opposite is refused. */
export function applyRuling(checkIn: CheckIn, decision: Ruling["decision"], now: Date): CheckIn {
  if (isWaiting(checkIn, now)) return { ...checkIn, status: decision, decidedAt: now.toISOString() };
  const admitted = isAdmitted(checkIn);
  if (admitted === (decision === "approved")) return withExpiry(checkIn, now);
  throw new Refusal(
    "conflict",
    admitted ? "This guest has already been let in." : "This check-in was rejected or has expired.",
  );
}

export type PaidAdmission = { step: "admit" | "none" } | { step: "charge"; checkIn: CheckIn };

/** What a newly paid entitlement does for a guest who is here now. "charge" spends its visit on an existing check-in. */
export function planPaidAdmission(checkIns: CheckIn[], now: Date): PaidAdmission {
  const admissions = checkIns.filter((checkIn) => isRecentAdmission(checkIn, now));
  const unpaid =
    admissions.length > 0
      ? admissions.find(({ entitlementId }) => entitlementId === null)
      : checkIns.find((checkIn) => isWaiting(checkIn, now));
  if (unpaid) return { step: "charge", checkIn: applyRuling(unpaid, "approved", now) };
  return { step: admissions.length > 0 ? "none" : "admit" };
}
