import { fieldRefusal } from "@houselights/core/common/refusal";
import type { StaffPin, VenueDetails } from "@houselights/core/venues/schemas";
import { hash } from "bcryptjs";
import type { Prisma } from "@/generated/prisma/client";
import { db } from "@/lib/runtime/runtime";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import type { Actor } from "./actor";

// No cost protects six digits, the lockout does, and a higher one stalls a tablet for seconds.
const PIN_HASH_COST = 8;

export interface VenueSettings {
  hasStaffPin: boolean;
  currencyFixed: boolean;
  logoPath: string | null;
}

export function logoPathOf(venue: { id: string; logoHash: string | null }): string | null {
  return venue.logoHash && `/logos/${venue.id}/${venue.logoHash}.png`;
}

export async function readVenueSettings(actor: Actor): Promise<VenueSettings> {
  const venue = await db().venue.findUniqueOrThrow({ where: { id: actor.venue.id } });
  return { hasStaffPin: venue.staffPinHash !== null, currencyFixed: venue.currencyFixed, logoPath: logoPathOf(venue) };
}

/** Sends each of the venue's screens its config again, along with any change to the venue's own row. */
export async function reconfigureScreens(
  tx: Transaction,
  venueId: string,
  change: Prisma.VenueUpdateInput = {},
): Promise<void> {
  await tx.db.venue.update({ where: { id: venueId }, data: { ...change, configVersion: { increment: 1 } } });
  tx.record({ type: "config.changed", venueId });
}

export function changeVenueDetails({ venue }: Actor, { currency, ...details }: VenueDetails): Promise<void> {
  return transaction(async (tx) => {
    const { count } = await tx.db.venue.updateMany({
      where: { id: venue.id, OR: [{ currencyFixed: false }, { currency }] },
      data: { currency },
    });
    if (count === 0) throw fieldRefusal("currency", "The currency is fixed once something has been sold.", "conflict");
    await reconfigureScreens(tx, venue.id, details);
  });
}

export async function setStaffPin({ venue }: Actor, { pin }: StaffPin): Promise<void> {
  const staffPinHash = await hash(pin, PIN_HASH_COST);
  await transaction((tx) => reconfigureScreens(tx, venue.id, { staffPinHash }));
}
