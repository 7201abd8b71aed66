import { MINUTE, SECOND } from "@houselights/core/common/time";
import { beforeEach, expect, test, vi } from "vitest";
import { watchForUpdates } from "../update-watcher";

const pass = vi.advanceTimersByTimeAsync;

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function watch(download, takesUpdates = true) {
  const tablet = { idle: false, takesUpdates, download: vi.fn(download), restart: vi.fn(async () => undefined) };
  return Object.assign(
    tablet,
    watchForUpdates(tablet, () => tablet.idle),
  );
}

test("it looks at start and every 15 minutes, and applies what it finds once the screen is idle", async () => {
  const tablet = watch(async () => false);
  await pass(14 * MINUTE);
  expect([tablet.state(), tablet.download.mock.calls.length]).toEqual(["current", 1]);

  tablet.download.mockResolvedValue(true);
  await pass(60 * MINUTE);
  expect(tablet.state()).toBe("waiting");
  expect(tablet.restart).not.toHaveBeenCalled();

  tablet.idle = true;
  await pass(MINUTE);
  expect(tablet.restart).toHaveBeenCalledOnce();
});

test("a failed download waits longer each time, and is then applied like any other", async () => {
  const startedAt = Date.now();
  const triedAtMinutes = [];
  const tablet = watch(async () => {
    triedAtMinutes.push((Date.now() - startedAt) / MINUTE);
    throw new Error("No network");
  });
  tablet.idle = true;

  await pass(45 * MINUTE);
  expect(triedAtMinutes).toEqual([0, 1, 3, 7, 15, 30, 45]);
  expect(tablet.state()).toBe("failing");
  expect(tablet.restart).not.toHaveBeenCalled();

  tablet.download.mockResolvedValue(true);
  await pass(15 * MINUTE);
  expect(tablet.restart).toHaveBeenCalledOnce();
});

test.each([
  ["the update was withdrawn", async () => false, 0],
  ["somebody walked up meanwhile", async (tablet) => !(tablet.idle = false), 0],
  ["the server can't be reached", () => Promise.reject(new Error("No network")), 1],
])("the last look before a restart finds that %s", async (_finding, lastLook, restarts) => {
  const tablet = watch(async () => true);
  await pass(MINUTE);

  tablet.download.mockImplementation(() => lastLook(tablet));
  tablet.idle = true;
  await pass(30 * SECOND);

  expect(tablet.download).toHaveBeenCalledTimes(2);
  expect(tablet.restart).toHaveBeenCalledTimes(restarts);
});

test("a build with no certificate never looks", async () => {
  const tablet = watch(async () => true, false);
  await pass(60 * MINUTE);
  expect(tablet.state()).toBe("off");
  expect(tablet.download).not.toHaveBeenCalled();
});
