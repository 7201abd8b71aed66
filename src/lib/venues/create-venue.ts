import type { VenueDetails } from "@houselights/core/venues/schemas";
import { now } from "@/lib/runtime/runtime";
import { transaction } from "@/lib/runtime/transaction";
import type { Account } from "./staff-sessions";

const STARTER_TERMS = [
  "Please follow our staff's instructions and the safety notices around the venue.",
  "You take part in activities at your own risk, and you are responsible for any children who come with you.",
  "We keep your name, contact details, purchases and visits so that we can check you in. " +
    "Ask at the front desk to see or erase them.",
].join("\n\n");

/** Makes the account the owner of a new venue, and moves its session there. */
export function createVenue(account: Account, details: VenueDetails): Promise<{ id: string }> {
  return transaction(async (tx) => {
    const createdAt = now();
    const { id } = await tx.db.venue.create({
      data: {
        ...details,
        createdAt,
        staff: { create: { userId: account.id, role: "owner", createdAt } },
        terms: { create: { version: 1, body: STARTER_TERMS, createdAt } },
      },
    });
    await tx.db.session.update({ where: { id: account.sessionId }, data: { activeVenueId: id } });
    return { id };
  });
}
