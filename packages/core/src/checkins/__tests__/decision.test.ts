import fc from "fast-check";
import { expect, test } from "vitest";
import { MINUTE } from "../../common/time";
import { decideCheckIn } from "../decision";

const NOW = new Date("2030-06-01T18:00:00Z");
const minutesOn = (minutes) => new Date(NOW.getTime() + minutes * MINUTE).toISOString();
const attempt = { id: "attempt", guestId: "guest", deviceId: "kiosk" };

const held = (id, change = {}) => ({
  id,
  validFrom: minutesOn(-60),
  validTo: minutesOn(60),
  visitsLeft: null,
  status: "active",
  ...change,
});
const earlier = (status, minutesAgo, change = {}) => ({
  id: "earlier",
  status,
  createdAt: minutesOn(-minutesAgo),
  decidedAt: null,
  ...change,
});
const decide = (entitlements, checkIns = [], change = {}) =>
  decideCheckIn({ ...attempt, ...change }, { entitlements, checkIns }, NOW);

// In the order in which their reasons stand.
const UNUSABLE = [
  held("suspended", { status: "suspended" }),
  held("not_yet_valid", { validFrom: minutesOn(1) }),
  held("no_visits", { visitsLeft: 0 }),
  held("expired", { validTo: minutesOn(-1) }),
];

test("one usable entitlement admits, and spends a visit only if it counts them", () => {
  expect(decide([held("pack", { visitsLeft: 1 })])).toMatchObject({
    checkIn: { status: "done" },
    entitlement: { visitsLeft: 0 },
  });
  expect(decide([held("membership")]).entitlement.visitsLeft).toBeNull();
});

test("both ends of a validity are inside it", () => {
  expect(decide([held("instant", { validFrom: minutesOn(0), validTo: minutesOn(0) })]).checkIn.status).toBe("done");
});

test("several usable ones ask for a choice, and a choice is checked again", () => {
  const entitlements = [held("a"), held("b"), ...UNUSABLE];
  expect(decide(entitlements).choices.map(({ id }) => id)).toEqual(["a", "b"]);
  expect(decide(entitlements, [], { entitlementId: "b" }).checkIn.entitlementId).toBe("b");
  expect(decide(entitlements, [], { entitlementId: "no_visits" }).checkIn.reason).toBe("no_visits");
});

test("whatever their order, unusable ones give the earliest reason and never force a choice", () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(UNUSABLE), (some) => {
      const reason = UNUSABLE.find((each) => some.includes(each))?.id ?? "no_entitlement";
      expect(decide(some).checkIn).toMatchObject({ status: "pending_staff", reason, entitlementId: null });
      expect(decide([...some, held("good")]).checkIn.entitlementId).toBe("good");
    }),
    { seed: 1 },
  );
});

test("one past its end is expired, whatever else is true of it", () => {
  expect(decide([held("old", { status: "suspended", visitsLeft: 0, validTo: minutesOn(-1) })]).checkIn.reason).toBe(
    "expired",
  );
});

test.each([
  [earlier("done", 29.9), "duplicate"],
  [earlier("approved", 32, { decidedAt: minutesOn(-29) }), "duplicate"],
  [earlier("done", 30), null],
  [earlier("rejected", 1), null],
  [earlier("pending_staff", 5), null],
])("after %o the reason is %s", (checkIn, reason) => {
  expect(decide([held("good")], [checkIn])).toMatchObject({ outcome: "new", checkIn: { reason } });
});

test("a repeated id comes first, then a waiting referral, then the duplicate rule", () => {
  const [admitted, waiting] = [earlier("done", 3, { id: "admitted" }), earlier("pending_staff", 2)];
  expect(decide([], [waiting, admitted], { id: "admitted" })).toMatchObject({ outcome: "existing", checkIn: admitted });
  expect(decide([], [admitted, waiting])).toMatchObject({ outcome: "existing", checkIn: waiting });
  expect(decide([held("a"), held("b")], [admitted]).checkIn.reason).toBe("duplicate");
});
