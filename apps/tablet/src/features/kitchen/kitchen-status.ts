import type { StoreApi } from "zustand/vanilla";
import type { Tablet } from "~/lib/tablet";
import { kitchenOf } from "./use-kitchen";

/** What the rest of the app needs to know of the kitchen, in any role. */
export function kitchenStatusOf(tablet: Tablet): StoreApi<{ openTickets: number; queuedTaps: number }> {
  return kitchenOf(tablet).store;
}

/** One try at sending the queue. */
export function flushTaps(tablet: Tablet): Promise<void> {
  return kitchenOf(tablet).flush();
}
