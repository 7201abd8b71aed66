import { clearable } from "@houselights/core/common/schemas";
import { nameKey } from "@houselights/core/guests/names";
import { pitchSchema, teamNameSchema } from "@houselights/core/leagues/league-schemas";
import { scoreSchema } from "@houselights/core/leagues/match-schemas";
import { venueDate } from "@houselights/core/venues/calendar";
import { z } from "zod";
import { PLAYS_ITSELF, type StoredMatch } from "./match-rows";

const importedMatchSchema = z
  .object({
    row: z.int(),
    home: teamNameSchema,
    away: teamNameSchema,
    startAt: z.date("Enter a full date."),
    pitch: clearable(pitchSchema),
    score: z.object({ home: scoreSchema, away: scoreSchema }).optional(),
  })
  .refine(({ home, away }) => nameKey(home) !== nameKey(away), PLAYS_ITSELF);
export type ImportedMatch = z.output<typeof importedMatchSchema>;

export interface RowProblem {
  row: number;
  message: string;
}

type Meeting = Pick<ImportedMatch, "home" | "away" | "startAt">;

const keyOf = ({ home, away }: Meeting, when: string): string => JSON.stringify([nameKey(home), nameKey(away), when]);

export const importKeyOf = (meeting: Meeting): string => keyOf(meeting, meeting.startAt.toISOString());

const COLUMN_NAMES: Record<PropertyKey, string> = {
  home: "Home team: ",
  away: "Away team: ",
  pitch: "Pitch: ",
  score: "Score: ",
};

export function checkRows(rows: ImportedMatch[]): { sound: ImportedMatch[]; problems: RowProblem[] } {
  const sound = new Map<string, ImportedMatch>();
  const problems: RowProblem[] = [];
  for (const given of rows) {
    const { data, error } = importedMatchSchema.safeParse(given);
    const first = data && sound.get(importKeyOf(data));
    if (error) {
      const faults = error.issues.map(({ path, message }) => (COLUMN_NAMES[path[0] ?? ""] ?? "") + message);
      problems.push({ row: given.row, message: [...new Set(faults)].join(" ") });
    } else if (first) {
      problems.push({ row: given.row, message: `This match is already on row ${first.row}.` });
    } else {
      sound.set(importKeyOf(data), data);
    }
  }
  return { sound: [...sound.values()], problems };
}

function hasOtherResult({ status, homeScore, awayScore }: StoredMatch, { score }: ImportedMatch): boolean {
  return status === "finished" && score !== undefined && (score.home !== homeScore || score.away !== awayScore);
}

/** Finds the match that each row is about, if the league has it. No match is given to two rows. */
export function recogniseRows(
  rows: ImportedMatch[],
  matches: StoredMatch[],
  timeZone: string,
): Map<ImportedMatch, StoredMatch> {
  const recognised = new Map<ImportedMatch, StoredMatch>();
  const unclaimed = new Set(matches);

  function claim(
    matchKey: (match: StoredMatch) => string | null,
    rowKey: (row: ImportedMatch) => string,
    fits: (match: StoredMatch, row: ImportedMatch) => boolean = () => true,
  ): void {
    const byKey = new Map<string | null, Set<StoredMatch>>();
    for (const match of unclaimed) {
      const key = matchKey(match);
      byKey.set(key, (byKey.get(key) ?? new Set<StoredMatch>()).add(match));
    }
    for (const row of rows.filter((each) => !recognised.has(each))) {
      const match = [...(byKey.get(rowKey(row)) ?? [])].find((each) => unclaimed.has(each) && fits(each, row));
      if (!match) continue;
      unclaimed.delete(match);
      recognised.set(row, match);
    }
  }

  const dayKeyOf = (meeting: Meeting): string => keyOf(meeting, venueDate(meeting.startAt, timeZone));
  claim(importKeyOf, importKeyOf);
  claim(({ importKey }) => importKey, importKeyOf);
  // Another time that day is a corrected kick-off, but with another result too it is a second match.
  claim(dayKeyOf, dayKeyOf, (match, row) => !hasOtherResult(match, row));
  return recognised;
}
