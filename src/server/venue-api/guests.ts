import { byIdSchema, listOf } from "@houselights/core/common/schemas";
import {
  entitlementChangeSchema,
  entitlementSchema,
  newEntitlementSchema,
} from "@houselights/core/guests/entitlement-schemas";
import {
  guestChangeSchema,
  guestRecordSchema,
  guestSearchSchema,
  newGuestSchema,
} from "@houselights/core/guests/schemas";
import { addEntitlement, changeEntitlement } from "@/lib/guests/entitlements";
import { changeGuest, createGuest, readGuest } from "@/lib/guests/guests";
import { searchGuests } from "@/lib/guests/search";
import { eraseGuest } from "@/lib/privacy/erase";
import { type Route, route } from "../http/route";

export const guestRoutes: Route[] = [
  route({
    method: "get",
    path: "/guests",
    summary: "List guests by name, or search them",
    permission: "guests.manage",
    input: guestSearchSchema,
    reply: listOf(guestRecordSchema),
    run: searchGuests,
  }),
  route({
    method: "post",
    path: "/guests",
    summary: "Add a guest",
    permission: "guests.manage",
    input: newGuestSchema,
    reply: guestRecordSchema,
    run: createGuest,
  }),
  route({
    method: "get",
    path: "/guests/:id",
    summary: "Read a guest with their entitlements",
    permission: "guests.manage",
    input: byIdSchema,
    reply: guestRecordSchema,
    run: readGuest,
  }),
  route({
    method: "patch",
    path: "/guests/:id",
    summary: "Change a guest's details",
    permission: "guests.manage",
    input: guestChangeSchema,
    reply: guestRecordSchema,
    run: changeGuest,
  }),
  route({
    method: "delete",
    path: "/guests/:id",
    summary: "Erase a guest for good, keeping anonymous totals",
    permission: "guests.erase",
    input: byIdSchema,
    reply: byIdSchema,
    run: eraseGuest,
  }),
  route({
    method: "post",
    path: "/guests/:guestId/entitlements",
    summary: "Give a guest a booking, membership or pass",
    permission: "guests.manage",
    input: newEntitlementSchema,
    reply: entitlementSchema,
    run: addEntitlement,
  }),
  route({
    method: "patch",
    path: "/entitlements/:id",
    summary: "Renew, suspend or correct an entitlement",
    permission: "guests.manage",
    input: entitlementChangeSchema,
    reply: entitlementSchema,
    run: changeEntitlement,
  }),
];
