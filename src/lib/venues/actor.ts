import { Refusal } from "@houselights/core/common/refusal";
import type { Region } from "@houselights/core/venues/formats";
import { may, type Permission, type Role } from "@houselights/core/venues/permissions";
import { raw } from "@/lib/runtime/sql";

export interface ActingVenue extends Region {
  id: string;
  name: string;
  termsVersion: number;
}

/** Who is asking: a member of staff, an API key or a screen. It is built from their credential alone. */
export interface Actor {
  id: string;
  name: string;
  role: Role;
  venue: ActingVenue;
}

/** Selects an `ActingVenue` from a "Venue" joined as `v`. */
export const ACTING_VENUE = raw(`json_build_object(
  'id', v.id, 'name', v.name, 'timeZone', v."timeZone", 'country', v.country,
  'currency', v.currency, 'termsVersion', v."termsVersion") AS venue`);

export function authorise(actor: Actor, permission: Permission): void {
  if (!may(actor.role, permission)) throw new Refusal("forbidden", "Your role doesn't allow that.");
}
