import { DAY } from "@houselights/core/common/time";
import { now } from "@/lib/runtime/runtime";
import { sql, sqlTransaction } from "@/lib/runtime/sql";

const RELEASE_LIFETIME = 90 * DAY;
/** Of each runtime version, however old they are: the live one, and some to go back to. */
const RELEASES_KEPT = 10;

/** Removes old releases, and the files that no other release uses. */
export function expireReleases(): Promise<void> {
  return sqlTransaction(async (tx) => {
    const expired = await tx.rows(sql`
      DELETE FROM "Release" r
      USING (SELECT id, rank() OVER (PARTITION BY "runtimeVersion" ORDER BY "createdAt" DESC) FROM "Release") ranked
      WHERE ranked.id = r.id AND ranked.rank > ${RELEASES_KEPT}
        AND r."createdAt" < ${new Date(now().getTime() - RELEASE_LIFETIME)}
      RETURNING r.id`);
    if (expired.length === 0) return;

    // A release that is being published may be counting on one of these files.
    await tx.rows(sql`LOCK TABLE "ReleaseAsset" IN SHARE ROW EXCLUSIVE MODE`);
    await tx.rows(sql`
      DELETE FROM "ReleaseAsset" WHERE NOT EXISTS (SELECT FROM "ReleasePart" WHERE strpos(body, hash) > 0)`);
  });
}
