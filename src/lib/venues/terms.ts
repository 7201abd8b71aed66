import type { NewTerms } from "@houselights/core/venues/schemas";
import { db, now } from "@/lib/runtime/runtime";
import { transaction } from "@/lib/runtime/transaction";
import type { Actor } from "./actor";
import { reconfigureScreens } from "./settings";

export interface TermsVersion {
  version: number;
  body: string;
  createdAt: Date;
}

/** Newest first. */
export function listTerms({ venue }: Actor): Promise<TermsVersion[]> {
  return db().terms.findMany({ where: { venueId: venue.id }, orderBy: { version: "desc" } });
}

/** A published version is never edited, since guests have accepted it. The same words again make no new one. */
export function publishTerms({ venue }: Actor, { body }: NewTerms): Promise<void> {
  const venueId = venue.id;
  return transaction(async (tx) => {
    const current = await tx.db.terms.findFirstOrThrow({ where: { venueId }, orderBy: { version: "desc" } });
    if (current.body === body) return;
    const version = current.version + 1;
    await tx.db.terms.create({ data: { venueId, version, body, createdAt: now() } });
    await reconfigureScreens(tx, venueId, { termsVersion: version });
  });
}
