import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { DAY } from "@houselights/core/common/time";
import { INVITATION_DAYS, type OneTimeLink } from "@houselights/core/staff/links";
import type { NewInvitation } from "@houselights/core/staff/schemas";
import { randomUUID } from "node:crypto";
import type { Invitation } from "@/generated/prisma/client";
import { db, now } from "@/lib/runtime/runtime";
import { transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";
import { mintLink } from "./link-tokens";
import { lockRoster, requireAuthorityOver } from "./roster";

export type OpenInvitation = Pick<Invitation, "id" | "name" | "role" | "expiresAt">;

/** A repeat replaces the link, since the first one never reached anybody. */
export function inviteStaff(actor: Actor, { id = randomUUID(), name, role }: NewInvitation): Promise<OneTimeLink> {
  return transaction(async (tx) => {
    requireAuthorityOver(role, actor, await lockRoster(tx, actor.venue.id));
    const { link, stored } = mintLink("join", INVITATION_DAYS * DAY);
    const invitation = { id, venueId: actor.venue.id, invitedById: actor.id, acceptedById: null };
    await tx.db.invitation.deleteMany({ where: invitation });
    await tx.db.invitation.create({ data: { ...invitation, ...stored, name, role } });
    return link;
  });
}

export function listInvitations({ venue }: Actor): Promise<OpenInvitation[]> {
  return db().invitation.findMany({
    where: { venueId: venue.id, acceptedById: null, expiresAt: { gt: now() } },
    select: { id: true, name: true, role: true, expiresAt: true },
    orderBy: { expiresAt: "desc" },
  });
}

export function withdrawInvitation(actor: Actor, { id }: ById): Promise<void> {
  return transaction(async (tx) => {
    const roster = await lockRoster(tx, actor.venue.id);
    const where = { id, venueId: actor.venue.id, acceptedById: null };
    const invitation = await tx.db.invitation.findUnique({ where });
    if (!invitation) throw notFound("invitation");
    requireAuthorityOver(invitation.role, actor, roster);
    await tx.db.invitation.delete({ where });
  });
}
