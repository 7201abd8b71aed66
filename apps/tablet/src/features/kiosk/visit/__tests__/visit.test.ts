import { HOUR, SECOND } from "@houselights/core/common/time";
import { beforeEach, expect, test, vi } from "vitest";
import { createHeadlessTablet } from "@dev/testing/headless-tablet";
import { createVisit } from "../visit";

const MAYA = { id: "maya", displayName: "Maya T." };
const LOST = { ok: false, failure: { code: "unavailable" } };
const recorded = (status, id = "check-in") => ({ ok: true, value: { checkIn: { id, status }, needsTerms: true } });

let tablet, api, visit;
const stepName = () => visit.store.getState().step.name;
const sentIds = (path) => api.mock.calls.filter((call) => call[1] === path).map((call) => call[2].id);

beforeEach(() => {
  vi.useFakeTimers();
  tablet = createHeadlessTablet({ serverUrl: "http://localhost" });
  api = vi.spyOn(tablet.device, "api").mockResolvedValue(LOST);
  visit = createVisit(tablet);
  return vi.useRealTimers;
});

async function showResult(status, id) {
  api.mockResolvedValueOnce(recorded(status, id));
  await visit.checkIn(MAYA);
}

function expectHomeAfter(seconds) {
  vi.advanceTimersByTime(seconds * SECOND - 1);
  expect(stepName()).not.toBe("home");
  vi.advanceTimersByTime(1);
  expect(stepName()).toBe("home");
}

test.each([
  ["done", "success"],
  ["rejected", "trouble"],
])("a %s result sounds of %s and leaves after 8 s, touched or not", async (status, sound) => {
  await showResult(status);
  vi.advanceTimersByTime(3 * SECOND);
  tablet.activity.touch();

  expectHomeAfter(5);
  expect(tablet.played).toEqual([sound]);
});

test("waiting for staff leaves 60 s after the last touch", async () => {
  await showResult("pending_staff");
  vi.advanceTimersByTime(50 * SECOND);
  tablet.activity.touch();
  expectHomeAfter(60);
});

test("taking up an offer on a result moves to the 60 s rule", async () => {
  await showResult("done");
  visit.readTerms(visit.store.getState().step);
  expectHomeAfter(60);
});

test("open Settings holds the timer and ignores the camera", async () => {
  await showResult("done");
  visit.setPaused(true);
  vi.advanceTimersByTime(300 * SECOND);
  await visit.identify({ qrCode: "another" });
  visit.setPaused(false);

  expect(api).toHaveBeenCalledTimes(1);
  expectHomeAfter(8);
});

test("text left on Home goes after 60 s", () => {
  tablet.activity.touch();
  vi.advanceTimersByTime(60 * SECOND);
  expect(visit.store.getState().serial).toBe(1);
});

test("a late reply doesn't reach the next guest", async () => {
  let reply;
  api.mockReturnValueOnce(new Promise((resolve) => (reply = resolve)));
  const checkingIn = visit.checkIn(MAYA);
  visit.reset();
  visit.startRegistering();

  reply(recorded("done"));
  await checkingIn;

  expect([stepName(), tablet.played]).toEqual(["register", []]);
});

test("a late decision doesn't reach the next guest", async () => {
  await showResult("pending_staff", "first");
  visit.reset();
  await showResult("pending_staff", "second");

  expect(visit.hearDecision({ id: "first", status: "approved" })).toBe(false);
  expect(visit.store.getState().step.record.checkIn.status).toBe("pending_staff");
});

test("a guest who tries again after a lost reply repeats their attempt, and after an answer makes a new one", async () => {
  await visit.checkIn(MAYA);
  expect(stepName()).toBe("see_desk");
  visit.reset();
  await showResult("done");
  await showResult("pending_staff");

  const [lost, repeated, next] = sentIds("/checkins");
  expect([repeated === lost, next === lost]).toEqual([true, false]);
});

test("an attempt is still repeated if the tablet's clock jumps in between", async () => {
  await visit.checkIn(MAYA);
  vi.setSystemTime(Date.now() + HOUR);
  await showResult("done");

  const [lost, repeated] = sentIds("/checkins");
  expect(repeated).toBe(lost);
});

test("a form keeps its id while it is unchanged and the same guest's", async () => {
  for (const name of ["Noor", "Noor", "Nour"]) await visit.register({ name }, 1);
  visit.reset();
  await visit.register({ name: "Nour" }, 1);

  const ids = sentIds("/guests");
  expect(ids.map((id) => ids.indexOf(id))).toEqual([0, 0, 2, 3]);
});
