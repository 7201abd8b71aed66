import {
  checkInReplySchema,
  checkInRequestSchema,
  decidedCheckInSchema,
  referralQuerySchema,
  referralSchema,
  rulingSchema,
} from "@houselights/core/checkins/schemas";
import { byIdSchema, listOf, nothingSchema } from "@houselights/core/common/schemas";
import {
  registeredGuestSchema,
  registrationSchema,
  termsAcceptanceSchema,
} from "@houselights/core/guests/registration-schemas";
import { lookupSchema, publicGuestSchema } from "@houselights/core/guests/schemas";
import { counterOrderSchema, newOrderSchema } from "@houselights/core/sales/order-schemas";
import { productSchema } from "@houselights/core/sales/product-schemas";
import { checkInGuest } from "@/lib/checkins/admit";
import { decideReferral, listReferrals, readDecision } from "@/lib/checkins/referrals";
import { lookUpGuests } from "@/lib/guests/lookup";
import { acceptTerms, registerGuest } from "@/lib/guests/registration";
import { placeOrder } from "@/lib/sales/place-order";
import { listProducts } from "@/lib/sales/products";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import { type Route, route } from "../http/route";

export const doorServices = {
  lookUpGuests,
  checkInGuest,
  listReferrals,
  readDecision,
  decideReferral,
  registerGuest,
  acceptTerms,
  listProducts,
  placeOrder,
};

export function doorRoutes(services: typeof doorServices): Route<ScreenActor>[] {
  return [
    route({
      method: "post",
      path: "/lookup",
      summary: "Find guests by email, phone, member number or QR code",
      permission: "screen.kiosk",
      input: lookupSchema,
      reply: listOf(publicGuestSchema),
      run: services.lookUpGuests,
    }),
    route({
      method: "post",
      path: "/checkins",
      summary: "Check a guest in, ask them to choose a pass, or refer them to staff",
      permission: "screen.kiosk",
      input: checkInRequestSchema,
      reply: checkInReplySchema,
      run: services.checkInGuest,
    }),
    route({
      method: "get",
      path: "/checkins",
      summary: "List the check-ins that wait for staff",
      permission: "screen.approvals",
      input: referralQuerySchema,
      reply: listOf(referralSchema),
      run: services.listReferrals,
    }),
    route({
      method: "get",
      path: "/checkins/:id/decision",
      summary: "Read how a check-in stands",
      permission: "screen.approvals",
      input: byIdSchema,
      reply: decidedCheckInSchema,
      run: services.readDecision,
    }),
    route({
      method: "post",
      path: "/checkins/:id/decision",
      summary: "Approve or reject a referred check-in",
      permission: "screen.approvals",
      input: rulingSchema,
      reply: decidedCheckInSchema,
      run: services.decideReferral,
    }),
    route({
      method: "post",
      path: "/guests",
      summary: "Register a guest who has accepted the terms",
      permission: "screen.kiosk",
      input: registrationSchema,
      reply: registeredGuestSchema,
      run: services.registerGuest,
    }),
    route({
      method: "post",
      path: "/guests/:id/terms",
      summary: "Record that a known guest has accepted the terms",
      permission: "screen.kiosk",
      input: termsAcceptanceSchema,
      reply: termsAcceptanceSchema,
      run: services.acceptTerms,
    }),
    route({
      method: "get",
      path: "/products",
      summary: "List what the kiosk sells",
      permission: "screen.kiosk",
      input: nothingSchema,
      reply: listOf(productSchema),
      run: services.listProducts,
    }),
    route({
      method: "post",
      path: "/orders",
      summary: "Make an order to pay at the counter",
      permission: "screen.kiosk",
      input: newOrderSchema,
      reply: counterOrderSchema,
      run: services.placeOrder,
    }),
  ];
}
