"use server";

import { byIdSchema, nothingSchema } from "@houselights/core/common/schemas";
import {
  logoUploadSchema,
  newApiKeySchema,
  newTermsSchema,
  staffPinSchema,
  venueDetailsSchema,
} from "@houselights/core/venues/schemas";
import { createApiKey, revokeApiKey } from "@/lib/venues/api-keys";
import { createVenue } from "@/lib/venues/create-venue";
import { removeLogo, setLogo } from "@/lib/venues/logo";
import { changeVenueDetails, setStaffPin } from "@/lib/venues/settings";
import { publishTerms } from "@/lib/venues/terms";
import { accountAction, action } from "./support/define";

export const createVenueAction = accountAction(venueDetailsSchema, createVenue);
export const changeVenueDetailsAction = action("venue.manage", venueDetailsSchema, changeVenueDetails);
export const setStaffPinAction = action("venue.manage", staffPinSchema, setStaffPin);
export const setLogoAction = action("venue.manage", logoUploadSchema, setLogo);
export const removeLogoAction = action("venue.manage", nothingSchema, removeLogo);
export const createApiKeyAction = action("venue.manage", newApiKeySchema, createApiKey);
export const revokeApiKeyAction = action("venue.manage", byIdSchema, revokeApiKey);
export const publishTermsAction = action("venue.manage", newTermsSchema, publishTerms);
