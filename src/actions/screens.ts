"use server";

import { byIdSchema, nothingSchema } from "@houselights/core/common/schemas";
import { screenChangeSchema } from "@houselights/core/screens/schemas";
import { createPairingCode, findScreenPairedBy } from "@/lib/screens/pairing";
import { changeScreen, unpairScreen } from "@/lib/screens/screens";
import { action, quietAction } from "./support/define";

export const createPairingCodeAction = quietAction("screens.manage", nothingSchema, createPairingCode);
export const findScreenPairedByAction = quietAction("screens.manage", byIdSchema, findScreenPairedBy);
export const changeScreenAction = action("screens.manage", screenChangeSchema, changeScreen);
export const unpairScreenAction = action("screens.manage", byIdSchema, unpairScreen);
