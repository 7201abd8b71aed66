import { SECOND } from "@houselights/core/common/time";
import type { Tap, TapReceipt } from "@houselights/core/kitchen/ticket-schemas";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Device } from "~/lib/device/device";
import { takingTurns } from "./in-turn";

const RECEIPT_TIMEOUT = 5 * SECOND;
const RETRY_DELAY = SECOND;

export type QueuedTap = Tap & { id: string };

/** Keeps taps, in order, across a restart. */
export interface TapStorage {
  load: () => Promise<QueuedTap[]>;
  add: (tap: QueuedTap) => Promise<void>;
  remove: (id: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface QueueState {
  taps: QueuedTap[];
  /** A tap is showing that wouldn't yet survive a restart. */
  isSaving: boolean;
  /** The last try at saving or sending failed, and another is coming. */
  isStalled: boolean;
}

export interface TapQueue {
  store: StoreApi<QueueState>;
  /** Settles once the taps from before a restart have been read. */
  restored: Promise<void>;
  add: (tap: QueuedTap) => void;
  /** One try at sending everything. It never rejects. */
  flush: () => Promise<void>;
}

/** A tap is stored before it is sent, and leaves only on the server's receipt, after `onReceipt` has finished. */
export function createTapQueue(
  { link, onWipe }: Device,
  storage: TapStorage,
  onReceipt: (tap: QueuedTap, receipt: TapReceipt) => Promise<void>,
): TapQueue {
  const store = createStore<QueueState>(() => ({ taps: [], isSaving: false, isStalled: false }));
  const unsaved = new Set<QueuedTap>();
  const [storageTurn, sendingTurn] = [takingTurns(), takingTurns()];
  let isLoaded = false;
  let pending: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function persist(): Promise<void> {
    return storageTurn(async () => {
      if (!isLoaded) {
        const stored = await storage.load();
        store.setState(({ taps }) => ({ taps: [...stored, ...taps] }));
        isLoaded = true;
      }
      for (const tap of unsaved) {
        await storage.add(tap);
        unsaved.delete(tap);
      }
      store.setState({ isSaving: false });
    });
  }

  function stall(): void {
    store.setState({ isStalled: true });
    clearTimeout(retry);
    if (link.store.getState().state !== "closed") retry = setTimeout(flush, RETRY_DELAY);
  }

  async function sendAll(): Promise<void> {
    await persist();
    const next = (): QueuedTap | undefined => store.getState().taps[0];
    for (let tap = next(); tap && !unsaved.has(tap) && link.socket.connected; tap = next()) {
      const { kind, ...event } = tap;
      const receipt = await link.socket.timeout(RECEIPT_TIMEOUT).emitWithAck(kind, event);
      if ("error" in receipt) return stall();

      await onReceipt(tap, receipt);
      await storageTurn(() => storage.remove(event.id));
      store.setState(({ taps }) => ({ taps: taps.filter(({ id }) => id !== event.id) }));
    }
    store.setState({ isStalled: false });
  }

  /** Callers share the try that hasn't begun yet, so taps on a silent link don't pile up a timeout each. */
  function flush(): Promise<void> {
    return (pending ??= sendingTurn(() => {
      pending = undefined;
      return sendAll().catch(stall);
    }));
  }

  link.onSync(flush);
  onWipe(() =>
    storageTurn(() => {
      unsaved.clear();
      store.setState({ taps: [], isStalled: false });
      return storage.clear();
    }),
  );

  return {
    store,
    flush,
    restored: persist().catch(stall),
    add(tap): void {
      unsaved.add(tap);
      store.setState(({ taps }) => ({ taps: [...taps, tap], isSaving: true }));
      persist().then(flush, stall);
    },
  };
}
