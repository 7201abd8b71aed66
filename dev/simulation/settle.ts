import { SECOND } from "@houselights/core/common/time";
import { setTimeout as sleep } from "node:timers/promises";
import { findPairedScreens } from "@/lib/screens/screen-actor";
import { problem } from "./audit";
import type { Screen } from "./screens";

/** A screen that has missed an event promises to put itself right in this time. */
const CATCH_UP_LIMIT = 30 * SECOND;

async function auditScreens(screens: Screen[]): Promise<string[]> {
  const paired = await findPairedScreens(screens.map(({ id }) => id));
  const [unpaired, offline, stale]: [string[], string[], string[]] = [[], [], []];
  for (const { id, tablet, agreesWith } of screens) {
    const stored = paired.find((screen) => screen.id === id);
    if (!stored || tablet.device.store.getState().phase !== "paired") unpaired.push(id);
    else if (tablet.device.link.store.getState().state !== "online") offline.push(id);
    else if (agreesWith && !(await agreesWith(stored))) stale.push(id);
  }
  return [
    ...problem("screens unpaired", unpaired),
    ...problem("screens still offline", offline),
    ...problem("screens that differ from the database", stale),
  ];
}

/** Leaves the screens untouched until they all agree with the database, and gives what is wrong if they never do. */
export async function letScreensSettle(screens: Screen[]): Promise<string[]> {
  const deadline = Date.now() + CATCH_UP_LIMIT;
  while (Date.now() < deadline) {
    if ((await auditScreens(screens)).length === 0) return [];
    await sleep(SECOND / 2);
  }
  return auditScreens(screens);
}
