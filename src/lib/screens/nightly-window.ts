import type { NightlyWindow } from "@houselights/core/updates/schemas";
import { db } from "@/lib/runtime/runtime";
import { transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";
import { reconfigureScreens } from "@/lib/venues/settings";

export async function readNightlyWindow({ venue }: Actor): Promise<NightlyWindow> {
  const { nightlyStart, nightlyEnd } = await db().venue.findUniqueOrThrow({ where: { id: venue.id } });
  return { start: nightlyStart, end: nightlyEnd };
}

export function setNightlyWindow({ venue }: Actor, { start, end }: NightlyWindow): Promise<void> {
  return transaction((tx) => reconfigureScreens(tx, venue.id, { nightlyStart: start, nightlyEnd: end }));
}
