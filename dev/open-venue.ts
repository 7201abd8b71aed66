import type { VenueDetails } from "@houselights/core/venues/schemas";
import { runtime } from "@/lib/runtime/runtime";
import { createVenue } from "@/lib/venues/create-venue";
import { type Account, authenticateAccount, type StaffActor, staffOf } from "@/lib/venues/staff-sessions";

export const BRITAIN = { country: "GB", timeZone: "Europe/London", currency: "GBP" };

export interface SignedIn {
  account: Account;
  /** The session, as a Cookie header. */
  cookie: string;
}

export async function signUp(login: { name: string; email: string; password: string }): Promise<SignedIn> {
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
