import type { GuestRecord } from "@houselights/core/guests/schemas";
import type { Prisma } from "@/generated/prisma/client";
import { db } from "@/lib/runtime/runtime";
import { toEntitlement } from "./entitlements";
import { toGuest } from "./guest-rows";

/** Guests in order of name, each with their entitlements, the one that ends last first. */
export async function findGuestRecords(where: Prisma.GuestWhereInput): Promise<GuestRecord[]> {
  const guests = await db().guest.findMany({
    where,
    include: { entitlements: { orderBy: [{ validTo: "desc" }, { id: "asc" }] } },
    orderBy: [{ searchName: "asc" }, { id: "asc" }],
  });
  return guests.map((guest) => ({ ...toGuest(guest), entitlements: guest.entitlements.map(toEntitlement) }));
}
