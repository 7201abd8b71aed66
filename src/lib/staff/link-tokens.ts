import type { OneTimeLink } from "@houselights/core/staff/links";
import { now, runtime } from "@/lib/runtime/runtime";
import { hashSecret, newSecret } from "@/lib/runtime/secrets";

interface MintedLink {
  link: OneTimeLink;
  stored: { tokenHash: string; expiresAt: Date };
}

export function mintLink(page: "join" | "reset", lifetime: number): MintedLink {
  const token = newSecret(`hl_${page}`);
  return {
    link: { url: `${runtime().appUrl}/${page}/${token}` },
    stored: { tokenHash: hashSecret(token), expiresAt: new Date(now().getTime() + lifetime) },
  };
}

/** Matches the row of a link that hasn't expired. */
export function liveLink(token: string): { tokenHash: string; expiresAt: { gt: Date } } {
  return { tokenHash: hashSecret(token), expiresAt: { gt: now() } };
}
