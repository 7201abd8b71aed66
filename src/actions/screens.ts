"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import { commandRequestSchema, newPairingCodeSchema, screenChangeSchema } from "@houselights/core/screens/schemas";
import { nightlyWindowSchema } from "@houselights/core/updates/schemas";
import { commandScreen } from "@/lib/screens/commands";
import { setNightlyWindow } from "@/lib/screens/nightly-window";
import { createPairingCode, findScreenPairedBy } from "@/lib/screens/pairing";
import { changeScreen, unpairScreen } from "@/lib/screens/screens";
import { action, quietAction } from "./support/define";

export const createPairingCodeAction = quietAction("screens.manage", newPairingCodeSchema, createPairingCode);
export const findScreenPairedByAction = quietAction("screens.manage", byIdSchema, findScreenPairedBy);
export const changeScreenAction = action("screens.manage", screenChangeSchema, changeScreen);
export const unpairScreenAction = action("screens.manage", byIdSchema, unpairScreen);
export const commandScreenAction = quietAction("screens.manage", commandRequestSchema, commandScreen);
export const setNightlyWindowAction = action("venue.manage", nightlyWindowSchema, setNightlyWindow);
