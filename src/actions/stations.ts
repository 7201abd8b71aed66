"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import { newStationSchema, stationChangeSchema } from "@houselights/core/kitchen/station-schemas";
import { clearStation } from "@/lib/kitchen/station-loads";
import { changeStation, createStation, removeStation } from "@/lib/kitchen/stations";
import { action } from "./support/define";

export const createStationAction = action("kitchen.manage", newStationSchema, createStation);
export const changeStationAction = action("kitchen.manage", stationChangeSchema, changeStation);
export const clearStationAction = action("kitchen.manage", byIdSchema, clearStation);
export const removeStationAction = action("kitchen.manage", byIdSchema, removeStation);
