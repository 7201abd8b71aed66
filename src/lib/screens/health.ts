import type { ScreenHealth } from "@houselights/core/diagnostics/health";
import { db, runtime } from "@/lib/runtime/runtime";
import type { ScreenActor } from "./screen-actor";

export async function recordHealth({ id, venue }: ScreenActor, health: ScreenHealth): Promise<Record<string, never>> {
  await db().screen.updateMany({ where: { id }, data: { health } });
  runtime().publish({ type: "screen.status-changed", venueId: venue.id });
  return {};
}
