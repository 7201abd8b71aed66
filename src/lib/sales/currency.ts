import type { ById } from "@houselights/core/common/schemas";
import { prepared, type SqlTransaction } from "@/lib/runtime/sql";

/** Every sale calls this: its stored amount would be misread in any other currency. */
export async function fixCurrency(tx: SqlTransaction, venue: ById): Promise<void> {
  await tx.rows(prepared`UPDATE "Venue" SET "currencyFixed" = true WHERE id = ${venue.id} AND NOT "currencyFixed"`);
}
