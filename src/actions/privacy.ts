"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import { guestMergeSchema } from "@houselights/core/privacy/schemas";
import { eraseGuest } from "@/lib/privacy/erase";
import { readGuestFile } from "@/lib/privacy/guest-file";
import { mergeGuests } from "@/lib/privacy/merge";
import { quietAction } from "./support/define";

export const readGuestFileAction = quietAction("guests.manage", byIdSchema, readGuestFile);
export const eraseGuestAction = quietAction("guests.erase", byIdSchema, eraseGuest);
export const mergeGuestsAction = quietAction("guests.erase", guestMergeSchema, mergeGuests);
