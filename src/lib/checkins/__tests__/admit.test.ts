import { MINUTE } from "@houselights/core/common/time";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { pack } from "@dev/demo/cast";
import { nextEvent } from "@dev/testing/clients";
import { test } from "@dev/testing/fixtures";
import { db } from "@/lib/runtime/runtime";

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

async function atTheDoor(venue, holds) {
  const guest = await venue.addGuest({ holds });
  const kiosk = await venue.pair({ role: "kiosk", name: "Front door" });
  return {
    guest,
    kiosk,
    checkIn: async (id = randomUUID()) => (await kiosk.post("/checkins", { id, guestId: guest.id })).body.checkIn,
    decide: (id, decision) => kiosk.post(`/checkins/${id}/decision`, { decision }),
    held: async () => (await venue.api.get(`/guests/${guest.id}`)).body.entitlements,
    stored: () => db().checkIn.findMany({ where: { guestId: guest.id }, orderBy: { status: "asc" } }),
  };
}

test("twenty simultaneous check-ins of one guest spend one visit and make one referral", async ({ venue }) => {
  const { checkIn, held, stored, kiosk } = await atTheDoor(venue, [pack(10)]);
  // Connections that are still being opened would put the requests in a queue.
  await times(20, () => kiosk.get("/config"));

  await times(20, () => checkIn());

  expect(await stored()).toMatchObject([{ status: "done" }, { status: "pending_staff", reason: "duplicate" }]);
  expect(await held()).toMatchObject([{ visitsLeft: 9 }]);
});

test("an attempt that was answered with a waiting referral gets that referral again after it is decided", async ({
  venue,
}) => {
  const { checkIn, decide, stored } = await atTheDoor(venue, []);
  const referral = await checkIn();
  const secondAttempt = randomUUID();
  expect(await checkIn(secondAttempt)).toEqual(referral);

  await decide(referral.id, "approved");

  expect(await checkIn(secondAttempt)).toMatchObject({ id: referral.id, status: "approved" });
  expect(await stored()).toHaveLength(1);
});

test("a date's validity runs to the end of that date at the venue", async ({ venue, server }) => {
  const { checkIn } = await atTheDoor(venue, [pack(5, { validFrom: "2030-06-01", validTo: "2030-06-30" })]);
  const reasonAt = async (time) => (server.clock.set(time), (await checkIn()).reason);

  expect(await reasonAt("2030-05-31T23:50:00+01:00")).toBe("not_yet_valid");
  expect(await reasonAt("2030-06-01T00:00:00+01:00")).toBeNull();
  expect(await reasonAt("2030-06-30T23:29:00+01:00")).toBeNull();
  expect(await reasonAt("2030-07-01T00:00:00+01:00")).toBe("expired");
});

test("an id that was used for another guest is a conflict, and spends nothing", async ({ venue }) => {
  const first = await (await atTheDoor(venue, [pack(2)])).checkIn();
  const { kiosk, guest, held } = await atTheDoor(venue, [pack(2)]);

  expect((await kiosk.post("/checkins", { id: first.id, guestId: guest.id })).status).toBe(409);
  expect(
    (await kiosk.post("/checkins", { id: randomUUID(), guestId: guest.id, entitlementId: first.entitlementId })).status,
  ).toBe(404);
  expect(await held()).toMatchObject([{ visitsLeft: 2 }]);
});

test("an approval admits once, and spends and renews nothing", async ({ venue, server }) => {
  const { checkIn, decide, held, guest } = await atTheDoor(venue, [pack(3, { status: "suspended" })]);
  await decide((await checkIn()).id, "approved");

  expect(await held()).toEqual(guest.entitlements);
  expect((await checkIn()).reason).toBe("duplicate");
  server.clock.advance(30 * MINUTE);
  expect((await checkIn()).reason).toBe("suspended");
});

test("racing decisions have one winner, recorded with who decided", async ({ venue }) => {
  const { checkIn, decide, stored } = await atTheDoor(venue, []);
  const { id } = await checkIn();

  const answers = await times(10, (index) => decide(id, index % 2 ? "approved" : "rejected"));

  const [winner] = await stored();
  expect(winner.decidedBy).toBe("Front door");
  expect(answers.map(({ status, body }) => body.checkIn?.status ?? status).sort()).toEqual([
    ...Array(5).fill(409),
    ...Array(5).fill(winner.status),
  ]);
});

test("expiry needs nothing but the stored referral, so it holds across a restart", async ({ venue, server }) => {
  const { kiosk, guest, stored } = await atTheDoor(venue, []);
  const announced = nextEvent(await kiosk.connect(), "checkin:decided");
  const createdAt = new Date(Date.now() - 6 * MINUTE);
  await db().checkIn.create({
    data: { id: randomUUID(), venueId: venue.owner.venue.id, guestId: guest.id, status: "pending_staff", createdAt },
  });

  await server.runChores();

  expect((await announced).status).toBe("rejected");
  expect(await stored()).toMatchObject([{ decidedBy: null, decidedAt: new Date(createdAt.getTime() + 5 * MINUTE) }]);
});

test("undoing gives the visit back once, and the next check-in is no duplicate", async ({ venue }) => {
  const { checkIn, held } = await atTheDoor(venue, [pack(1)]);
  const { id } = await checkIn();

  await times(5, () => venue.api.post(`/checkins/${id}/undo`));

  expect(await held()).toMatchObject([{ visitsLeft: 1 }]);
  expect((await checkIn()).status).toBe("done");
});

test("the log pages through every check-in once, newest first", async ({ venue, server }) => {
  const { checkIn, guest } = await atTheDoor(venue, [pack(60)]);
  const made = [];
  for (let visit = 0; visit < 55; visit++) {
    server.clock.advance(31 * MINUTE);
    made.unshift(await checkIn());
  }

  const first = (await venue.api.get(`/checkins?guestId=${guest.id}`)).body;
  const second = (await venue.api.get(`/checkins?guestId=${guest.id}&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items]).toEqual(made);
  expect(second.nextCursor).toBeUndefined();
});
