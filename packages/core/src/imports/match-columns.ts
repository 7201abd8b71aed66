import { type Columns, type FieldRule, heading, mapsAny } from "./headings";

const MATCH = "match|game|fixture";
const TEAM = "team|side|club";
const GOALS = "scores?|goals?|points|pts";
const FINAL = "ft|fulltime|final";
const START = "kickoff|ko|starts?";

function team(label: string, side: string, place: string): FieldRule {
  return { label, headings: [heading([side], `${TEAM}|name`), heading([TEAM, place], "name")] };
}

function goals(label: string, side: string, shorthand: string): FieldRule {
  return { label, headings: [heading([shorthand]), heading([side, GOALS], `${TEAM}|${FINAL}`)] };
}

const fields = {
  date: {
    label: "Date",
    headings: [heading(["date"], `${MATCH}|${START}|time|and|of`), heading([`${START}|when|played`], "at|on")],
  },
  time: { label: "Time", headings: [heading([`time|${START}`], `${MATCH}|time|local`)] },
  pitch: {
    label: "Pitch",
    headings: [heading(["pitch|court|field|rink|lane"], "name|number|no"), heading(["venue|location|ground"])],
  },
  home: team("Home team", "home|hosts?", "1|a"),
  away: team("Away team", "away|visitors?|visiting|guests?", "2|b"),
  homeScore: goals("Home score", "home|h|1|teama", "fthg|hg"),
  awayScore: goals("Away score", "away|visitors?|a|v|2|teamb", "ftag|ag"),
  score: {
    label: "Score, in one column",
    headings: [heading([`score|${FINAL}`], `${MATCH}|${FINAL}`), heading(["result"], `${MATCH}|${FINAL}`)],
  },
};

export type MatchField = keyof typeof fields;

export const MATCH_COLUMNS: Columns<MatchField> = {
  fields,
  dateFields: ["date"],
  missingFrom(mapping) {
    const needed: MatchField[] = ["date", "home", "away"];
    if (mapsAny(mapping, "homeScore", "awayScore")) needed.push("homeScore", "awayScore");
    const missing = needed.filter((field) => !mapsAny(mapping, field)).map((field) => fields[field].label);
    return missing.length > 0 ? `The file needs a column for: ${missing.join(", ")}.` : undefined;
  },
};
