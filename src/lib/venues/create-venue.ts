import { Refusal } from "@houselights/core/common/refusal";
import type { VenueDetails } from "@houselights/core/venues/schemas";
import { isSignUpOpen } from "@/lib/runtime/auth";
import { db, now, runtime } from "@/lib/runtime/runtime";
import { transaction } from "@/lib/runtime/transaction";
import { type Account, moveSession } from "./staff-sessions";

const STARTER_TERMS = [
  "Please follow our staff's instructions and the safety notices around the venue.",
  "You take part in activities at your own risk, and you are responsible for any children who come with you.",
  "We keep your name, contact details, purchases and visits so that we can check you in. " +
    "Ask at the front desk to see or erase them.",
].join("\n\n");

/** With sign-up closed only owners may, or any invitation would be a way round it. */
export async function mayCreateVenue(account: Account): Promise<boolean> {
  if (isSignUpOpen(runtime().auth)) return true;
  return (await db().staffMember.count({ where: { userId: account.id, role: "owner" } })) > 0;
}

/** Makes the account the owner of a new venue, and moves its session there. The same details again are the same venue. */
export async function createVenue(account: Account, details: VenueDetails): Promise<{ id: string }> {
  if (!(await mayCreateVenue(account))) throw new Refusal("forbidden", "This server isn't taking new businesses.");

  const owner = { userId: account.id, role: "owner" } as const;
  const createdAt = now();
  const { id } = await transaction(async (tx) => {
    await tx.db.$executeRaw`SELECT FROM "User" WHERE id = ${account.id} FOR NO KEY UPDATE`;
    const repeated = await tx.db.venue.findFirst({ where: { ...details, staff: { some: owner } } });
    if (repeated) return repeated;
    return tx.db.venue.create({
      data: {
        ...details,
        createdAt,
        staff: { create: { ...owner, createdAt } },
        terms: { create: { version: 1, body: STARTER_TERMS, createdAt } },
      },
    });
  });
  await moveSession(account, id);
  return { id };
}
