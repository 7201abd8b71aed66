import { z } from "zod";
import { idSchema, instantSchema } from "../common/schemas";

export const matchSchema = z
  .object({
    id: idSchema,
    leagueId: idSchema,
    home: z.string(),
    away: z.string(),
    homeScore: z.int(),
    awayScore: z.int(),
    status: z.enum(["scheduled", "live", "finished"]),
    clockSeconds: z.int(),
    clockRunning: z.boolean(),
    clockUpdatedAt: instantSchema,
    startAt: instantSchema,
    pitch: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: "Match" });
export type Match = z.output<typeof matchSchema>;
