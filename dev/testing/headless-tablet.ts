import { randomUUID } from "node:crypto";
import type { StoreApi } from "zustand/vanilla";
import { createActivity } from "~/lib/device/activity";
import { createDevice, type DeviceParts } from "~/lib/device/device";
import type { KeyValueStore } from "~/lib/device/pairing-storage";
import type { Sound, TabletCore } from "~/lib/device/tablet-core";

export interface MemoryStore extends KeyValueStore {
  items: Map<string, string>;
}

export function memoryStore(): MemoryStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export interface HeadlessTablet extends TabletCore {
  secrets: KeyValueStore;
  played: Sound[];
}

/** The tablet's own logic in Node, with no screen. To restart one, pass its `secrets` and `cache` to the next. */
export function createHeadlessTablet(parts: Pick<DeviceParts, "serverUrl"> & Partial<DeviceParts>): HeadlessTablet {
  const { secrets = memoryStore(), cache = memoryStore() } = parts;
  const played: Sound[] = [];
  return {
    device: createDevice({ ...parts, secrets, cache }),
    activity: createActivity(),
    secrets,
    cache,
    newId: randomUUID,
    played,
    play: (sound) => void played.push(sound),
  };
}

/** Resolves as soon as a store's state passes the test. */
export function until<State>(store: StoreApi<State>, test: (state: State) => unknown): Promise<void> {
  return new Promise((resolve) => {
    if (test(store.getState())) return resolve();
    const stop = store.subscribe((state) => {
      if (!test(state)) return;
      stop();
      resolve();
    });
  });
}
