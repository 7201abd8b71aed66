"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import {
  adjustmentFormSchema,
  fixturePlanSchema,
  leagueChangeSchema,
  newLeagueSchema,
  newTeamSchema,
  teamChangeSchema,
} from "@houselights/core/leagues/league-schemas";
import { matchChangeSchema, newMatchSchema } from "@houselights/core/leagues/match-schemas";
import { addAdjustment, removeAdjustment } from "@/lib/leagues/adjustments";
import { generateFixtures } from "@/lib/leagues/fixtures";
import { changeLeague, createLeague, removeLeague } from "@/lib/leagues/leagues";
import { addMatch, changeMatch, removeMatch } from "@/lib/leagues/matches";
import { addTeam, changeTeam, removeTeam } from "@/lib/leagues/teams";
import { action, quietAction } from "./support/define";

export const createLeagueAction = quietAction("leagues.manage", newLeagueSchema, createLeague);
export const changeLeagueAction = action("leagues.manage", leagueChangeSchema, changeLeague);
export const removeLeagueAction = action("leagues.manage", byIdSchema, removeLeague);

export const addTeamAction = action("leagues.manage", newTeamSchema, addTeam);
export const changeTeamAction = action("leagues.manage", teamChangeSchema, changeTeam);
export const removeTeamAction = action("leagues.manage", byIdSchema, removeTeam);

export const addAdjustmentAction = action("leagues.manage", adjustmentFormSchema, addAdjustment);
export const removeAdjustmentAction = action("leagues.manage", byIdSchema, removeAdjustment);

export const generateFixturesAction = action("leagues.manage", fixturePlanSchema, generateFixtures);
export const addMatchAction = action("leagues.manage", newMatchSchema, addMatch);
export const changeMatchAction = action("leagues.manage", matchChangeSchema, changeMatch);
export const removeMatchAction = action("leagues.manage", byIdSchema, removeMatch);
