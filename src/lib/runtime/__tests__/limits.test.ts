import { expect, vi } from "vitest";
import { test } from "@dev/testing/fixtures";
import { allowance } from "../limits";

test("of 500 guesses sent together, at most four more than the limit are even tried", async ({ venue }) => {
  const attempt = vi.fn(async () => "wrong");
  const guess = () => allowance("emptyLookups", venue.owner.id).guess(attempt, () => true);
  const outcomes = await Promise.allSettled(Array.from({ length: 500 }, guess));

  expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(30);
  expect(attempt.mock.calls.length).toBeLessThanOrEqual(34);
});
