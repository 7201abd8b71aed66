import { may, STAFF_ROLES, type StaffRole } from "../venues/permissions";

/** Someone's role at one venue. */
export interface Post {
  venueId: string;
  role: StaffRole;
}

function supervises(role: StaffRole, other: StaffRole): boolean {
  return may(role, "staff.manage") && STAFF_ROLES.indexOf(role) < STAFF_ROLES.indexOf(other);
}

/** The roles that someone may give, take away and invite to: any for an owner, and lower ones for a manager. */
export function rolesInTheGiftOf(role: StaffRole): StaffRole[] {
  return STAFF_ROLES.filter((other) => role === "owner" || supervises(role, other));
}

/** Whoever makes a reset link could use it, so it must open nothing that they don't already run. */
export function mayResetPassword(issuer: Post[], holder: Post[]): boolean {
  const isSupervised = (held: Post): boolean =>
    issuer.some(({ venueId, role }) => venueId === held.venueId && supervises(role, held.role));
  return holder.length > 0 && holder.every(isSupervised);
}
