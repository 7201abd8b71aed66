import { MINUTE } from "../common/time";
import type { Entitlement } from "../guests/entitlement-schemas";
import { standingOf } from "../guests/entitlement-standing";
import { REFERRAL_REASONS, type ReferralReason } from "./reasons";
import type { CheckIn, CheckInRequest } from "./schemas";

const DUPLICATE_WINDOW = 30 * MINUTE;
export const REFERRAL_LIFETIME = 5 * MINUTE;

export interface Attempt extends CheckInRequest {
  deviceId: string | null;
}

/** What is known of the guest, read while holding the lock on them. */
export interface GuestHistory {
  entitlements: Entitlement[];
  /** Their recent check-ins, and the one with the attempt's id if there is one. */
  checkIns: CheckIn[];
}

export type Decision =
  | { outcome: "choose"; choices: Entitlement[] }
  /** `entitlement` is as it stands afterwards. Only a "new" check-in has to be stored. */
  | { outcome: "existing" | "new"; checkIn: CheckIn; entitlement?: Entitlement };

export function referralExpiresAt(checkIn: Pick<CheckIn, "createdAt">): Date {
  return new Date(Date.parse(checkIn.createdAt) + REFERRAL_LIFETIME);
}

export function isWaiting(checkIn: CheckIn, now: Date): boolean {
  return checkIn.status === "pending_staff" && now < referralExpiresAt(checkIn);
}

export function isAdmitted({ status }: Pick<CheckIn, "status">): boolean {
  return status === "done" || status === "approved";
}

export function isRecentAdmission(checkIn: CheckIn, now: Date): boolean {
  return isAdmitted(checkIn) && now.getTime() - Date.parse(checkIn.decidedAt ?? checkIn.createdAt) < DUPLICATE_WINDOW;
}

function reasonAgainst(entitlements: Entitlement[], now: Date): ReferralReason {
  const standings: string[] = entitlements.map((entitlement) => standingOf(entitlement, now));
  return REFERRAL_REASONS.find((reason) => standings.includes(reason)) ?? "no_entitlement";
}

export function spendVisit(entitlement: Entitlement): Entitlement {
  return entitlement.visitsLeft === null ? entitlement : { ...entitlement, visitsLeft: entitlement.visitsLeft - 1 };
}

/** The whole rule for who gets in. */
export function decideCheckIn(attempt: Attempt, { entitlements, checkIns }: GuestHistory, now: Date): Decision {
  const existing = checkIns.find(({ id }) => id === attempt.id) ?? checkIns.find((past) => isWaiting(past, now));
  if (existing) {
    const entitlement = entitlements.find(({ id }) => id === existing.entitlementId);
    return { outcome: "existing", checkIn: existing, entitlement };
  }

  const { id, guestId, deviceId } = attempt;
  const started = { id, guestId, deviceId, createdAt: now.toISOString(), decidedAt: null };
  const refer = (reason: ReferralReason): Decision => ({
    outcome: "new",
    checkIn: { ...started, status: "pending_staff", reason, entitlementId: null },
  });

  if (checkIns.some((past) => isRecentAdmission(past, now))) return refer("duplicate");

  const considered = entitlements.filter((held) => !attempt.entitlementId || held.id === attempt.entitlementId);
  const usable = considered.filter((held) => standingOf(held, now) === "usable");
  const [entitlement] = usable;
  if (!entitlement) return refer(reasonAgainst(considered, now));
  if (usable.length > 1) return { outcome: "choose", choices: usable };

  return {
    outcome: "new",
    checkIn: { ...started, status: "done", reason: null, entitlementId: entitlement.id },
    entitlement: spendVisit(entitlement),
  };
}
