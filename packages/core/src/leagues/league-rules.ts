export const TIE_BREAKERS = ["goal_difference", "goals_for", "head_to_head", "wins"] as const;
export type TieBreaker = (typeof TIE_BREAKERS)[number];

/** Teams that no rule separates are listed by name. */
export const PLACINGS = ["points", ...TIE_BREAKERS, "name"] as const;
export type Placing = (typeof PLACINGS)[number];

export const PLACING_NAMES: Record<Placing, string> = {
  points: "Points",
  goal_difference: "Goal difference",
  goals_for: "Goals scored",
  head_to_head: "Head-to-head",
  wins: "Wins",
  name: "Alphabetical order",
};

export interface LeagueRules {
  points: { win: number; draw: number; loss: number };
  tieBreakers: TieBreaker[];
  forfeitGoals: number;
  matchMinutes: number;
}

export const DEFAULT_RULES: LeagueRules = {
  points: { win: 3, draw: 1, loss: 0 },
  tieBreakers: ["goal_difference", "goals_for"],
  forfeitGoals: 3,
  matchMinutes: 40,
};

export const SIDES = ["home", "away"] as const;
export type Side = (typeof SIDES)[number];

export const MAX_TEAMS = 100;
export const MAX_MATCHES = 10_000;
export const MAX_SCORE = 999;
