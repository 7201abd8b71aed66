import { DAY } from "@houselights/core/common/time";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect } from "vitest";
import { BRITAIN, hire, openVenue, tokenOf } from "@dev/open-venue";
import { devEnvironment } from "@dev/settings";
import { test } from "@dev/testing/fixtures";
import { createTestVenue } from "@dev/testing/venue";
import { staffOf } from "@/lib/venues/staff-sessions";
import { inviteStaff } from "../invitations";
import { acceptInvitation } from "../joining";
import { changeRole, removeStaff } from "../members";
import { findResetHolder, issueResetLink, resetPassword } from "../reset-links";
import { canSignIn, postToAuth } from "./auth-calls";

const password = "a brand new password";
const linkFor = async (issuer, member) => tokenOf(await issueResetLink(issuer, member));

test("a reset link works once, and signs the account out everywhere", async ({ server, venue: { owner } }) => {
  const desk = await hire(owner, "front_desk");
  const link = await linkFor(owner, desk);
  const tries = await Promise.allSettled([1, 2].map(() => resetPassword({ ...link, password })));
  expect(tries.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  expect(await staffOf(desk.account)).toBeUndefined();
  expect(await canSignIn(server, desk.login)).toBe(false);
  expect(await canSignIn(server, { ...desk.login, password })).toBe(true);
});

test("a reset link ends after a day, or when another is made", async ({ server, venue: { owner } }) => {
  const desk = await hire(owner, "front_desk");
  const [first, second] = [await linkFor(owner, desk), await linkFor(owner, desk)];
  expect(await findResetHolder(first)).toBeUndefined();
  expect(await findResetHolder(second)).toMatchObject({ email: desk.login.email });
  server.clock.advance(DAY);
  expect(await findResetHolder(second)).toBeUndefined();
});

test("nobody makes a link for an equal or higher role", async ({ venue: { owner } }) => {
  const [partner, manager] = await Promise.all([hire(owner, "owner"), hire(owner, "manager")]);
  await expect(linkFor(owner, partner)).rejects.toThrow("below yours");
  await expect(linkFor(manager.staff, partner)).rejects.toThrow("below yours");
  await expect(linkFor(manager.staff, manager)).rejects.toThrow("below yours");
});

test("the issuer must run every venue where the holder works", async ({ server, venue: { owner } }) => {
  const scorer = await hire(owner, "scorer");
  const takeOn = async (boss) =>
    acceptInvitation(scorer.account, tokenOf(await inviteStaff(boss, { name: "Sam", role: "scorer" })));

  await takeOn(await openVenue(owner, { name: "Annex", ...BRITAIN }));
  const earlier = await linkFor(owner, scorer);

  const { owner: stranger } = await createTestVenue(server);
  await expect(linkFor(stranger, scorer)).rejects.toThrow("doesn't exist");
  await takeOn(stranger);
  await expect(linkFor(owner, scorer)).rejects.toThrow("all their venues");
  await expect(resetPassword({ ...earlier, password })).rejects.toThrow("Ask for a new one");
});

test("a link stops working when its holder is promoted or its issuer removed", async ({ venue: { owner } }) => {
  const [manager, desk, scorer] = await Promise.all(
    ["manager", "front_desk", "scorer"].map((role) => hire(owner, role)),
  );
  const [forDesk, forScorer] = [await linkFor(manager.staff, desk), await linkFor(manager.staff, scorer)];
  await changeRole(owner, { id: desk.id, role: "owner" });
  expect(await findResetHolder(forDesk)).toBeUndefined();
  expect(await findResetHolder(forScorer)).toBeDefined();
  await removeStaff(owner, manager);
  expect(await findResetHolder(forScorer)).toBeUndefined();
});

test("changing a password needs the old one, and ends its sessions and reset link", async ({ server, venue }) => {
  const [desk, scorer] = await Promise.all([hire(venue.owner, "front_desk"), hire(venue.owner, "scorer")]);
  const [own, colleagues] = [await linkFor(venue.owner, desk), await linkFor(venue.owner, scorer)];
  const change = (currentPassword) =>
    postToAuth(server, "change-password", { currentPassword, newPassword: password }, desk.cookie);

  expect((await change("not the password")).status).toBe(400);
  expect((await change(desk.login.password)).status).toBe(200);
  expect(await staffOf(desk.account)).toBeUndefined();
  expect(await findResetHolder(own)).toBeUndefined();
  expect(await findResetHolder(colleagues)).toBeDefined();
  expect(await canSignIn(server, { ...desk.login, password })).toBe(true);
});

test("the operator's command makes a link for an owner", { timeout: 90_000 }, async ({ server, venue }) => {
  const env = devEnvironment({ ...process.env, DATABASE_URL: server.databaseUrl, APP_URL: server.url });
  const run = (email) =>
    promisify(execFile)(process.execPath, ["--import=tsx", "scripts/reset-password.ts", email], { env });
  const [known, unknown] = await Promise.allSettled([run(venue.login.email.toUpperCase()), run("nobody@example.com")]);

  expect(unknown.reason).toMatchObject({ code: 1, stderr: expect.stringContaining("doesn't exist") });
  await resetPassword({ ...tokenOf({ url: known.value.stdout.trim() }), password });
  expect(await canSignIn(server, { ...venue.login, password })).toBe(true);
});
