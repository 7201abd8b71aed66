import { byIdSchema, listOf, nothingSchema } from "@houselights/core/common/schemas";
import {
  commandRequestSchema,
  newPairingCodeSchema,
  pairingCodeSchema,
  screenChangeSchema,
  screenSchema,
} from "@houselights/core/screens/schemas";
import { commandScreen } from "@/lib/screens/commands";
import { createPairingCode } from "@/lib/screens/pairing";
import { changeScreen, listScreens, unpairScreen } from "@/lib/screens/screens";
import { type Route, route } from "../http/route";

export const screenRoutes: Route[] = [
  route({
    method: "post",
    path: "/pairing-codes",
    summary: "Make a single-use code that pairs one screen",
    permission: "screens.manage",
    input: newPairingCodeSchema,
    reply: pairingCodeSchema,
    run: createPairingCode,
  }),
  route({
    method: "get",
    path: "/screens",
    summary: "List the paired screens",
    permission: "screens.manage",
    input: nothingSchema,
    reply: listOf(screenSchema),
    run: listScreens,
  }),
  route({
    method: "patch",
    path: "/screens/:id",
    summary: "Rename a screen or change its role",
    permission: "screens.manage",
    input: screenChangeSchema,
    reply: screenSchema,
    run: changeScreen,
  }),
  route({
    method: "post",
    path: "/screens/:id/commands",
    summary: "Have an online screen show its name, or restart",
    permission: "screens.manage",
    input: commandRequestSchema,
    reply: screenSchema,
    run: commandScreen,
  }),
  route({
    method: "delete",
    path: "/screens/:id",
    summary: "Unpair a screen",
    permission: "screens.manage",
    input: byIdSchema,
    reply: screenSchema,
    run: unpairScreen,
  }),
];
