import { afterFailure, type Lockout, lockoutLeft, NO_LOCKOUT } from "@houselights/core/screens/lockout";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "./pairing-storage";

/** "undecided" is a try that got no answer, which counts for nothing. */
export type Verdict = "right" | "wrong" | "undecided";

export interface TryLimit {
  store: StoreApi<Lockout>;
  attempt: (check: () => Promise<Verdict>) => Promise<Verdict | "locked">;
}

/** Counts wrong tries at a code or PIN, in a way that restarting the app doesn't reset. */
export function createTryLimit(cache: KeyValueStore, key: string, now: () => number): TryLimit {
  const store = createStore<Lockout>(() => NO_LOCKOUT);
  const loaded = cache.getItem(key).then((stored) => stored && store.setState(JSON.parse(stored) as Lockout));

  return {
    store,
    async attempt(check): Promise<Verdict | "locked"> {
      await loaded;
      if (lockoutLeft(store.getState(), now()) > 0) return "locked";

      const verdict = await check();
      if (verdict === "wrong") {
        const lockout = afterFailure(store.getState(), now());
        await cache.setItem(key, JSON.stringify(lockout));
        store.setState(lockout);
      } else if (verdict === "right") {
        await cache.removeItem(key);
        store.setState(NO_LOCKOUT);
      }
      return verdict;
    },
  };
}
