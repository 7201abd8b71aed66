import type { CheckIn, CheckInQuery } from "@houselights/core/checkins/schemas";
import type { List } from "@houselights/core/common/schemas";
import { pageAfter, toPage } from "@/lib/runtime/paging";
import { db } from "@/lib/runtime/runtime";
import type { Actor } from "@/lib/venues/actor";
import { toCheckIn } from "./check-in-rows";

/** Newest first. */
export async function listCheckIns({ venue }: Actor, { cursor, ...filters }: CheckInQuery): Promise<List<CheckIn>> {
  const checkIns = await db().checkIn.findMany({
    where: { ...filters, venueId: venue.id },
    orderBy: [{ createdAt: "desc" }, { id: "desc" }],
    ...pageAfter(cursor),
  });
  return toPage(checkIns.map(toCheckIn));
}
