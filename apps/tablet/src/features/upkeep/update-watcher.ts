import { MINUTE, SECOND } from "@houselights/core/common/time";
import type { ScreenHealth } from "@houselights/core/diagnostics/health";
import type { Updater } from "~/lib/platform";

const LOOK_EVERY = 15 * MINUTE;
const FIRST_RETRY = MINUTE;
const WATCH_FOR_IDLE_EVERY = 5 * SECOND;

export interface UpdateWatcher {
  state: () => ScreenHealth["updates"];
  stop: () => void;
}

/** Downloads updates in the background, and restarts into one once `mayApply` allows it. */
export function watchForUpdates(updater: Updater, mayApply: () => boolean): UpdateWatcher {
  if (!updater.takesUpdates) return { state: () => "off", stop: () => undefined };

  let waiting = false;
  let looking = false;
  let stopped = false;
  let failures = 0;
  let nextLook: ReturnType<typeof setTimeout> | undefined;

  async function look(): Promise<void> {
    clearTimeout(nextLook);
    looking = true;
    try {
      waiting = await updater.download();
      failures = 0;
    } catch {
      failures += 1;
    }
    looking = false;
    if (stopped) return;

    nextLook = setTimeout(look, failures === 0 ? LOOK_EVERY : Math.min(FIRST_RETRY * 2 ** (failures - 1), LOOK_EVERY));
    if (!waiting || !mayApply()) return;
    // If the restart fails, the next look finds the update again.
    waiting = false;
    await updater.restart().catch(() => undefined);
  }

  // An update can wait all evening, and be withdrawn meanwhile, so there is one more look before it is applied.
  const watching = setInterval(() => waiting && !looking && mayApply() && look(), WATCH_FOR_IDLE_EVERY);
  void look();

  return {
    // One failure is usually just the Wi-Fi.
    state: () => (waiting ? "waiting" : failures > 1 ? "failing" : "current"),
    stop(): void {
      stopped = true;
      clearTimeout(nextLook);
      clearInterval(watching);
    },
  };
}
