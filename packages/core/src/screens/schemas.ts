import { z } from "zod";
import { byIdSchema, clearable, idSchema, instantSchema, requiredText, text } from "../common/schemas";
import { screenHealthSchema } from "../diagnostics/health";
import { SCREEN_ROLES } from "../venues/permissions";

const roleSchema = z.enum(SCREEN_ROLES, "Choose a role.");

export const pairRequestSchema = z.object({ code: text(64) });
export type PairRequest = z.output<typeof pairRequestSchema>;

export const newPairingCodeSchema = z.object({
  replacesId: idSchema.optional().describe("A screen that hands its name and role to the new one, and is unpaired."),
});
export type NewPairingCode = z.output<typeof newPairingCodeSchema>;

export const pairingCodeSchema = z.object({ id: idSchema, code: z.string(), expiresAt: instantSchema });
export type PairingCode = z.output<typeof pairingCodeSchema>;

export const screenSchema = z
  .object({
    deviceId: idSchema,
    name: z.string(),
    role: roleSchema,
    stationId: idSchema.nullable(),
    leagueIds: z.array(idSchema),
    soundOn: z.boolean(),
    online: z.boolean(),
    health: screenHealthSchema.nullable().describe("As last heard. Null until the tablet first reports."),
    lastSeenAt: instantSchema,
    pairedAt: instantSchema,
  })
  .meta({ id: "Screen" });
export type Screen = z.output<typeof screenSchema>;

export const screenChangeSchema = byIdSchema.extend({
  name: requiredText(60, "Enter a name.").optional(),
  role: roleSchema.optional(),
  stationId: clearable(idSchema),
  leagueIds: z.array(idSchema).max(50, "Choose at most 50 leagues.").optional(),
  soundOn: z.boolean().optional(),
});
export type ScreenChange = z.output<typeof screenChangeSchema>;

export const commandRequestSchema = byIdSchema.extend({
  command: z.enum(["identify", "restart"], "Use identify or restart."),
});
export type CommandRequest = z.output<typeof commandRequestSchema>;
