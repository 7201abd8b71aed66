import { z } from "zod";
import {
  byIdSchema,
  clearable,
  idSchema,
  instantSchema,
  isPlannable,
  TOO_FAR_AHEAD,
  wholeNumber,
} from "../common/schemas";
import { MAX_SCORE, SIDES } from "./league-rules";
import { additionSchema, leagueSchema, pitchSchema, tableRowSchema, teamNameSchema } from "./league-schemas";

const sideSchema = z.enum(SIDES);
const statusSchema = z.enum(["scheduled", "live", "finished"]);
export const scoreSchema = wholeNumber(0, MAX_SCORE);

export const matchSchema = z
  .object({
    id: idSchema,
    leagueId: idSchema,
    home: z.string(),
    away: z.string(),
    homeColour: z.string(),
    awayColour: z.string(),
    homeScore: z.int(),
    awayScore: z.int(),
    status: statusSchema,
    postponed: z.boolean().describe("A scheduled match that is waiting for a new date."),
    forfeitedBy: sideSchema.nullable(),
    clockSeconds: z.int(),
    clockRunning: z.boolean(),
    clockUpdatedAt: instantSchema,
    startAt: instantSchema,
    pitch: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: "Match" });
export type Match = z.output<typeof matchSchema>;

/** What a browser's date and time field gives. */
export const VENUE_DATE_TIME = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d)$/;

const NO_KICK_OFF = "Enter a full date and time.";
const kickOffSchema = z
  .string(NO_KICK_OFF)
  .refine((time) => instantSchema.safeParse(time.replace(VENUE_DATE_TIME, "$&:00Z")).success, NO_KICK_OFF)
  .refine(isPlannable, TOO_FAR_AHEAD)
  .describe("An ISO 8601 time, or YYYY-MM-DDTHH:mm on the venue's clocks.");

const matchDetailsSchema = z
  .object({
    home: teamNameSchema,
    away: teamNameSchema,
    startAt: kickOffSchema,
    pitch: clearable(pitchSchema),
    status: statusSchema,
    postponed: z.boolean(),
    forfeitedBy: sideSchema.nullable(),
    homeScore: scoreSchema,
    awayScore: scoreSchema,
    clockRunning: z.boolean(),
    clockSeconds: wholeNumber(0, 86_400),
  })
  .partial();

export const newMatchSchema = matchDetailsSchema.extend({
  ...additionSchema.shape,
  home: teamNameSchema,
  away: teamNameSchema,
  startAt: kickOffSchema,
});
export type NewMatch = z.output<typeof newMatchSchema>;

export const matchChangeSchema = matchDetailsSchema.extend(byIdSchema.shape);
export type MatchChange = z.output<typeof matchChangeSchema>;

export const whistleSchema = byIdSchema.extend({ call: z.enum(["start", "pause", "resume", "finish", "reopen"]) });
export type Whistle = z.output<typeof whistleSchema>;

export const clockSettingSchema = byIdSchema
  .extend({ minutes: wholeNumber(0, 999), seconds: wholeNumber(0, 59) })
  .transform(({ id, minutes, seconds }) => ({ id, clockSeconds: minutes * 60 + seconds }));

export const scoreCorrectionSchema = byIdSchema.extend({ homeScore: scoreSchema, awayScore: scoreSchema });

export const newGoalSchema = z.object({ id: idSchema, matchId: idSchema, side: sideSchema });
export type NewGoal = z.output<typeof newGoalSchema>;

export const scoreboardSchema = z.object({
  leagues: z.array(leagueSchema.pick({ id: true, name: true })),
  matches: z.array(matchSchema).describe("Those that are live, tonight's, and each league's latest results."),
  tables: z.array(tableRowSchema),
  tonight: z.object({ start: instantSchema, end: instantSchema }).describe("The venue's trading day."),
});
export type Scoreboard = z.output<typeof scoreboardSchema>;
