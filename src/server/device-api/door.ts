import { checkInReplySchema, checkInRequestSchema } from "@houselights/core/checkins/schemas";
import { listOf } from "@houselights/core/common/schemas";
import { lookupSchema, publicGuestSchema } from "@houselights/core/guests/schemas";
import { checkInGuest } from "@/lib/checkins/admit";
import { lookUpGuests } from "@/lib/guests/lookup";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import { type Route, route } from "../http/route";

export const doorServices = { lookUpGuests, checkInGuest };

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
  ];
}
