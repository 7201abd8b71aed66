import { describe, expect, test } from "vitest";
import { mayApplyUpdate } from "../idle";

const QUIET = { untouchedFor: 120_000, guestPresent: false, openTickets: 0, queuedTaps: 0, matchLive: false };

function may(
  role,
  use,
  { at = "2030-01-15T19:00:00Z", start = "03:00", end = "05:00", timeZone = "Europe/London" } = {},
) {
  const config = role && { role, nightlyWindow: { start, end }, region: { timeZone } };
  return mayApplyUpdate(config, { ...QUIET, ...use }, Date.parse(at));
}

test.each(["kiosk", "kitchen", "scoreboard", "unassigned", undefined])(
  "role %s needs two minutes untouched",
  (role) => {
    expect(may(role, { untouchedFor: 119_999 })).toBe(false);
    expect(may(role, { untouchedFor: 120_000 })).toBe(true);
  },
);

describe.each([
  ["kiosk", { guestPresent: true }],
  ["kitchen", { openTickets: 1 }],
  ["kitchen", { queuedTaps: 1 }],
  ["scoreboard", { matchLive: true }],
])("a %s with %o", (role, work) => {
  test("holds an update back by day, though not once it has another role", () => {
    expect(may(role, work)).toBe(false);
    expect(may("unassigned", work)).toBe(true);
  });

  test("needs only the two minutes in the nightly window", () => {
    const night = { at: "2030-01-15T04:00:00Z" };
    expect(may(role, work, night)).toBe(true);
    expect(may(role, { ...work, untouchedFor: 119_999 }, night)).toBe(false);
  });
});

test.each([
  [{ at: "2030-01-15T02:59:59Z" }, false],
  [{ at: "2030-01-15T03:00:00Z" }, true],
  [{ at: "2030-01-15T04:59:59Z" }, true],
  [{ at: "2030-01-15T05:00:00Z" }, false],
  [{ at: "2030-07-15T02:00:00Z" }, true],
  [{ at: "2030-07-15T04:00:00Z" }, false],
  [{ at: "2030-01-15T21:30:00Z", timeZone: "Asia/Kolkata" }, true],
  [{ at: "2030-01-15T23:30:00Z", start: "23:00", end: "01:00" }, true],
  [{ at: "2030-01-15T00:30:00Z", start: "23:00", end: "01:00" }, true],
  [{ at: "2030-01-15T01:00:00Z", start: "23:00", end: "01:00" }, false],
  [{ at: "2030-01-15T00:10:00Z", start: "00:00", end: "01:00" }, true],
])("the window is read on the venue's clocks: %o", (when, expected) => {
  expect(may("kitchen", { openTickets: 1 }, when)).toBe(expected);
});
