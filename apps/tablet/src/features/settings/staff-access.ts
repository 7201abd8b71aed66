import { MINUTE } from "@houselights/core/common/time";
import { compare } from "bcryptjs";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { TabletCore } from "~/lib/device/tablet-core";
import { createTryLimit, type TryLimit } from "~/lib/device/try-limit";

const PIN_TRIES_KEY = "pinTries.v1";
const LOCKS_AFTER = MINUTE;

export const STAFF_PLACES = ["pin", "approvals", "device", "unpair"] as const;
export type StaffPlace = (typeof STAFF_PLACES)[number];

/** The way into Settings, and how long it stays open. */
export interface StaffAccess {
  /** `place` is undefined while Settings is closed. */
  store: StoreApi<{ place?: StaffPlace }>;
  limit: TryLimit;
  askForPin: () => void;
  /** Says whether the PIN opened Settings. */
  unlock: (pin: string) => Promise<boolean>;
  goTo: (place: StaffPlace) => void;
  close: () => void;
}

export function createStaffAccess({ device, activity, cache }: TabletCore): StaffAccess {
  const store: StaffAccess["store"] = createStore(() => ({}));
  const limit = createTryLimit(cache, PIN_TRIES_KEY, device.clock.now);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function moveTo(place: StaffPlace | undefined): void {
    clearTimeout(timer);
    if (place) timer = setTimeout(close, LOCKS_AFTER);
    if (place !== store.getState().place) store.setState({ place });
  }

  function close(): void {
    moveTo(undefined);
  }

  activity.store.subscribe(() => moveTo(store.getState().place));
  device.store.subscribe((now, before) => now.config?.role !== before.config?.role && close());
  device.onWipe(() => cache.removeItem(PIN_TRIES_KEY));

  return {
    store,
    limit,
    close,
    askForPin: () => moveTo("pin"),
    async unlock(pin) {
      const { config } = device.store.getState();
      const verdict = await limit.attempt(async () =>
        config && (await compare(pin, config.staffPinHash)) ? "right" : "wrong",
      );
      if (verdict !== "right" || store.getState().place !== "pin") return false;
      moveTo(config?.role === "unassigned" ? "device" : "approvals");
      return true;
    },
    goTo(place) {
      const isUnlocked = (store.getState().place ?? "pin") !== "pin";
      if (isUnlocked) moveTo(place);
    },
  };
}
