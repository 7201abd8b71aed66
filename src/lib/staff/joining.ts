import { fieldRefusal, Refusal } from "@houselights/core/common/refusal";
import type { InvitedAccount, LinkToken } from "@houselights/core/staff/schemas";
import type { StaffRole } from "@houselights/core/venues/permissions";
import { randomUUID } from "node:crypto";
import { hashPassword } from "@/lib/runtime/auth";
import { db, now, runtime } from "@/lib/runtime/runtime";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import { type Account, moveSession } from "@/lib/venues/staff-sessions";
import { liveLink } from "./link-tokens";
import { lockRoster } from "./roster";

export interface Offer {
  role: StaffRole;
  venue: { id: string; name: string };
}

const spent = (): Refusal => new Refusal("not_found", "This invitation has been used, withdrawn or has expired.");

export function findOffer({ token }: LinkToken): Promise<Offer | null> {
  return db().invitation.findUnique({
    where: { ...liveLink(token), acceptedById: null },
    select: { role: true, venue: { select: { id: true, name: true } } },
  });
}

async function invitingVenueId(token: string): Promise<string> {
  const invitation = await db().invitation.findUnique({ where: liveLink(token) });
  if (!invitation) throw spent();
  return invitation.venueId;
}

interface Joiner {
  id: string;
  email: string;
  /** Runs only once the invitation is known to be theirs. */
  createAccount?: (tx: Transaction) => Promise<void>;
}

function join(venueId: string, token: string, joiner: Joiner): Promise<void> {
  return transaction(async (tx) => {
    const roster = await lockRoster(tx, venueId);
    const invitation = await tx.db.invitation.findUnique({ where: liveLink(token), include: { acceptedBy: true } });
    if (invitation?.acceptedBy?.email === joiner.email) return;
    if (!invitation || invitation.acceptedBy) throw spent();
    // Someone who already works here keeps their role, and leaves the link for whoever it was meant for.
    if (roster.some(({ userId }) => userId === joiner.id)) return;

    await joiner.createAccount?.(tx);
    await tx.db.staffMember.create({ data: { venueId, userId: joiner.id, role: invitation.role, createdAt: now() } });
    await tx.db.invitation.update({ where: { id: invitation.id }, data: { acceptedById: joiner.id } });
  });
}

export async function acceptInvitation(account: Account, { token }: LinkToken): Promise<void> {
  const venueId = await invitingVenueId(token);
  await join(venueId, token, account);
  await moveSession(account, venueId);
}

/** The account is made in the transaction that spends the link, so closed sign-up lets in one account for each link. */
export async function joinWithNewAccount({ token, name, email, password }: InvitedAccount): Promise<void> {
  const venueId = await invitingVenueId(token);
  const id = randomUUID();
  const createdAt = now();
  const login = { id, accountId: id, providerId: "credential", password: await hashPassword(runtime().auth, password) };
  await join(venueId, token, {
    id,
    email,
    async createAccount(tx): Promise<void> {
      if (await tx.db.user.count({ where: { email } })) {
        throw fieldRefusal("email", "This email already has an account. Sign in to join.", "conflict");
      }
      await tx.db.user.create({ data: { id, name, email, createdAt, accounts: { create: { ...login, createdAt } } } });
    },
  });
}
