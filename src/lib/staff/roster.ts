import { Refusal } from "@houselights/core/common/refusal";
import { rolesInTheGiftOf } from "@houselights/core/staff/authority";
import type { StaffRole } from "@houselights/core/venues/permissions";
import type { StaffMember } from "@/generated/prisma/client";
import type { Transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";

/** Holds a venue's staff and invitations still, so that two owners can't each leave it to the other. */
export async function lockRoster(tx: Transaction, venueId: string): Promise<StaffMember[]> {
  await tx.db.$executeRaw`SELECT FROM "Venue" WHERE id = ${venueId}::uuid FOR NO KEY UPDATE`;
  return tx.db.staffMember.findMany({ where: { venueId } });
}

/** Goes by the locked roster, since the actor's own role may have changed while they waited for it. */
export function requireAuthorityOver(role: StaffRole, actor: Actor, roster: StaffMember[]): void {
  const own = roster.find(({ userId }) => userId === actor.id);
  if (!own || !rolesInTheGiftOf(own.role).includes(role)) {
    throw new Refusal("forbidden", "You can only manage roles below your own.");
  }
}
