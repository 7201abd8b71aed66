import { randomUUID } from "node:crypto";
import { pack } from "@dev/demo/cast";
import { hire, tokenOf } from "@dev/open-venue";
import { createTestLeague } from "@dev/testing/leagues";
import { openStation } from "@dev/testing/station";
import { createTestVenue } from "@dev/testing/venue";
import { saveCategory, saveMenuItem } from "@/lib/kitchen/menu";
import { runtime } from "@/lib/runtime/runtime";
import { createPairingCode, redeemPairingCode } from "@/lib/screens/pairing";
import { recordConnected } from "@/lib/screens/presence";
import { inviteStaff } from "@/lib/staff/invitations";
import { removeStaff } from "@/lib/staff/members";
import { issueResetLink } from "@/lib/staff/reset-links";
import { createApiKey, revokeApiKey } from "@/lib/venues/api-keys";
import { setLogo } from "@/lib/venues/logo";
import { LOGO, newcomer, PRODUCT } from "./samples";

async function idOf(request) {
  const { status, body } = await request;
  if (status !== 200) throw new Error(`Furnishing failed: ${JSON.stringify(body)}`);
  return (body.checkIn ?? body.items?.[0] ?? body).id;
}

async function furnishDoor({ api, addGuest }, kiosk, name) {
  const member = await addGuest({ name, holds: [pack(10)] });
  const visitor = await addGuest({ name });
  const registration = { ...newcomer(), name };
  await idOf(kiosk.post("/guests", registration));
  const product = await idOf(api.post("/products", { ...PRODUCT, name }));
  return {
    guest: member.id,
    qrCode: member.qrCode,
    entitlement: member.entitlements[0].id,
    visitor: visitor.id,
    registration: registration.id,
    product,
    checkIn: await idOf(kiosk.post("/checkins", { id: randomUUID(), guestId: member.id })),
    referral: await idOf(kiosk.post("/checkins", { id: randomUUID(), guestId: visitor.id })),
    order: await idOf(kiosk.post("/orders", { id: randomUUID(), guestId: member.id, productId: product })),
  };
}

async function furnishKitchen(venue, station, display, name) {
  const [category, dish] = [randomUUID(), randomUUID()];
  await saveCategory(venue.owner, { id: category, name });
  const details = { categoryId: category, stationId: station.id, name, priceMinor: 450, optionGroups: [] };
  await saveMenuItem(venue.owner, { id: dish, ...details });

  const [open, ready] = [await station.order(undefined, name), await station.order(undefined, name)];
  const socket = await display.connect();
  await socket.emitWithAck("bump", { ticketId: ready.id, at: new Date() });
  socket.close();
  return {
    category,
    dish,
    station: station.id,
    idleStation: (await openStation(venue, `Idle ${name}`)).id,
    kitchenOrder: open.orderId,
    ticket: open.id,
    ticketItem: open.items[0].id,
    readyOrder: ready.orderId,
    bumpedTicket: ready.id,
  };
}

async function furnishLeague({ api }, league, name) {
  const { id: match } = await league.addMatch({ status: "live", pitch: name });
  const goal = randomUUID();
  await idOf(api.post(`/matches/${match}/goals`, { id: goal, side: "home" }));
  return {
    league: league.id,
    match,
    team: await idOf(api.get(`/leagues/${league.id}/teams`)),
    goal,
    adjustment: await idOf(api.post(`/leagues/${league.id}/adjustments`, { team: "Ash", points: -1, reason: name })),
  };
}

async function furnishOffice({ owner }, name) {
  await setLogo(owner, { file: LOGO });
  const pairingCode = await createPairingCode(owner);
  const screen = await redeemPairingCode("the office", pairingCode.code);
  await recordConnected({ screenId: screen.id, connectionId: "a connection" });
  const apiKey = await createApiKey(owner, { name });
  return { venue: owner.venue.id, screen: screen.id, usedCode: pairingCode.id, apiKey: apiKey.id };
}

async function lapsedCredentials({ owner, pair }) {
  const [removed, signedOut] = [await hire(owner, "manager"), await hire(owner, "owner")];
  await removeStaff(owner, removed);
  await runtime().auth.api.signOut({ headers: new Headers({ cookie: signedOut.cookie }) });
  const unpaired = await pair({ role: "kiosk" });
  await unpaired.delete("/pair");
  const revoked = await createApiKey(owner, { name: "Old till" });
  await revokeApiKey(owner, revoked);
  return {
    nobody: {},
    removed_staff: removed,
    signed_out: signedOut,
    unpaired_screen: unpaired,
    revoked_key: { token: revoked.key },
  };
}

/** A venue with one of everything, each called `name`, and a credential for every kind of caller. */
export async function furnishVenue(server, name) {
  // West of Greenwich, the last date that can be typed ends in the year 10000.
  const venue = await createTestVenue(server, { name, timeZone: "America/Los_Angeles" });
  const { owner } = venue;
  const station = await openStation(venue, name);
  const league = await createTestLeague(venue, { name });
  const callers = {
    owner: { cookie: venue.cookie },
    manager: await hire(owner, "manager", { name }),
    front_desk: await hire(owner, "front_desk", { name }),
    scorer: await hire(owner, "scorer", { name }),
    api_key: { token: venue.apiKey },
    kiosk: await venue.pair({ role: "kiosk", name }),
    kitchen: await venue.pair(station.assignment),
    scoreboard: await venue.pair(league.onScreen),
    unassigned: await venue.pair(),
    ...(await lapsedCredentials(venue)),
  };
  const ids = {
    colleague: callers.scorer.id,
    invitation: randomUUID(),
    ...(await furnishDoor(venue, callers.kiosk, name)),
    ...(await furnishKitchen(venue, station, callers.kitchen, name)),
    ...(await furnishLeague(venue, league, name)),
    ...(await furnishOffice(venue, name)),
  };
  const secrets = {
    login: venue.login,
    pairingCode: await venue.newPairingCode(),
    invitation: tokenOf(await inviteStaff(owner, { id: ids.invitation, name, role: "scorer" })),
    reset: tokenOf(await issueResetLink(owner, callers.scorer)),
  };
  return { name, callers, ids, secrets };
}
