import type { ScreenCommand } from "@houselights/core/device/socket";
import { mayApplyUpdate } from "@houselights/core/updates/idle";
import { type ReactNode, useEffect } from "react";
import { type Tablet, useTablet } from "~/lib/tablet";
import { sendUnsentReport } from "./crash-recovery";
import { reportHealth } from "./health-reporter";
import { NamePlate } from "./name-plate";
import { readHealth, readUse } from "./readings";
import { watchForUpdates } from "./update-watcher";

function startUpkeep(tablet: Tablet): () => void {
  const { device, platform, cache } = tablet;
  const updates = watchForUpdates(platform.updater, () =>
    mayApplyUpdate(device.store.getState().config, readUse(tablet), device.clock.now()),
  );
  const stopReporting = reportHealth(device, () => readHealth(tablet, updates.state()));
  const sendReport = (): void => void sendUnsentReport({ ...platform, cache });
  const obey = (command: ScreenCommand): void => void (command === "restart" && platform.updater.restart());
  device.link.socket.on("connect", sendReport).on("command", obey);

  return () => {
    updates.stop();
    stopReporting();
    device.link.socket.off("connect", sendReport).off("command", obey);
  };
}

/** What a screen does for itself in every role: updates, health reports and the dashboard's commands. */
export function Upkeep(): ReactNode {
  const tablet = useTablet();
  useEffect(() => startUpkeep(tablet), [tablet]);
  return <NamePlate />;
}
