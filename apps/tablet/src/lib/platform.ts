import type { KeyValueStore } from "./device/pairing-storage";

/** Over-the-air updates, and restarting the app. */
export interface Updater {
  restart: () => Promise<void>;
}

/** What is bound to the hardware or the build. An entry point hands it to the root component. */
export interface Platform {
  serverUrl: string;
  secrets: KeyValueStore;
  updater: Updater;
}
