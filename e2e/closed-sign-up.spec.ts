import { BRITAIN, newLogin, openVenue, signUp } from "@dev/open-venue";
import { devSettings } from "@dev/settings";
import { openRuntime } from "@/lib/runtime/open-runtime";
import { db, installRuntime, runtime } from "@/lib/runtime/runtime";
import { postToAuth } from "@/lib/staff/__tests__/auth-calls";
import { inviteStaff } from "@/lib/staff/invitations";
import { createVenue, mayCreateVenue } from "@/lib/venues/create-venue";
import { fillIn, testOnOwnServer } from "./support/accounts";
import { expect } from "./support/fixtures";

const test = testOnOwnServer({ SIGN_UP: "closed" });

async function ownerFromBeforeClosing(server) {
  const closed = runtime();
  const { pool } = openRuntime(devSettings({ DATABASE_URL: server.databaseUrl }));
  const owner = await openVenue((await signUp(newLogin())).account, { name: "Harbour Yoga", ...BRITAIN });
  installRuntime(closed);
  await pool.end();
  return owner;
}

test("closed sign-up turns strangers away and still lets invited staff join", async ({ page, server }) => {
  const owner = await ownerFromBeforeClosing(server);
  expect((await postToAuth(server, "sign-up/email", newLogin())).status).toBe(403);
  await page.goto("/sign-up");
  await expect(page.getByRole("heading", { name: "Sign-up is closed" })).toBeVisible();
  await page.getByRole("link", { name: "Sign in" }).click();
  await expect(page.getByText("New here? Ask your venue for an invitation link.")).toBeVisible();

  const { name, email, password } = newLogin();
  await page.goto((await inviteStaff(owner, { name, role: "manager" })).url);
  await fillIn(page, { "Your name": name, Email: email, Password: password }, "Create account and join");
  await expect(page.getByRole("complementary")).toContainText("Harbour Yoga");

  await page.goto("/new-venue");
  await expect(page.getByRole("heading", { name: "You can't add a venue" })).toBeVisible();
  const manager = await db().user.findUnique({ where: { email } });
  await expect(createVenue(manager, { name: "My own", ...BRITAIN })).rejects.toThrow("isn't taking new businesses");
  expect(await mayCreateVenue(owner)).toBe(true);
});
