import { notFound } from "@houselights/core/common/refusal";
import type { UpdateRequest } from "@houselights/core/updates/schemas";
import { LRUCache } from "lru-cache";
import type { ReleaseAsset, ReleaseKind, ReleasePart } from "@/generated/prisma/client";
import { db } from "@/lib/runtime/runtime";

const CACHED_MEGABYTES = 32;

/** It was signed when it was published, so the server never holds the key. */
export interface Offer extends ReleasePart {
  kind: ReleaseKind;
}

/**
 * An order to go back is offered even to a tablet on its built-in code, which may have the withdrawn update waiting.
 * The tablet itself ignores an order that it has already obeyed.
 */
export async function findOffer({ platform, runtimeVersion, runningId }: UpdateRequest): Promise<Offer | undefined> {
  const newest = await db().release.findFirst({
    where: { runtimeVersion },
    orderBy: { createdAt: "desc" },
    include: { parts: { where: { platform } } },
  });
  const part = newest?.parts[0];
  return part && newest.id !== runningId ? { ...part, kind: newest.kind } : undefined;
}

// After a publish every tablet wants the same few megabytes, and check-ins need the database's connections.
const assets = new LRUCache<string, ReleaseAsset>({
  maxSize: CACHED_MEGABYTES * 2 ** 20,
  sizeCalculation: ({ gzipped }): number => gzipped.length,
  ignoreFetchAbort: true,
  async fetchMethod(hash): Promise<ReleaseAsset> {
    const asset = await db().releaseAsset.findUnique({ where: { hash } });
    if (!asset) throw notFound("file");
    return asset;
  },
});

export function readReleaseAsset(hash: string): Promise<ReleaseAsset> {
  return assets.forceFetch(hash);
}
