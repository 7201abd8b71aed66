import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type { NewApiKey } from "@houselights/core/venues/schemas";
import { db, now } from "@/lib/runtime/runtime";
import { hashSecret, newSecret } from "@/lib/runtime/secrets";
import { prepared, rows } from "@/lib/runtime/sql";
import { ACTING_VENUE, type Actor } from "./actor";

export interface ApiKeySummary {
  id: string;
  name: string;
  ending: string;
  createdAt: Date;
}

export async function authenticateApiKey(key: string): Promise<Actor | undefined> {
  const [actor] = await rows<Actor>(prepared`
    SELECT k.id, k.name, 'api_key' AS role, ${ACTING_VENUE}
    FROM "ApiKey" k JOIN "Venue" v ON v.id = k."venueId"
    WHERE k."keyHash" = ${hashSecret(key)}`);
  return actor;
}

/** The key is returned this once: only its hash is kept. */
export async function createApiKey({ venue }: Actor, { name }: NewApiKey): Promise<{ id: string; key: string }> {
  const key = newSecret("hl_key");
  const { id } = await db().apiKey.create({
    data: { venueId: venue.id, name, keyHash: hashSecret(key), ending: key.slice(-4), createdAt: now() },
  });
  return { id, key };
}

export function listApiKeys({ venue }: Actor): Promise<ApiKeySummary[]> {
  return db().apiKey.findMany({
    where: { venueId: venue.id },
    select: { id: true, name: true, ending: true, createdAt: true },
    orderBy: { createdAt: "asc" },
  });
}

export async function revokeApiKey({ venue }: Actor, { id }: ById): Promise<void> {
  const { count } = await db().apiKey.deleteMany({ where: { id, venueId: venue.id } });
  if (count === 0) throw notFound("API key");
}
