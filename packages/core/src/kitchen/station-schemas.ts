import { z } from "zod";
import { byIdSchema, idSchema, requiredText } from "../common/schemas";

export const stationSchema = z
  .object({ id: idSchema, name: z.string(), amberAfterSeconds: z.int(), redAfterSeconds: z.int() })
  .meta({ id: "Station" });
export type Station = z.output<typeof stationSchema>;

const OUT_OF_RANGE = "Enter a time from 1 second to 24 hours.";
const thresholdSchema = z.int(OUT_OF_RANGE).min(1, OUT_OF_RANGE).max(86_400, OUT_OF_RANGE);

const stationDetailsSchema = z.object({
  name: requiredText(60, "Enter a name, such as Grill."),
  amberAfterSeconds: thresholdSchema.optional(),
  redAfterSeconds: thresholdSchema.optional(),
});

export const newStationSchema = stationDetailsSchema.extend({ id: idSchema.optional() });
export type NewStation = z.output<typeof newStationSchema>;

export const stationChangeSchema = byIdSchema.extend(stationDetailsSchema.partial().shape);
export type StationChange = z.output<typeof stationChangeSchema>;
