import { SECOND } from "@houselights/core/common/time";
import { lockoutLeft } from "@houselights/core/screens/lockout";
import { useStore } from "zustand";
import type { TryLimit } from "./device/try-limit";
import { useNow } from "./use-now";

/** The seconds until another try is allowed, or 0. */
export function useLockedSeconds(limit: TryLimit): number {
  return Math.ceil(lockoutLeft(useStore(limit.store), useNow(SECOND / 2)) / SECOND);
}
