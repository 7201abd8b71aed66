import type { Activity } from "./activity";
import type { Device } from "./device";
import type { KeyValueStore } from "./pairing-storage";

export type Sound = "success" | "trouble" | "arrival";

/** What a feature's logic is built on. None of it needs React Native, so that logic runs in Node too. */
export interface TabletCore {
  device: Device;
  activity: Activity;
  /** For what isn't secret. Whatever a feature keeps here, it removes in `device.onWipe`. */
  cache: KeyValueStore;
  newId: () => string;
  /** Does nothing when the dashboard has turned this screen's sound off. */
  play: (sound: Sound) => void;
}
