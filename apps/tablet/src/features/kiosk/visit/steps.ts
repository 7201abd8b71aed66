import type { RecordedCheckIn } from "@houselights/core/checkins/schemas";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import type { Lookup, PublicGuest } from "@houselights/core/guests/schemas";
import type { CounterOrder } from "@houselights/core/sales/order-schemas";

interface Recorded {
  name: "recorded";
  guest: PublicGuest;
  record: RecordedCheckIn;
}

/** Where the guest at the kiosk has got to. `from` is the result whose offer they took up. */
export type Step =
  | { name: "home" }
  | { name: "who"; guests: PublicGuest[] }
  | { name: "choose"; guest: PublicGuest; choices: Entitlement[] }
  | Recorded
  | { name: "no_match"; typed: Lookup }
  | { name: "see_desk" }
  | { name: "terms"; from: Recorded }
  | { name: "register"; typed: Lookup }
  | { name: "buy"; guest: PublicGuest; from?: Recorded }
  | { name: "ordered"; order: CounterOrder };

export type StepNamed<Name extends Step["name"]> = Extract<Step, { name: Name }>;

export const KIOSK_ROUTES = ["home", "result", "terms", "register", "buy"] as const;

export function routeOf({ name }: Step): (typeof KIOSK_ROUTES)[number] {
  return KIOSK_ROUTES.find((route) => route === name) ?? "result";
}

/** A final result leaves by itself, touched or not. Any other step waits for the guest or for staff. */
export function isFinal(step: Step): boolean {
  if (step.name === "recorded") return step.record.checkIn.status !== "pending_staff";
  return step.name === "no_match" || step.name === "see_desk";
}
