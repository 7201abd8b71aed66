import { STANDING_NAMES } from "../guests/entitlement-standing";

/** Why a check-in went to staff. Where several apply, the earliest here stands. */
export const REFERRAL_REASONS = [
  "duplicate",
  "suspended",
  "not_yet_valid",
  "no_visits",
  "expired",
  "no_entitlement",
] as const;

export type ReferralReason = (typeof REFERRAL_REASONS)[number];

export const REFERRAL_REASON_NAMES: Record<ReferralReason, string> = {
  ...STANDING_NAMES,
  duplicate: "Already checked in",
  no_entitlement: "No booking or pass",
};
