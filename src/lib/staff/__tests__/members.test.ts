import { STAFF_NAMESPACE } from "@houselights/core/venues/live-topics";
import { expect } from "vitest";
import { BRITAIN, hire, tokenOf } from "@dev/open-venue";
import { nextEvent, openSocket } from "@dev/testing/clients";
import { test } from "@dev/testing/fixtures";
import { createTestVenue } from "@dev/testing/venue";
import { createVenue } from "@/lib/venues/create-venue";
import { staffOf } from "@/lib/venues/staff-sessions";
import { inviteStaff } from "../invitations";
import { findOffer } from "../joining";
import { changeRole, leaveVenue, listStaff, removeStaff } from "../members";
import { listWorkplaces, switchVenue } from "../workplaces";

test("a new role and a removal hold from the very next request", async ({ venue: { owner } }) => {
  const { id, account } = await hire(owner, "manager");
  await changeRole(owner, { id, role: "scorer" });
  expect((await staffOf(account)).role).toBe("scorer");
  await removeStaff(owner, { id });
  expect(await staffOf(account)).toBeUndefined();
});

test("a removed member's socket is closed and can't be opened again", async ({ server, venue: { owner } }) => {
  const { id, cookie } = await hire(owner, "front_desk");
  const connect = () => openSocket(server.url + STAFF_NAMESPACE, { extraHeaders: { cookie, origin: server.url } });
  const closed = nextEvent(await connect(), "disconnect");
  await removeStaff(owner, { id });
  await server.runChores();
  expect(await closed).toBe("io server disconnect");
  await expect(connect()).rejects.toThrow("unauthorised");
});

test("a manager manages only the roles below their own", async ({ venue: { owner } }) => {
  const [manager, peer, partner, desk] = await Promise.all(
    ["manager", "manager", "owner", "front_desk"].map((role) => hire(owner, role)),
  );
  for (const attempt of [
    () => changeRole(manager.staff, { id: manager.id, role: "owner" }),
    () => changeRole(manager.staff, { id: desk.id, role: "manager" }),
    () => changeRole(manager.staff, { id: partner.id, role: "scorer" }),
    () => removeStaff(manager.staff, { id: peer.id }),
    () => inviteStaff(manager.staff, { name: "Alex", role: "manager" }),
    () => inviteStaff(desk.staff, { name: "Alex", role: "scorer" }),
  ]) {
    await expect(attempt()).rejects.toThrow("below your own");
  }
  await changeRole(manager.staff, { id: desk.id, role: "scorer" });
  const changeable = (await listStaff(manager.staff)).filter(({ mayChange }) => mayChange);
  expect(changeable).toMatchObject([{ id: desk.id, role: "scorer" }]);
});

test("the last owner can't leave, step down or be removed", async ({ venue: { owner } }) => {
  const [{ id }] = await listStaff(owner);
  await expect(leaveVenue(owner, owner.venue)).rejects.toThrow("needs an owner");
  await expect(changeRole(owner, { id, role: "manager" })).rejects.toThrow("needs an owner");
  await expect(removeStaff(owner, { id })).rejects.toThrow("needs an owner");

  const heir = await hire(owner, "owner");
  await leaveVenue(owner, owner.venue);
  expect(await listStaff(heir.staff)).toMatchObject([{ id: heir.id }]);
});

test("of several owners who leave at once, one stays", async ({ venue: { owner } }) => {
  const partners = await Promise.all([hire(owner, "owner"), hire(owner, "owner")]);
  await Promise.allSettled([owner, ...partners.map(({ staff }) => staff)].map((each) => leaveVenue(each, owner.venue)));
  expect(await listStaff(owner)).toMatchObject([{ role: "owner" }]);
});

test("another venue's staff, and the venue itself, don't exist", async ({ server, venue: { owner } }) => {
  const { owner: stranger } = await createTestVenue(server);
  const { id } = await hire(owner, "scorer");
  await expect(removeStaff(stranger, { id })).rejects.toThrow("doesn't exist");
  await expect(changeRole(stranger, { id, role: "owner" })).rejects.toThrow("doesn't exist");
  await expect(switchVenue(stranger, owner.venue)).rejects.toThrow("doesn't exist");
});

test("a manager who is removed or demoted leaves no invitation behind", async ({ venue: { owner } }) => {
  for (const letGo of [removeStaff, (actor, { id }) => changeRole(actor, { id, role: "front_desk" })]) {
    const manager = await hire(owner, "manager");
    const link = await inviteStaff(manager.staff, { name: "A way back", role: "front_desk" });
    await letGo(owner, manager);
    expect(await findOffer(tokenOf(link))).toBeNull();
  }
});

test("one account runs several venues, and adding one twice adds it once", async ({ venue: { owner } }) => {
  const annex = { name: "Annex", ...BRITAIN };
  await Promise.all([createVenue(owner, annex), createVenue(owner, annex)]);
  expect((await listWorkplaces(owner)).map(({ name }) => name)).toEqual(["Riverside Sports", "Annex"]);
  expect((await staffOf(owner)).venue.name).toBe("Annex");
  await switchVenue(owner, owner.venue);
  expect((await staffOf(owner)).venue.name).toBe("Riverside Sports");
});
