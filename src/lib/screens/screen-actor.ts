import type { ScreenRole } from "@houselights/core/venues/permissions";
import { hashSecret } from "@/lib/runtime/secrets";
import { prepared, rows, sql } from "@/lib/runtime/sql";
import { ACTING_VENUE, type Actor } from "@/lib/venues/actor";

export interface ScreenActor extends Actor {
  role: ScreenRole;
  stationId: string | null;
  formerStationIds: string[];
  leagueIds: string[];
  /** Rises with every change to the screen, and with every change to its venue that screens hear of. */
  configVersion: number;
}

const SCREEN_ACTORS = sql`
  SELECT s.id, s.name, s.role, s."stationId", s."formerStationIds", s."leagueIds",
         s."configVersion" + v."configVersion" AS "configVersion", ${ACTING_VENUE}
  FROM "Screen" s JOIN "Venue" v ON v.id = s."venueId"`;

export async function authenticateScreen(token: string): Promise<ScreenActor | undefined> {
  const [screen] = await rows<ScreenActor>(prepared`${SCREEN_ACTORS} WHERE s."tokenHash" = ${hashSecret(token)}`);
  return screen;
}

/** Those of the screens that are still paired, as they are now. */
export function findPairedScreens(ids: string[]): Promise<ScreenActor[]> {
  return rows<ScreenActor>(sql`${SCREEN_ACTORS} WHERE s.id = ANY(${ids}) AND s."tokenHash" IS NOT NULL`);
}
