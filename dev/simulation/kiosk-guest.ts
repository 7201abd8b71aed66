import type { CheckIn } from "@houselights/core/checkins/schemas";
import type { PublicGuest } from "@houselights/core/guests/schemas";
import type { Basket, CounterOrder } from "@houselights/core/sales/order-schemas";
import { randomUUID } from "node:crypto";
import type { Step } from "~/features/kiosk/visit/steps";
import type { Visit } from "~/features/kiosk/visit/visit";
import type { Dice } from "../dice";
import { keepTrying } from "./people";

const stepOf = (visit: Visit): Step => visit.store.getState().step;

export function checkIn(visit: Visit, email: string, dice: Dice): Promise<CheckIn> {
  return keepTrying(async () => {
    await visit.identify({ email });
    const question = stepOf(visit);
    if (question.name === "choose") await visit.checkIn(question.guest, dice.pick(question.choices).id);
    const result = stepOf(visit);
    return result.name === "recorded" ? result.record.checkIn : undefined;
  });
}

export function register(visit: Visit): Promise<PublicGuest> {
  const details = { name: "New Guest", email: `${randomUUID()}@example.com` };
  visit.reset();
  return keepTrying(async () => {
    await visit.register(details, 1);
    return visit.store.getState().newcomer;
  });
}

export function order(visit: Visit, guestId: string, basket: Basket): Promise<CounterOrder> {
  return keepTrying(async () => {
    await visit.order(guestId, basket);
    const result = stepOf(visit);
    return result.name === "ordered" ? result.order : undefined;
  });
}
