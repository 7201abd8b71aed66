import type { KeyValueStore } from "./device/pairing-storage";

/** Over-the-air updates, and restarting the app. */
export interface Updater {
  /** False in a build that has no signing certificate. */
  takesUpdates: boolean;
  /** Null for the code that the app was built with. */
  running: { id: string; publishedAt: string } | null;
  /** Downloads whatever is newer, and says whether something now waits. Rejects if it can't. */
  download: () => Promise<boolean>;
  /** Starts the app again, on the newest code that has been downloaded. */
  restart: () => Promise<void>;
}

/** What is bound to the hardware or the build. An entry point hands it to the root component. */
export interface Platform {
  serverUrl: string;
  secrets: KeyValueStore;
  updater: Updater;
  /** Takes over the errors that React can't catch: those of timers and event handlers. Returns how to stop. */
  onUncaughtError: (listener: (error: unknown) => void) => () => void;
}
