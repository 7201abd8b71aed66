import type { ScreenHealth } from "@houselights/core/diagnostics/health";
import type { ScreenUse } from "@houselights/core/updates/idle";
import { BatteryState, getPowerStateAsync } from "expo-battery";
import { visitOf } from "~/features/kiosk/use-visit";
import { kitchenStatusOf } from "~/features/kitchen/kitchen-status";
import { hasLiveMatch } from "~/features/scoreboard/scoreboard-status";
import { deviceInfo } from "~/lib/device-info";
import type { Tablet } from "~/lib/tablet";

export function readUse(tablet: Tablet): ScreenUse {
  const { step, busy } = visitOf(tablet).store.getState();
  const { openTickets, queuedTaps } = kitchenStatusOf(tablet).getState();
  return {
    untouchedFor: Date.now() - tablet.activity.store.getState().lastTouchAt,
    guestPresent: busy || step.name !== "home",
    openTickets,
    queuedTaps,
    matchLive: hasLiveMatch(tablet),
  };
}

/** Null on a television box, or wherever else the system has no reading. */
async function readBattery(): Promise<ScreenHealth["battery"]> {
  const power = await getPowerStateAsync().catch(() => undefined);
  if (!power || power.batteryState === BatteryState.UNKNOWN || power.batteryLevel < 0) return null;
  return { percent: Math.round(power.batteryLevel * 100), pluggedIn: power.batteryState !== BatteryState.UNPLUGGED };
}

export async function readHealth(tablet: Tablet, updates: ScreenHealth["updates"]): Promise<ScreenHealth> {
  return {
    ...deviceInfo(),
    updatePublishedAt: tablet.platform.updater.running?.publishedAt ?? null,
    updates,
    battery: await readBattery(),
    queuedTaps: kitchenStatusOf(tablet).getState().queuedTaps,
  };
}
