import { z } from "zod";
import { idSchema } from "../common/schemas";

export const stationSchema = z
  .object({ id: idSchema, name: z.string(), amberAfterSeconds: z.int(), redAfterSeconds: z.int() })
  .meta({ id: "Station" });
export type Station = z.output<typeof stationSchema>;
