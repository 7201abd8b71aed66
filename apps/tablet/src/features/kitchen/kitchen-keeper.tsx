import { useKitchen } from "./use-kitchen";

/** Keeps the kitchen running in every role, so that its queue still drains, and is still wiped, after a change. */
export function KitchenKeeper(): null {
  useKitchen();
  return null;
}
