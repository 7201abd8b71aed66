import { SECOND } from "@houselights/core/common/time";
import type { ScreenHealth } from "@houselights/core/diagnostics/health";
import type { Device } from "~/lib/device/device";

const READ_EVERY = 5 * SECOND;

/** Tells the server how the tablet is doing, whenever that changes. Returns how to stop. */
export function reportHealth({ api, link, store }: Device, read: () => Promise<ScreenHealth>): () => void {
  let delivered: string | undefined;
  let underWay: Promise<void> | undefined;

  async function sendIfChanged(): Promise<void> {
    const health = await read();
    const news = JSON.stringify([store.getState().config?.deviceId, health]);
    if (news !== delivered) delivered = (await api("post", "/health", health)).ok ? news : undefined;
  }

  function report(): void {
    if (link.store.getState().state === "online") underWay ??= sendIfChanged().finally(() => (underWay = undefined));
  }

  const timer = setInterval(report, READ_EVERY);
  const stopSyncing = link.onSync(report);
  return () => {
    clearInterval(timer);
    stopSyncing();
  };
}
