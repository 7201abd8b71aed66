import { MINUTE, SECOND } from "@houselights/core/common/time";
import type { PublicGuest } from "@houselights/core/guests/schemas";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Activity } from "~/lib/device/activity";
import { isFinal, type Step } from "./steps";

const RESULT_TIME = 8 * SECOND;
const IDLE_TIME = MINUTE;

export interface VisitState {
  /** Rises with each new guest. Forms are keyed by it, so their text goes when it does. */
  serial: number;
  step: Step;
  busy: boolean;
  /** The others who share the contact that was typed, and haven't been through yet. */
  family: PublicGuest[];
}

/** What is on the kiosk and for how long. It sees to it that nothing of one guest reaches the next. */
export interface Stage {
  store: StoreApi<VisitState>;
  show: (step: Step) => void;
  /** Busy until the request answers. Gives undefined if the guest who asked has gone by then. */
  ask: <Answer>(request: Promise<Answer>) => Promise<Answer | undefined>;
  /** Forgets the guest and returns Home. */
  reset: () => void;
  /** Holds the timers, while staff have Settings open. They start afresh afterwards. */
  setPaused: (paused: boolean) => void;
  isPaused: () => boolean;
}

export function createStage(activity: Activity): Stage {
  const fresh = (serial: number): VisitState => ({ serial, step: { name: "home" }, busy: false, family: [] });
  const store = createStore(() => fresh(0));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let paused = false;

  function reset(): void {
    clearTimeout(timer);
    store.setState(({ serial }) => fresh(serial + 1));
  }

  function restartTimer(): void {
    clearTimeout(timer);
    const { step, busy } = store.getState();
    if (!paused) timer = setTimeout(reset, isFinal(step) && !busy ? RESULT_TIME : IDLE_TIME);
  }

  function update(change: Partial<VisitState>): void {
    store.setState(change);
    restartTimer();
  }

  activity.store.subscribe(() => isFinal(store.getState().step) || restartTimer());

  return {
    store,
    reset,
    show: (step) => update({ step }),
    async ask<Answer>(request: Promise<Answer>): Promise<Answer | undefined> {
      const { serial } = store.getState();
      update({ busy: true });
      const answer = await request;
      if (store.getState().serial !== serial) return undefined;
      update({ busy: false });
      return answer;
    },
    isPaused: () => paused,
    setPaused(value): void {
      paused = value;
      restartTimer();
    },
  };
}
