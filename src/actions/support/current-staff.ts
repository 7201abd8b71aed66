import { may, type Permission } from "@houselights/core/venues/permissions";
import { headers } from "next/headers";
import { redirect } from "next/navigation";
import { cache } from "react";
import { type Account, authenticateAccount, type StaffActor, staffOf } from "@/lib/venues/staff-sessions";

export const currentAccount = cache(async (): Promise<Account | undefined> => authenticateAccount(await headers()));

export const currentStaff = cache(async (): Promise<StaffActor | undefined> => staffOf(await currentAccount()));

export async function signedInAccount(): Promise<Account> {
  return (await currentAccount()) ?? redirect("/sign-in");
}

/** Every page starts with this. A layout isn't run again on navigation, so its check protects nothing. */
export async function staffWhoMay(permission: Permission): Promise<StaffActor> {
  await signedInAccount();
  const staff = (await currentStaff()) ?? redirect("/new-venue");
  return may(staff.role, permission) ? staff : redirect("/dashboard/not-allowed");
}
