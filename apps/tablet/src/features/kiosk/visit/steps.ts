import type { RecordedCheckIn } from "@houselights/core/checkins/schemas";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import type { Lookup, PublicGuest } from "@houselights/core/guests/schemas";

/** Where the guest at the kiosk has got to. */
export type Step =
  | { name: "home" }
  | { name: "who"; guests: PublicGuest[] }
  | { name: "choose"; guest: PublicGuest; choices: Entitlement[] }
  | { name: "recorded"; guest: PublicGuest; record: RecordedCheckIn }
  | { name: "no_match"; typed: Lookup }
  | { name: "see_desk" };

export type StepNamed<Name extends Step["name"]> = Extract<Step, { name: Name }>;

/** A final result leaves by itself, touched or not. Any other step waits for the guest or for staff. */
export function isFinal(step: Step): boolean {
  if (step.name === "recorded") return step.record.checkIn.status !== "pending_staff";
  return step.name === "no_match" || step.name === "see_desk";
}
