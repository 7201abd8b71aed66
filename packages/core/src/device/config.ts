import { z } from "zod";
import { idSchema, instantSchema } from "../common/schemas";
import { stationSchema } from "../kitchen/station-schemas";
import { screenSchema } from "../screens/schemas";

/** Everything a screen needs to play its role. It caches this, so nothing here is about a guest. */
export const deviceConfigSchema = screenSchema
  .pick({ deviceId: true, name: true, role: true, stationId: true, leagueIds: true, soundOn: true })
  .extend({
    venueId: idSchema,
    venueName: z.string(),
    region: z.object({ timeZone: z.string(), country: z.string(), currency: z.string() }),
    logoPath: z.string().nullable().describe("Relative to the server's address."),
    staffPinHash: z.string(),
    nightlyWindow: z.object({ start: z.string(), end: z.string() }).describe("HH:mm at the venue."),
    station: stationSchema.nullable().describe("For a kitchen display."),
    terms: z.object({ version: z.int(), body: z.string() }).nullable().describe("For a kiosk."),
    configVersion: z.int(),
    serverTime: instantSchema,
  })
  .meta({ id: "DeviceConfig" });
export type DeviceConfig = z.output<typeof deviceConfigSchema>;

export const pairedDeviceSchema = deviceConfigSchema.extend({ deviceToken: z.string() });
export type PairedDevice = z.output<typeof pairedDeviceSchema>;
