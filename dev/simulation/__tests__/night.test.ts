import { expect, test } from "vitest";
import { MINUTE } from "@houselights/core/common/time";
import { simulateNight } from "../night";

test("a short night of faults loses nothing and doubles nothing", { timeout: 4 * MINUTE }, async () => {
  const night = await simulateNight({ seed: 1, operations: 1500, faults: 7, longFaultPercent: 0 });

  expect(night.problems).toEqual([]);
  expect(night.screens).toBe(50);
  expect(Object.values(night.faults)).toEqual(Array(7).fill(1));
  expect(Object.values(night.operations)).not.toContain(0);
  expect(night.visits.spent).toBeGreaterThan(0);
});
