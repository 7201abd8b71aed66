import { counted } from "../common/wording";
import { formatDate, formatDateTime, type Region } from "../venues/formats";
import type { Entitlement } from "./entitlement-schemas";

export type Standing = "usable" | "suspended" | "not_yet_valid" | "no_visits" | "expired";

export const STANDING_NAMES: Record<Standing, string> = {
  usable: "Active",
  suspended: "Suspended",
  not_yet_valid: "Not valid yet",
  no_visits: "No visits left",
  expired: "Expired",
};

export const ENTITLEMENT_TYPE_NAMES: Record<Entitlement["type"], string> = {
  membership: "Membership",
  pass: "Pass",
  booking: "Booking",
};

/** Whether an entitlement lets its guest in now, or why it doesn't. */
export function standingOf(entitlement: Entitlement, now: Date): Standing {
  if (entitlement.status === "expired" || now > new Date(entitlement.validTo)) return "expired";
  if (entitlement.status === "suspended") return "suspended";
  if (now < new Date(entitlement.validFrom)) return "not_yet_valid";
  return entitlement.visitsLeft === 0 ? "no_visits" : "usable";
}

/** "9 visits left · Valid until 31 Aug 2030" */
export function describeRemainder({ type, visitsLeft, validTo }: Entitlement, region: Region): string {
  const until = `Valid until ${(type === "booking" ? formatDateTime : formatDate)(validTo, region)}`;
  return visitsLeft === null ? until : `${counted(visitsLeft, "visit")} left · ${until}`;
}
