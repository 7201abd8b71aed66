import { alertFor } from "@houselights/core/diagnostics/alerts";
import { now } from "@/lib/runtime/runtime";
import type { Actor } from "@/lib/venues/actor";
import { listScreens } from "./screens";

export interface ScreenAlert {
  deviceId: string;
  name: string;
  message: string;
}

export async function listScreenAlerts(actor: Actor): Promise<ScreenAlert[]> {
  const { items } = await listScreens(actor);
  return items.flatMap((screen) => {
    const message = alertFor(screen, now(), actor.venue);
    return message ? { deviceId: screen.deviceId, name: screen.name, message } : [];
  });
}
