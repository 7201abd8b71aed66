import { z } from "zod";
import { byIdSchema, idSchema, plannedDateSchema, requiredText, wholeNumber } from "../common/schemas";
import { PLACINGS, TIE_BREAKERS } from "./league-rules";

export const teamNameSchema = requiredText(80, "Enter a team's name.");
export const pitchSchema = requiredText(60, "Enter the pitch's name.");
const colourSchema = z
  .string("Choose a colour.")
  .regex(/^#[0-9a-f]{6}$/i, "Use a colour such as #135fcd.")
  .toLowerCase();

/** With an `id`, sending the request twice adds one. */
export const additionSchema = z.object({ id: idSchema.optional(), leagueId: idSchema });

const pointsSchema = wholeNumber(-99, 99);

export const leagueSchema = z
  .object({
    id: idSchema,
    name: requiredText(80, "Enter the league's name."),
    points: z
      .object({ win: pointsSchema, draw: pointsSchema, loss: pointsSchema })
      .refine(({ win, draw, loss }) => win >= Math.max(draw, loss), {
        path: ["win"],
        error: "A win can't be worth less than a draw or a loss.",
      }),
    tieBreakers: z
      .array(z.enum(TIE_BREAKERS))
      .refine((rules) => new Set(rules).size === rules.length, "Use each tie-breaker once."),
    forfeitGoals: wholeNumber(1, 99).describe("A forfeited match is won by this many goals to nil."),
    matchMinutes: wholeNumber(5, 600).describe("How long a match holds its pitch."),
  })
  .meta({ id: "League" });
export type League = z.output<typeof leagueSchema>;

export const newLeagueSchema = leagueSchema.partial().extend({ name: leagueSchema.shape.name });
export type NewLeague = z.output<typeof newLeagueSchema>;

export const leagueChangeSchema = leagueSchema.partial().extend(byIdSchema.shape);
export type LeagueChange = z.output<typeof leagueChangeSchema>;

export const teamSchema = z.object({ id: idSchema, name: teamNameSchema, colour: colourSchema }).meta({ id: "Team" });
export type Team = z.output<typeof teamSchema>;

export const newTeamSchema = additionSchema.extend({ name: teamNameSchema, colour: colourSchema.optional() });
export type NewTeam = z.output<typeof newTeamSchema>;

export const teamChangeSchema = teamSchema.partial().extend(byIdSchema.shape);
export type TeamChange = z.output<typeof teamChangeSchema>;

export const adjustmentSchema = z
  .object({
    id: idSchema,
    team: teamNameSchema,
    points: wholeNumber(-999, 999)
      .refine((points) => points !== 0, "Enter a number other than 0.")
      .describe("Negative for a deduction."),
    reason: requiredText(120, "Say why. It is shown under the table."),
  })
  .meta({ id: "Adjustment" });
export type Adjustment = z.output<typeof adjustmentSchema>;

export const newAdjustmentSchema = adjustmentSchema.extend(additionSchema.shape);
export type NewAdjustment = z.output<typeof newAdjustmentSchema>;

/** A phone's number pad has no minus sign, so the form asks for the direction apart. */
export const adjustmentFormSchema = newAdjustmentSchema
  .extend({ kind: z.enum(["deduction", "award"]), points: wholeNumber(1, 999) })
  .transform(({ kind, points, ...rest }) => ({ ...rest, points: kind === "deduction" ? -points : points }));

export const tableRowSchema = z
  .object({
    leagueId: idSchema,
    rank: z.int(),
    team: z.string(),
    colour: z.string(),
    played: z.int(),
    won: z.int(),
    drawn: z.int(),
    lost: z.int(),
    goalsFor: z.int(),
    goalsAgainst: z.int(),
    goalDifference: z.int(),
    points: z.int().describe("After adjustments."),
    adjustments: z.array(adjustmentSchema.pick({ points: true, reason: true })),
    form: z.array(z.enum(["win", "draw", "loss"])).describe("The last five results, oldest first."),
    placedBy: z.enum(PLACINGS).describe("The rule that settled this row's place."),
  })
  .meta({ id: "TableRow" });
export type TableRow = z.output<typeof tableRowSchema>;

export const fixturePlanSchema = z.object({
  leagueId: idSchema,
  format: z.enum(["single", "double"]).describe("Whether each pair of teams meets once, or at home and away."),
  firstDate: plannedDateSchema,
  weekdays: z.array(wholeNumber(0, 6)).min(1, "Choose at least one day.").max(7).describe("Sunday is 0."),
  times: z
    .array(z.iso.time({ precision: -1, error: "Enter a time such as 19:30." }))
    .min(1, "Add a kick-off time.")
    .max(24, "Use at most 24 kick-off times.")
    .describe("HH:mm at the venue."),
  pitches: z.array(pitchSchema).min(1, "Add a pitch.").max(24, "Use at most 24 pitches."),
});
export type FixturePlan = z.output<typeof fixturePlanSchema>;
