import { REFERRAL_REASON_NAMES } from "@houselights/core/checkins/reasons";
import { CHECK_IN_STATUS_NAMES } from "@houselights/core/checkins/status-names";
import type { CheckIn, Guest } from "@/generated/prisma/client";
import { sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { oldestFirst } from "./batches";
import { writeCsv } from "./csv";
import { venueClock } from "./venue-clock";

type Row = CheckIn & Pick<Guest, "name" | "memberNumber"> & Record<"plan" | "screen", string | null>;

export function exportCheckIns({ venue }: Actor): AsyncGenerator<string> {
  const clock = venueClock(venue.timeZone);
  const batches = oldestFirst<Row>(
    "CheckIn",
    venue.id,
    (batch) => sql`
      SELECT c.*, g.name, g."memberNumber",
        (SELECT label FROM "Entitlement" WHERE id = c."entitlementId") AS plan,
        (SELECT name FROM "Screen" WHERE id = c."deviceId") AS screen
      FROM ${batch} c JOIN "Guest" g ON g.id = c."guestId"`,
  );
  return writeCsv(batches, {
    Time: (row) => clock(row.createdAt),
    Guest: (row) => row.name,
    "Member number": (row) => row.memberNumber,
    Result: (row) => (row.undoneAt ? "Undone" : CHECK_IN_STATUS_NAMES[row.status]),
    Plan: (row) => row.plan,
    "Referred because": ({ reason }) => reason && REFERRAL_REASON_NAMES[reason],
    "Decided by": (row) => row.decidedBy,
    Where: (row) => (row.deviceId ? (row.screen ?? "Kiosk") : "Front desk"),
  });
}
