import type { TabletCore } from "~/lib/device/tablet-core";
import { type CheckingIn, createCheckingIn } from "./checking-in";
import { createStage, type Stage } from "./stage";

export type Visit = Pick<Stage, "store" | "reset" | "setPaused"> & CheckingIn;

/** One guest's time at the kiosk, as plain TypeScript. */
export function createVisit(parts: TabletCore): Visit {
  const stage = createStage(parts.activity);
  parts.device.store.subscribe((now, before) => now.config?.role !== before.config?.role && stage.reset());
  return { ...stage, ...createCheckingIn(stage, parts) };
}
