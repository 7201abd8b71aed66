import type { GuestRecord } from "@houselights/core/guests/schemas";
import { addEntitlement } from "@/lib/guests/entitlements";
import { createGuest } from "@/lib/guests/guests";
import type { Actor } from "@/lib/venues/actor";
import { cast, type GuestSketch } from "./cast";
import type { Demo } from "./context";

export async function addSketchedGuest(actor: Actor, { holds = [], ...details }: GuestSketch): Promise<GuestRecord> {
  const guest = await createGuest(actor, details);
  for (const holding of holds) guest.entitlements.push(await addEntitlement(actor, { ...holding, guestId: guest.id }));
  return guest;
}

export async function seedGuests({ owner }: Demo): Promise<void> {
  for (const sketch of cast()) await addSketchedGuest(owner, sketch);
}
