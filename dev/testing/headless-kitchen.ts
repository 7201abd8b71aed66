import type { DeviceParts } from "~/lib/device/device";
import { createKitchen, type Kitchen } from "~/features/kitchen/logic/kitchen";
import type { QueuedTap, TapStorage } from "~/features/kitchen/logic/tap-queue";
import { createHeadlessTablet, type HeadlessTablet } from "./headless-tablet";

export function memoryTaps(): TapStorage {
  const taps = new Map<string, QueuedTap>();
  return {
    load: async () => [...taps.values()],
    add: async (tap) => void taps.set(tap.id, tap),
    remove: async (id) => void taps.delete(id),
    clear: async () => taps.clear(),
  };
}

export type HeadlessKitchen = HeadlessTablet & Kitchen & { taps: TapStorage };

/** A kitchen display's logic in Node. To restart one, pass its `secrets`, `cache` and `taps` to the next. */
export function createHeadlessKitchen({
  taps = memoryTaps(),
  ...parts
}: Pick<DeviceParts, "serverUrl"> & Partial<DeviceParts & { taps: TapStorage }>): HeadlessKitchen {
  const tablet = createHeadlessTablet(parts);
  return { ...tablet, ...createKitchen(tablet, taps), taps };
}
