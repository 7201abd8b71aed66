import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { prepared, type SqlTransaction } from "@/lib/runtime/sql";

export interface LockedGuest {
  id: string;
  termsVersion: number | null;
}

/**
 * Holds a guest's check-ins and entitlements still until the transaction ends.
 * Whoever needs several guests locks them in id order.
 */
export async function lockGuest(tx: SqlTransaction, venue: ById, id: string): Promise<LockedGuest> {
  const [guest] = await tx.rows<LockedGuest>(prepared`
    SELECT id, "termsVersion" FROM "Guest"
    WHERE id = ${id} AND "venueId" = ${venue.id} AND "erasedAt" IS NULL
    FOR NO KEY UPDATE`);
  if (!guest) throw notFound("guest");
  return guest;
}
