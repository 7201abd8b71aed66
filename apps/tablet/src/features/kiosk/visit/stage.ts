import { MINUTE, SECOND } from "@houselights/core/common/time";
import type { RegisteredGuest } from "@houselights/core/guests/registration-schemas";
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
  /** Why the form on the screen wasn't sent. */
  problem?: string;
  /** The others who share the contact that was typed, and haven't been through yet. */
  family: PublicGuest[];
  /** A guest who has just registered for the first time, whose code stays up to be photographed. */
  newcomer?: RegisteredGuest;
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
    store.setState(({ serial }) => fresh(serial + 1), true);
  }

  function isLeaving(): boolean {
    const { step, busy, newcomer } = store.getState();
    return isFinal(step) && !busy && !newcomer;
  }

  function restartTimer(): void {
    clearTimeout(timer);
    if (!paused) timer = setTimeout(reset, isLeaving() ? RESULT_TIME : IDLE_TIME);
  }

  function update(change: Partial<VisitState>): void {
    store.setState({ ...change, problem: undefined });
    restartTimer();
  }

  activity.store.subscribe(() => isLeaving() || restartTimer());

  return {
    store,
    reset,
    show: (step) => update({ step }),
    async ask(request) {
      const { serial } = store.getState();
      update({ busy: true });
      const answer = await request;
      if (store.getState().serial !== serial) return undefined;
      update({ busy: false });
      return answer;
    },
    isPaused: () => paused,
    setPaused(value) {
      paused = value;
      restartTimer();
    },
  };
}
