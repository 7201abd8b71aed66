import { MINUTE, SECOND } from "@houselights/core/common/time";
import { beforeEach, expect, test, vi } from "vitest";
import { memoryStore } from "@dev/testing/headless-tablet";
import { recoverFromCrash, sendUnsentReport } from "../crash-recovery";

const api = vi.hoisted(() => vi.fn());
vi.mock("~/lib/device/api", () => ({ createApi: () => api }));

const REPORT = { name: "TypeError" };
let parts;

beforeEach(() => {
  api.mockReset().mockResolvedValue({ ok: true });
  const updater = { takesUpdates: true, download: vi.fn(async () => false), restart: vi.fn(async () => undefined) };
  parts = { cache: memoryStore(), updater };
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

/** Crashes, and gives the seconds until the restart. */
async function crash() {
  const crashedAt = Date.now();
  parts.updater.restart.mockClear();
  const timers = vi.spyOn(globalThis, "setInterval");
  await recoverFromCrash(parts, REPORT);
  await vi.advanceTimersToNextTimerAsync();
  expect(parts.updater.restart).toHaveBeenCalledOnce();
  // A real restart ends the timer.
  clearInterval(timers.mock.results[0].value);
  timers.mockRestore();
  return (Date.now() - crashedAt) / SECOND;
}

test("crashes in a row restart ever more slowly, and a good run starts the count afresh", async () => {
  const pauses = [];
  while (pauses.length < 6) pauses.push(await crash());
  expect(pauses).toEqual([5, 15, 45, 135, 300, 300]);

  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  expect(await crash()).toBe(5);
});

test("a crash that comes back looks for an update that mends it", async () => {
  await crash();
  expect(parts.updater.download).not.toHaveBeenCalled();
  parts.updater.download.mockRejectedValue(new Error("No network"));
  await crash();
  expect(parts.updater.download).toHaveBeenCalledOnce();
});

test("with storage broken it still restarts, at the slowest pace", async () => {
  parts.cache.setItem = () => Promise.reject(new Error("Disk full"));
  expect(await crash()).toBe(300);
});

test("a report made offline is sent later, once", async () => {
  api.mockResolvedValueOnce({ ok: false, failure: { code: "unavailable" } });
  await crash();
  api.mockClear();

  await sendUnsentReport(parts);
  await sendUnsentReport(parts);

  expect(api.mock.calls).toEqual([["post", "/error-reports", REPORT]]);
});
