import type { Guest } from "../guests/schemas";

/** The kept record's details win and the duplicate fills its gaps. Consent is taken whole, from the later terms. */
export function mergedDetails(kept: Guest, duplicate: Guest): Guest {
  const consenting = (duplicate.termsVersion ?? 0) > (kept.termsVersion ?? 0) ? duplicate : kept;
  return {
    ...kept,
    email: kept.email ?? duplicate.email,
    phone: kept.phone ?? duplicate.phone,
    memberNumber: kept.memberNumber ?? duplicate.memberNumber,
    dateOfBirth: kept.dateOfBirth ?? duplicate.dateOfBirth,
    termsAcceptedAt: consenting.termsAcceptedAt,
    termsVersion: consenting.termsVersion,
    createdAt: duplicate.createdAt < kept.createdAt ? duplicate.createdAt : kept.createdAt,
  };
}
