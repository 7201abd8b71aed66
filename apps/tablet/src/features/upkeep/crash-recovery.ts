import { MINUTE, SECOND } from "@houselights/core/common/time";
import type { ErrorReport } from "@houselights/core/diagnostics/error-report";
import { createApi } from "~/lib/device/api";
import type { KeyValueStore } from "~/lib/device/pairing-storage";
import type { Platform } from "~/lib/platform";

const STREAK_KEY = "crashes.v1";
const UNSENT_KEY = "unsentCrashReport.v1";

const FIRST_PAUSE = 5 * SECOND;
const LONGEST_PAUSE = 5 * MINUTE;
/** A crash this long after the last one starts a new streak. */
const STREAK_ENDS_AFTER = 10 * MINUTE;

export interface RecoveryParts extends Pick<Platform, "serverUrl" | "updater"> {
  cache: KeyValueStore;
}

/** It goes without the device token, which would say whose report it is. */
export async function sendUnsentReport({ serverUrl, cache }: RecoveryParts): Promise<void> {
  const report = await cache.getItem(UNSENT_KEY);
  if (!report) return;
  const anonymously = createApi(serverUrl, { current: () => undefined, reject: () => undefined });
  const reply = await anonymously("post", "/error-reports", JSON.parse(report));
  if (reply.ok || reply.failure.code !== "unavailable") await cache.removeItem(UNSENT_KEY);
}

/** Gives the number of crashes in a row before this one. */
async function recordCrash(cache: KeyValueStore, report: ErrorReport): Promise<number> {
  const last: { count: number; at: number } | null = JSON.parse((await cache.getItem(STREAK_KEY)) ?? "null");
  const earlier = last && Math.abs(Date.now() - last.at) < STREAK_ENDS_AFTER ? last.count : 0;
  await cache.setItem(STREAK_KEY, JSON.stringify({ count: earlier + 1, at: Date.now() }));
  await cache.setItem(UNSENT_KEY, JSON.stringify(report));
  return earlier;
}

/** Reports a crash and plans a restart. The pause triples with each crash in a row, so a lasting fault can't spin. */
export async function recoverFromCrash(parts: RecoveryParts, report: ErrorReport): Promise<void> {
  const { cache, updater } = parts;
  // With storage broken, there is no knowing how often this has happened.
  const earlier = await recordCrash(cache, report).catch(() => Infinity);
  void sendUnsentReport(parts).catch(() => undefined);
  // The crash stopped the usual looking, and only new code mends a fault that comes back.
  if (earlier > 0 && updater.takesUpdates) await updater.download().catch(() => undefined);
  setInterval(() => updater.restart().catch(() => undefined), Math.min(FIRST_PAUSE * 3 ** earlier, LONGEST_PAUSE));
}
