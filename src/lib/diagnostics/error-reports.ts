import { DAY } from "@houselights/core/common/time";
import type { ErrorReport } from "@houselights/core/diagnostics/error-report";
import { hash } from "node:crypto";
import type { ErrorTally } from "@/generated/prisma/client";
import { allowance } from "@/lib/runtime/limits";
import { db, now } from "@/lib/runtime/runtime";

export const REPORT_LIFETIME_DAYS = 30;
/** Anyone can send a report, so the table is bounded as well as each sender. */
const MAX_KINDS_A_DAY = 500;

const utcDay = (daysAgo: number): Date => new Date((Math.floor(now().getTime() / DAY) - daysAgo) * DAY);

/** The address only counts towards its limit. It isn't kept with the report. */
export async function takeErrorReport(address: string, report: ErrorReport): Promise<Record<string, never>> {
  await allowance("errorReports", address).spend();

  const key = { day: utcDay(0), fingerprint: hash("sha1", JSON.stringify(report)) };
  const oneMore = { count: { increment: 1 } };
  if ((await db().errorTally.count({ where: { day: key.day } })) < MAX_KINDS_A_DAY) {
    await db().errorTally.upsert({ where: { day_fingerprint: key }, create: { ...key, ...report }, update: oneMore });
  } else {
    await db().errorTally.updateMany({ where: key, data: oneMore });
  }
  return {};
}

/** Today's and those of the days before it: the newest day first, and each day's commonest first. */
export function listErrorReports(days: number): Promise<ErrorTally[]> {
  return db().errorTally.findMany({
    where: { day: { gt: utcDay(days) } },
    orderBy: [{ day: "desc" }, { count: "desc" }],
  });
}

export async function expireErrorReports(): Promise<void> {
  await db().errorTally.deleteMany({ where: { day: { lte: utcDay(REPORT_LIFETIME_DAYS) } } });
}
