"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import {
  clockSettingSchema,
  newGoalSchema,
  scoreCorrectionSchema,
  whistleSchema,
} from "@houselights/core/leagues/match-schemas";
import { scoreGoal, undoGoal } from "@/lib/leagues/goals";
import { blowWhistle, changeMatch } from "@/lib/leagues/matches";
import { action } from "./support/define";

export const scoreGoalAction = action("matches.score", newGoalSchema, scoreGoal);
export const undoGoalAction = action("matches.score", byIdSchema, undoGoal);
export const whistleAction = action("matches.score", whistleSchema, blowWhistle);
export const setClockAction = action("matches.score", clockSettingSchema, changeMatch);
export const correctScoreAction = action("matches.score", scoreCorrectionSchema, changeMatch);
