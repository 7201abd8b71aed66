import { checkInReplySchema, checkInSchema } from "@houselights/core/checkins/schemas";
import { MINUTE } from "@houselights/core/common/time";
import { counterOrderSchema } from "@houselights/core/sales/order-schemas";
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { lapsedMembership, membership, pack } from "@dev/demo/cast";
import { DAY_PASS } from "@dev/demo/products";
import { nextEvent } from "@dev/testing/clients";
import { onBothServers } from "./both-servers";

const helpers = {
  real: (venue) => ({
    addGuest: venue.addGuest,
    addProduct: async (product) => (await venue.api.post("/products", product)).body,
  }),
  fake: (server) => server.door,
};

onBothServers(helpers, () => {
  let kiosk;
  beforeEach(async ({ backend }) => void (kiosk = await backend.pair("kiosk")));

  const checkIn = async (guest, more) =>
    (await kiosk.post("/checkins", { id: randomUUID(), guestId: guest.id, ...more })).body;
  const form = (change) => ({
    id: randomUUID(),
    name: "Noor Rahman",
    email: "noor@example.com",
    termsAcceptedAt: new Date(),
    ...change,
  });

  test("a lookup matches exactly, and gives away only a first name and an initial", async ({ backend }) => {
    const details = { name: "Maya Thompson", email: "maya@example.com", phone: "07700 900123", memberNumber: "00417" };
    const { id, qrCode } = await backend.addGuest(details);

    for (const lookup of [
      { email: " MAYA@Example.com" },
      { phone: "0044 7700 900123" },
      { memberNumber: "00417" },
      { qrCode },
    ]) {
      expect((await kiosk.post("/lookup", lookup)).body).toEqual({ items: [{ id, displayName: "Maya T." }] });
    }
    for (const lookup of [
      { email: "%@example.com" },
      { phone: "700900123" },
      { memberNumber: "417" },
      { qrCode: id },
    ]) {
      expect((await kiosk.post("/lookup", lookup)).body).toEqual({ items: [] });
    }
    expect((await kiosk.post("/lookup", { email: details.email, qrCode })).status).toBe(400);
  });

  test("a check-in spends one visit, and its retry gives the same record though that was the last", async ({
    backend,
  }) => {
    const guest = await backend.addGuest({ name: "Maya Thompson", holds: [pack(1)] });
    const first = checkInReplySchema.parse(await checkIn(guest));

    expect(first).toMatchObject({
      checkIn: { status: "done", deviceId: kiosk.id },
      entitlement: { visitsLeft: 0 },
      needsTerms: true,
    });
    expect(await checkIn(guest, { id: first.checkIn.id })).toEqual(first);
  });

  test("two usable entitlements come back as a choice, with nothing stored", async ({ backend }) => {
    const guest = await backend.addGuest({ name: "Sofia Marchetti", holds: [membership(), pack(3)] });
    const { choices } = await checkIn(guest);
    const entitlementId = choices.find(({ type }) => type === "pass").id;
    expect(await checkIn(guest, { entitlementId })).toMatchObject({
      checkIn: { status: "done" },
      entitlement: { visitsLeft: 2 },
    });
  });

  test("a referral is listed, decided once from any assigned screen, and announced", async ({ backend }) => {
    const { checkIn: referral } = await checkIn(
      await backend.addGuest({ name: "Ewan Fraser", holds: [lapsedMembership()] }),
    );
    const other = await backend.pair("scoreboard");
    const decide = (decision) => other.post(`/checkins/${referral.id}/decision`, { decision });
    const announced = nextEvent(await kiosk.connect(), "checkin:decided");

    expect((await other.get("/checkins?status=pending_staff")).body.items).toEqual([
      { ...referral, reason: "expired", displayName: "Ewan F." },
    ]);
    const { body } = await decide("approved");

    expect(checkInSchema.strict().parse(await announced)).toEqual({ ...body.checkIn, status: "approved" });
    expect((await decide("approved")).body).toEqual(body);
    expect((await decide("rejected")).status).toBe(409);
    expect((await kiosk.get(`/checkins/${referral.id}/decision`)).body).toEqual(body);
    expect((await other.get("/checkins?status=pending_staff")).body.items).toEqual([]);
  });

  test("after five minutes a referral is rejected, and can't be approved", async ({ backend }) => {
    const { checkIn: referral } = await checkIn(await backend.addGuest({ name: "Leo Brandt" }));
    backend.clock.advance(5 * MINUTE);

    expect((await kiosk.post(`/checkins/${referral.id}/decision`, { decision: "approved" })).status).toBe(409);
    expect((await kiosk.get(`/checkins/${referral.id}/decision`)).body.checkIn.status).toBe("rejected");
  });

  test("a new guest gets their code, and so does a retry, but the same person registering again doesn't", async ({
    backend,
  }) => {
    const first = form();
    const { body: guest } = await kiosk.post("/guests", first);

    expect(guest).toEqual({
      id: expect.not.stringMatching(first.id),
      displayName: "Noor R.",
      qrCode: expect.any(String),
      memberNumber: expect.any(String),
    });
    expect((await kiosk.post("/guests", first)).body).toEqual(guest);
    expect((await kiosk.post("/guests", form({ name: "NOOR  rahman" }))).body).toEqual({
      id: guest.id,
      displayName: "Noor R.",
    });
    expect((await (await backend.pair("kiosk")).post("/guests", first)).body).toEqual({
      id: guest.id,
      displayName: "Noor R.",
    });
    expect((await kiosk.post("/guests", form({ name: "Sami Rahman" }))).body.id).not.toBe(guest.id);
  });

  test.each([
    [{ termsAcceptedAt: undefined }, "termsAcceptedAt"],
    [{ email: "" }, "email"],
    [{ email: "noor@" }, "email"],
    [{ phone: "12345" }, "phone"],
    [{ name: " " }, "name"],
  ])("registering with %o is refused, naming %s", async (change, field) => {
    expect(await kiosk.post("/guests", form(change))).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(field) } },
    });
  });

  test("the server prices an order, once, for at most three friends", async ({ backend }) => {
    const product = await backend.addProduct(DAY_PASS);
    const guest = await backend.addGuest({ name: "Leo Brandt" });
    const friend = { name: "Ivy Larsen", contact: "ivy@example.com" };
    const request = { id: randomUUID(), guestId: guest.id, productId: product.id, friends: [friend], totalMinor: 1 };

    expect((await kiosk.get("/products")).body.items).toEqual([{ ...DAY_PASS, id: product.id, currency: "GBP" }]);
    const order = counterOrderSchema.strict().parse((await kiosk.post("/orders", request)).body);
    expect(order).toMatchObject({ number: 1, status: "unpaid", totalMinor: 2500, friends: [friend] });
    expect((await kiosk.post("/orders", request)).body).toEqual(order);
    expect((await kiosk.post("/orders", { ...request, id: randomUUID(), friends: Array(4).fill(friend) })).status).toBe(
      400,
    );
  });

  test("a screen in another role can't act as a kiosk", async ({ backend }) => {
    await backend.assign(kiosk.id, "scoreboard");
    expect((await kiosk.post("/lookup", { email: "maya@example.com" })).status).toBe(403);
  });
});
