import { createStore, type StoreApi } from "zustand/vanilla";

export interface Activity {
  /** The time is the tablet's own, since only its distance from now matters. */
  store: StoreApi<{ lastTouchAt: number }>;
  touch: () => void;
}

export function createActivity(): Activity {
  const store = createStore(() => ({ lastTouchAt: Date.now() }));
  return { store, touch: () => store.setState({ lastTouchAt: Date.now() }) };
}
