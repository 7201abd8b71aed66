"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import { entitlementChangeSchema, newEntitlementSchema } from "@houselights/core/guests/entitlement-schemas";
import { guestChangeSchema, guestSearchSchema, newGuestSchema } from "@houselights/core/guests/schemas";
import { addEntitlement, changeEntitlement } from "@/lib/guests/entitlements";
import { changeGuest, createGuest, reissueQrCode } from "@/lib/guests/guests";
import { searchGuests } from "@/lib/guests/search";
import { action, quietAction } from "./support/define";

export const searchGuestsAction = quietAction("guests.manage", guestSearchSchema, searchGuests);
export const createGuestAction = quietAction("guests.manage", newGuestSchema, createGuest);
export const changeGuestAction = action("guests.manage", guestChangeSchema, changeGuest);
export const reissueQrCodeAction = action("guests.manage", byIdSchema, reissueQrCode);
export const addEntitlementAction = action("guests.manage", newEntitlementSchema, addEntitlement);
export const changeEntitlementAction = action("guests.manage", entitlementChangeSchema, changeEntitlement);
