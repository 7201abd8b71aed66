import { notFound, Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { HOUR } from "@houselights/core/common/time";
import { mayResetPassword } from "@houselights/core/staff/authority";
import { type OneTimeLink, RESET_LINK_HOURS } from "@houselights/core/staff/links";
import type { LinkToken, PasswordReset } from "@houselights/core/staff/schemas";
import { hashPassword } from "@/lib/runtime/auth";
import { db, runtime } from "@/lib/runtime/runtime";
import { transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";
import { liveLink, mintLink } from "./link-tokens";

export interface ResetHolder {
  id: string;
  email: string;
}

const spent = (): Refusal => new Refusal("not_found", "This link has been used or has expired. Ask for a new one.");

async function mayReset(issuerId: string, holderId: string): Promise<boolean> {
  const [issuer = [], holder = []] = await Promise.all(
    [issuerId, holderId].map((userId) => db().staffMember.findMany({ where: { userId } })),
  );
  return mayResetPassword(issuer, holder);
}

async function issue(userId: string, issuedById: string | null): Promise<OneTimeLink> {
  const { link, stored } = mintLink("reset", RESET_LINK_HOURS * HOUR);
  const update = { ...stored, issuedById };
  await db().resetLink.upsert({ where: { userId }, create: { ...update, userId }, update });
  return link;
}

export async function issueResetLink(actor: Actor, { id }: ById): Promise<OneTimeLink> {
  const member = await db().staffMember.findUnique({ where: { id, venueId: actor.venue.id } });
  if (!member) throw notFound("member of staff");
  if (!(await mayReset(actor.id, member.userId))) {
    throw new Refusal("forbidden", "You can do that only for someone whose role is below yours at all their venues.");
  }
  return issue(member.userId, actor.id);
}

/** For any account. Only someone who can run commands on the server gets here. */
export async function issueResetLinkAsOperator(email: string): Promise<OneTimeLink> {
  const user = await db().user.findUnique({ where: { email: email.trim().toLowerCase() } });
  if (!user) throw notFound("account");
  return issue(user.id, null);
}

/** The issuer's right is checked again, since either person's roles may have changed since the link was made. */
export async function findResetHolder({ token }: LinkToken): Promise<ResetHolder | undefined> {
  const link = await db().resetLink.findUnique({
    where: liveLink(token),
    include: { user: { select: { id: true, email: true } } },
  });
  if (!link) return undefined;
  return link.issuedById === null || (await mayReset(link.issuedById, link.userId)) ? link.user : undefined;
}

/** Also signs the account out everywhere. */
export async function resetPassword({ token, password }: PasswordReset): Promise<void> {
  const holder = await findResetHolder({ token });
  if (!holder) throw spent();
  const hash = await hashPassword(runtime().auth, password);
  await transaction(async (tx) => {
    const { count } = await tx.db.resetLink.deleteMany({ where: liveLink(token) });
    if (count === 0) throw spent();
    await tx.db.account.updateMany({
      where: { userId: holder.id, providerId: "credential" },
      data: { password: hash },
    });
    await tx.db.session.deleteMany({ where: { userId: holder.id } });
  });
}
