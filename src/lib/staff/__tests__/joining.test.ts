import { DAY, MINUTE } from "@houselights/core/common/time";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { newLogin, signUp, tokenOf } from "@dev/open-venue";
import { test } from "@dev/testing/fixtures";
import { createTestVenue } from "@dev/testing/venue";
import { db } from "@/lib/runtime/runtime";
import { staffOf } from "@/lib/venues/staff-sessions";
import { inviteStaff, listInvitations, withdrawInvitation } from "../invitations";
import { acceptInvitation, findOffer, joinWithNewAccount } from "../joining";
import { leaveVenue, listStaff } from "../members";

const invite = async (owner, id) => tokenOf(await inviteStaff(owner, { id, name: "Alex", role: "scorer" }));

test("people racing for one link make one account", async ({ venue: { owner } }) => {
  const link = await invite(owner);
  const logins = [newLogin(), newLogin(), newLogin()];
  await Promise.allSettled(logins.map((login) => joinWithNewAccount({ ...link, ...login })));
  expect(await db().user.count({ where: { email: { in: logins.map(({ email }) => email) } } })).toBe(1);
  expect(await listStaff(owner)).toMatchObject([{ role: "owner" }, { role: "scorer" }]);
  expect(await listInvitations(owner)).toEqual([]);
});

test("accepting again changes nothing, even after leaving", async ({ venue: { owner } }) => {
  const link = await invite(owner);
  const { account } = await signUp(newLogin());
  await acceptInvitation(account, link);
  await acceptInvitation(account, link);
  expect(await listStaff(owner)).toHaveLength(2);
  await leaveVenue(account, owner.venue);
  await acceptInvitation(account, link);
  expect(await staffOf(account)).toBeUndefined();
});

test("a link isn't spent by someone who works there, or by an email that is taken", async ({ venue }) => {
  const link = await invite(venue.owner);
  await acceptInvitation(venue.owner, link);
  await expect(joinWithNewAccount({ ...link, ...newLogin(), email: venue.login.email })).rejects.toThrow("Sign in");
  expect((await staffOf(venue.owner)).role).toBe("owner");
  expect(await findOffer(link)).toMatchObject({ role: "scorer" });
});

test("a link lasts seven days", async ({ server, venue: { owner } }) => {
  const link = await invite(owner);
  server.clock.advance(7 * DAY - MINUTE);
  expect(await findOffer(link)).not.toBeNull();
  server.clock.advance(MINUTE);
  await expect(joinWithNewAccount({ ...link, ...newLogin() })).rejects.toThrow("expired");
});

test("inviting twice leaves one link, which only its own venue can withdraw", async ({ server, venue: { owner } }) => {
  const id = randomUUID();
  const [lost, link] = [await invite(owner, id), await invite(owner, id)];
  expect(await findOffer(lost)).toBeNull();

  const { owner: stranger } = await createTestVenue(server);
  await expect(withdrawInvitation(stranger, { id })).rejects.toThrow("doesn't exist");
  expect(await listInvitations(owner)).toMatchObject([{ id }]);
  await withdrawInvitation(owner, { id });
  await expect(acceptInvitation(stranger, link)).rejects.toThrow("withdrawn");
});
