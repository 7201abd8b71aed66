import type { OneTimeLink } from "@houselights/core/staff/links";
import type { LinkToken } from "@houselights/core/staff/schemas";
import type { StaffRole } from "@houselights/core/venues/permissions";
import type { VenueDetails } from "@houselights/core/venues/schemas";
import { randomUUID } from "node:crypto";
import { runtime } from "@/lib/runtime/runtime";
import { inviteStaff } from "@/lib/staff/invitations";
import { acceptInvitation } from "@/lib/staff/joining";
import { listStaff } from "@/lib/staff/members";
import { createVenue } from "@/lib/venues/create-venue";
import { type Account, authenticateAccount, type StaffActor, staffOf } from "@/lib/venues/staff-sessions";

export const BRITAIN = { country: "GB", timeZone: "Europe/London", currency: "GBP" };

export interface Login {
  name: string;
  email: string;
  password: string;
}

export interface SignedIn {
  account: Account;
  /** The session, as a Cookie header. */
  cookie: string;
}

export async function signUp(login: Login): Promise<SignedIn> {
  const { headers } = await runtime().auth.api.signUpEmail({ body: login, returnHeaders: true });
  const [cookie = ""] = (headers.get("set-cookie") ?? "").split(";");
  const account = await authenticateAccount(new Headers({ cookie }));
  if (!account) throw new Error(`${login.email} could not be signed up.`);
  return { account, cookie };
}

export async function openVenue(account: Account, details: VenueDetails): Promise<StaffActor> {
  await createVenue(account, details);
  const owner = await staffOf(account);
  if (!owner) throw new Error(`${details.name} has no owner.`);
  return owner;
}

export function newLogin(): Login {
  return { name: "Sam Carter", email: `${randomUUID().slice(0, 8)}@example.com`, password: "a test password" };
}

export function tokenOf({ url }: OneTimeLink): LinkToken {
  return { token: url.slice(url.lastIndexOf("/") + 1) };
}

export interface Hired extends SignedIn {
  staff: StaffActor;
  /** Their id on the venue's list of staff. */
  id: string;
  login: Login;
}

/** Takes a new account on at the owner's venue, by invitation. */
export async function hire(owner: StaffActor, role: StaffRole, given: Partial<Login> = {}): Promise<Hired> {
  const login = { ...newLogin(), ...given };
  const { account, cookie } = await signUp(login);
  await acceptInvitation(account, tokenOf(await inviteStaff(owner, { name: login.name, role })));
  const staff = await staffOf(account);
  const listed = (await listStaff(owner)).find(({ email }) => email === account.email);
  if (!staff || !listed) throw new Error(`${login.email} could not join.`);
  return { account, cookie, staff, login, id: listed.id };
}
