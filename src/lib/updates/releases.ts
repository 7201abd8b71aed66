import { notFound, Refusal } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { TABLET_PLATFORMS, type TabletPlatform } from "@houselights/core/updates/schemas";
import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { Release } from "@/generated/prisma/client";
import { db, now } from "@/lib/runtime/runtime";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import { describeFiles, hashOf, type PlatformFiles } from "./manifest";
import type { Signer } from "./signing";

export type { Release };

/** The tablet app, bundled for one server. */
export interface AppExport {
  serverUrl: string;
  appConfig: { runtimeVersion: string };
  files: Record<TabletPlatform, PlatformFiles>;
}

type Stamp = Pick<Release, "id" | "createdAt" | "runtimeVersion">;

interface Draft extends Pick<Release, "runtimeVersion" | "kind" | "note"> {
  bodyFor: (platform: TabletPlatform, stamp: Stamp) => object;
}

async function addRelease(tx: Transaction, sign: Signer, { bodyFor, ...draft }: Draft): Promise<Release> {
  const { runtimeVersion } = draft;
  const newest = await tx.db.release.findFirst({ where: { runtimeVersion }, orderBy: { createdAt: "desc" } });
  // A tablet takes only what is newer than what it runs, and this machine's clock may be behind the last one's.
  const createdAt = new Date(Math.max(now().getTime(), (newest?.createdAt.getTime() ?? 0) + 1));
  const stamp = { id: randomUUID(), createdAt, runtimeVersion };
  const parts = TABLET_PLATFORMS.map((platform) => {
    const body = JSON.stringify(bodyFor(platform, stamp));
    return { platform, body, signature: sign(body) };
  });
  return tx.db.release.create({ data: { ...draft, ...stamp, parts: { create: parts } } });
}

export function publishRelease(
  { serverUrl, appConfig, files }: AppExport,
  sign: Signer,
  note: string,
): Promise<Release> {
  const everyFile = Object.values(files).flatMap(({ bundle, assets }) => [bundle, ...assets]);
  const assets = [...new Map(everyFile.map((file) => [hashOf(file), file]))].map(([hash, { bytes, contentType }]) => ({
    hash,
    contentType,
    gzipped: new Uint8Array(gzipSync(bytes)),
  }));
  return transaction(async (tx) => {
    // Sending megabytes from an operator's machine can take longer than any request may.
    await tx.db.$executeRaw`SET LOCAL statement_timeout = 0`;
    await tx.db.releaseAsset.createMany({ data: assets, skipDuplicates: true });
    return addRelease(tx, sign, {
      runtimeVersion: appConfig.runtimeVersion,
      kind: "manifest",
      note,
      bodyFor: (platform, stamp) => ({ ...stamp, ...describeFiles(files[platform], serverUrl, appConfig) }),
    });
  });
}

/** Publishes an earlier release's files again, as the newest release. */
export function rollBackTo({ id }: ById, sign: Signer): Promise<Release> {
  return transaction(async (tx) => {
    const earlier = await tx.db.release.findUnique({ where: { id }, include: { parts: true } });
    if (!earlier) throw notFound("release");
    if (earlier.kind !== "manifest")
      throw new Refusal("conflict", "That release has no code of its own to go back to.");

    const manifests = new Map<string, object>(earlier.parts.map(({ platform, body }) => [platform, JSON.parse(body)]));
    return addRelease(tx, sign, {
      runtimeVersion: earlier.runtimeVersion,
      kind: "manifest",
      note: `Back to ${id}`,
      bodyFor: (platform, stamp) => ({ ...manifests.get(platform), ...stamp }),
    });
  });
}

/** Sends tablets back to the code that they were installed with. */
export function rollBackToBuiltIn(runtimeVersion: string, sign: Signer): Promise<Release> {
  return transaction(async (tx) => {
    if ((await tx.db.release.count({ where: { runtimeVersion } })) === 0) {
      throw new Refusal("not_found", `Nothing has been published for runtime version ${runtimeVersion}.`);
    }
    return addRelease(tx, sign, {
      runtimeVersion,
      kind: "directive",
      note: "Back to the built-in code",
      bodyFor: (_platform, { createdAt }) => ({ type: "rollBackToEmbedded", parameters: { commitTime: createdAt } }),
    });
  });
}

/** Newest first. The live one of each runtime version is the one that its tablets are offered. */
export async function listReleases(): Promise<(Release & { live: boolean })[]> {
  const releases = await db().release.findMany({ orderBy: { createdAt: "desc" } });
  return releases.map((release) => ({
    ...release,
    live: release === releases.find(({ runtimeVersion }) => runtimeVersion === release.runtimeVersion),
  }));
}
