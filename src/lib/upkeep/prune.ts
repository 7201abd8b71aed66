import { DAY } from "@houselights/core/common/time";
import { expireErrorReports } from "@/lib/diagnostics/error-reports";
import { db, now } from "@/lib/runtime/runtime";
import { rows, sql } from "@/lib/runtime/sql";
import { expireReleases } from "@/lib/updates/expiry";

/** Removes what was only needed for a while. */
export async function pruneExpired(): Promise<void> {
  const beforeYesterday = { lt: new Date(now().getTime() - DAY) };
  const expired = { where: { expiresAt: beforeYesterday } };
  await db().pairingCode.deleteMany(expired);
  await db().session.deleteMany(expired);
  await db().verification.deleteMany(expired);
  await db().invitation.deleteMany(expired);
  await db().resetLink.deleteMany(expired);
  await db().registration.deleteMany({ where: { createdAt: beforeYesterday } });
  await expireErrorReports();
  await rows(sql`DELETE FROM rate_limits WHERE expire < ${beforeYesterday.lt.getTime()}`);
  await expireReleases();
}
