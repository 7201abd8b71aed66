import { notFound, Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { mayResetPassword, rolesInTheGiftOf } from "@houselights/core/staff/authority";
import type { RoleChange } from "@houselights/core/staff/schemas";
import type { StaffRole } from "@houselights/core/venues/permissions";
import type { StaffMember } from "@/generated/prisma/client";
import { db } from "@/lib/runtime/runtime";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";
import type { Account } from "@/lib/venues/staff-sessions";
import { lockRoster, requireAuthorityOver } from "./roster";

/** A member of staff, with what the person who asked may do about them. */
export interface Colleague {
  id: string;
  name: string;
  email: string;
  role: StaffRole;
  joinedAt: Date;
  isYou: boolean;
  mayChange: boolean;
  mayReset: boolean;
}

function isLastOwner(member: StaffMember, roster: StaffMember[]): boolean {
  return member.role === "owner" && roster.filter(({ role }) => role === "owner").length === 1;
}

export async function listStaff(actor: Actor): Promise<Colleague[]> {
  const roster = await db().staffMember.findMany({
    where: { venueId: actor.venue.id },
    include: { user: { include: { posts: true } } },
    orderBy: [{ role: "asc" }, { user: { name: "asc" } }],
  });
  const own = roster.find(({ userId }) => userId === actor.id);
  const manageable = own ? rolesInTheGiftOf(own.role) : [];
  return roster.map((member) => ({
    id: member.id,
    name: member.user.name,
    email: member.user.email,
    role: member.role,
    joinedAt: member.createdAt,
    isYou: member === own,
    mayChange: manageable.includes(member.role) && !isLastOwner(member, roster),
    mayReset: mayResetPassword(own?.user.posts ?? [], member.user.posts),
  }));
}

/** Gives a member another role, or with null none. Invitations that they could no longer make are withdrawn. */
async function reappoint(
  tx: Transaction,
  roster: StaffMember[],
  member: StaffMember,
  role: StaffRole | null,
): Promise<void> {
  if (role !== "owner" && isLastOwner(member, roster)) {
    throw new Refusal("conflict", "A venue needs an owner. Make someone else an owner first.");
  }
  const { id, venueId, userId } = member;
  if (role) await tx.db.staffMember.update({ where: { id }, data: { role } });
  else await tx.db.staffMember.delete({ where: { id } });
  await tx.db.invitation.deleteMany({
    where: { venueId, invitedById: userId, role: { notIn: role ? rolesInTheGiftOf(role) : [] } },
  });
}

function reappointColleague(actor: Actor, id: string, role: StaffRole | null): Promise<void> {
  return transaction(async (tx) => {
    const roster = await lockRoster(tx, actor.venue.id);
    const member = roster.find((candidate) => candidate.id === id);
    if (!member) throw notFound("member of staff");
    requireAuthorityOver(member.role, actor, roster);
    if (role) requireAuthorityOver(role, actor, roster);
    await reappoint(tx, roster, member, role);
  });
}

export function changeRole(actor: Actor, { id, role }: RoleChange): Promise<void> {
  return reappointColleague(actor, id, role);
}

export function removeStaff(actor: Actor, { id }: ById): Promise<void> {
  return reappointColleague(actor, id, null);
}

export function leaveVenue(account: Account, venue: ById): Promise<void> {
  return transaction(async (tx) => {
    const roster = await lockRoster(tx, venue.id);
    const own = roster.find(({ userId }) => userId === account.id);
    if (!own) throw notFound("venue");
    await reappoint(tx, roster, own, null);
  });
}
