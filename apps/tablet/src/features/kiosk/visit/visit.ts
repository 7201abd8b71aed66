import type { TabletCore } from "~/lib/device/tablet-core";
import { type Catalogue, createCatalogue } from "./catalogue";
import { type CheckingIn, createCheckingIn } from "./checking-in";
import { createStage, type Stage } from "./stage";
import { createWalkingIn, type WalkingIn } from "./walking-in";

export interface Visit extends Pick<Stage, "store" | "reset" | "setPaused">, CheckingIn, WalkingIn {
  catalogue: Catalogue;
}

/** One guest's time at the kiosk, as plain TypeScript. */
export function createVisit(tablet: TabletCore): Visit {
  const stage = createStage(tablet.activity);
  const catalogue = createCatalogue(tablet.device);
  const checkingIn = createCheckingIn(stage, tablet);
  tablet.device.store.subscribe((now, before) => now.config?.role !== before.config?.role && stage.reset());
  return { ...stage, ...checkingIn, ...createWalkingIn({ stage, catalogue, ...checkingIn }, tablet), catalogue };
}
