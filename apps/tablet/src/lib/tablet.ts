import type { DeviceConfig } from "@houselights/core/device/config";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createContext, use, useState } from "react";
import { useStore } from "zustand";
import { createActivity } from "./device/activity";
import { createDevice } from "./device/device";
import type { TabletCore } from "./device/tablet-core";
import type { Platform } from "./platform";
import { playSound } from "./sounds";

export interface Tablet extends TabletCore {
  platform: Platform;
}

export function createTablet(platform: Platform): Tablet {
  const device = createDevice({ ...platform, cache: AsyncStorage });
  return {
    platform,
    device,
    activity: createActivity(),
    cache: AsyncStorage,
    newId: randomUUID,
    play(sound): void {
      // The screen says everything that a sound does, so one that can't be played is no loss.
      if (device.store.getState().config?.soundOn) playSound(sound).catch(() => undefined);
    },
  };
}

export const TabletContext = createContext<Tablet | undefined>(undefined);

export function useTablet(): Tablet {
  const tablet = use(TabletContext);
  if (!tablet) throw new Error("This component belongs inside <Root>.");
  return tablet;
}

/** Makes a feature's plain-TypeScript service on first use, and keeps it for the life of the app. */
export function oncePerTablet<Service>(create: (tablet: Tablet) => Service): (tablet: Tablet) => Service {
  const services = new WeakMap<Tablet, Service>();
  return (tablet) => {
    const service = services.get(tablet) ?? create(tablet);
    services.set(tablet, service);
    return service;
  };
}

/** For screens that only show while paired. One that is just closing after a wipe sees its first config again. */
export function useConfig(): DeviceConfig {
  const current = useStore(useTablet().device.store, (state) => state.config);
  const [first] = useState(current);
  const config = current ?? first;
  if (!config) throw new Error("This screen needs a paired tablet.");
  return config;
}

/** False while the first connection is still being made, so that no warning flashes up at start. */
export function useIsOffline(): boolean {
  return useStore(useTablet().device.link.store, ({ state }) => state === "offline");
}
