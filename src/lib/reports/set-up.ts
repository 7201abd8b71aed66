import { rows, sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";

/** A venue with only a kitchen, or only leagues, can complete each of these too. */
export type SetUpProgress = Record<"movedIn" | "paired" | "opened", boolean>;

export async function readSetUpProgress({ venue }: Actor): Promise<SetUpProgress> {
  const ours = sql`"venueId" = ${venue.id}`;
  // An unpaired screen still counts, so replacing a tablet doesn't bring the checklist back.
  const [progress] = await rows<SetUpProgress>(sql`
    SELECT
      EXISTS (SELECT FROM "Guest" WHERE ${ours})
        OR EXISTS (SELECT FROM "Station" WHERE ${ours})
        OR EXISTS (SELECT FROM "League" WHERE ${ours}) AS "movedIn",
      EXISTS (SELECT FROM "Screen" WHERE ${ours} AND role <> 'unassigned') AS paired,
      EXISTS (SELECT FROM "CheckIn" WHERE ${ours} AND status IN ('done', 'approved'))
        OR EXISTS (SELECT FROM "KitchenOrder" WHERE ${ours})
        OR EXISTS (SELECT FROM "Screen" WHERE ${ours} AND "leagueIds" <> '{}') AS opened`);
  return progress ?? { movedIn: false, paired: false, opened: false };
}
