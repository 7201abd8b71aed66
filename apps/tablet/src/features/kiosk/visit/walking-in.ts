import { createAttemptIds } from "@houselights/core/common/attempt-ids";
import type { Failure } from "@houselights/core/common/refusal";
import type { Newcomer, RegisteredGuest } from "@houselights/core/guests/registration-schemas";
import type { Lookup } from "@houselights/core/guests/schemas";
import type { Basket, CounterOrder } from "@houselights/core/sales/order-schemas";
import type { TabletCore } from "~/lib/device/tablet-core";
import type { Catalogue } from "./catalogue";
import type { CheckingIn } from "./checking-in";
import type { Stage } from "./stage";
import type { StepNamed } from "./steps";

export interface WalkingIn {
  startRegistering: (typed?: Lookup) => void;
  register: (details: Newcomer, termsVersion: number) => Promise<void>;
  startBuying: (buyer: Omit<StepNamed<"buy">, "name">) => Promise<void>;
  order: (guestId: string, basket: Basket) => Promise<void>;
  readTerms: (from: StepNamed<"recorded">) => void;
  acceptTerms: (from: StepNamed<"recorded">, termsVersion: number) => Promise<void>;
}

interface WalkingInParts extends Pick<CheckingIn, "sendToDesk" | "returnTo"> {
  stage: Stage;
  catalogue: Catalogue;
}

function explain({ code, fields = {} }: Failure): string {
  if (code === "unavailable") return "That didn't go through. Please see the front desk, or try again.";
  return Object.values(fields)[0] ?? "We couldn't do that here. Please see the front desk.";
}

export function createWalkingIn(
  { stage, catalogue, sendToDesk, returnTo }: WalkingInParts,
  { device, newId, play }: TabletCore,
): WalkingIn {
  const attempts = createAttemptIds(newId);
  const idFor = (form: object): string => attempts.idFor([stage.store.getState().serial, form]);

  /** Sends a form. On a failure it stays on the screen, filled in, with the reason. */
  async function send<Value>(path: string, body: object): Promise<Value | undefined> {
    if (stage.store.getState().busy) return undefined;
    const reply = await stage.ask(device.api<Value>("post", path, body));
    if (reply?.ok) return reply.value;
    if (reply) stage.store.setState({ problem: explain(reply.failure) });
    return undefined;
  }

  async function startBuying(buyer: Omit<StepNamed<"buy">, "name">): Promise<void> {
    const answered = await stage.ask(catalogue.refresh());
    if (answered === undefined) return;
    if (answered && catalogue.store.getState().products.length > 0) stage.show({ name: "buy", ...buyer });
    else sendToDesk();
  }

  return {
    startBuying,
    startRegistering: (typed = {}) => stage.show({ name: "register", typed }),
    async register(details, termsVersion) {
      const termsAcceptedAt = new Date(device.clock.now()).toISOString();
      const guest = await send<RegisteredGuest>("/guests", {
        ...details,
        id: idFor(details),
        termsVersion,
        termsAcceptedAt,
      });
      if (!guest) return;
      if (guest.qrCode) stage.store.setState({ newcomer: guest });
      await startBuying({ guest });
    },
    async order(guestId, basket) {
      const order = await send<CounterOrder>("/orders", { ...basket, guestId, id: idFor({ guestId, basket }) });
      if (!order) return;
      stage.show({ name: "ordered", order });
      play("success");
    },
    readTerms: (from) => stage.show({ name: "terms", from }),
    async acceptTerms(from, termsVersion) {
      const accepted = await send(`/guests/${from.guest.id}/terms`, { termsVersion });
      if (accepted) returnTo({ ...from, record: { ...from.record, needsTerms: false } });
    },
  };
}
