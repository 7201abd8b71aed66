import { MAX_MATCHES } from "@houselights/core/leagues/league-rules";
import { type Play, playOn } from "@houselights/core/leagues/match-play";
import { now } from "@/lib/runtime/runtime";
import { sql, sqlTransaction } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { checkRows, type ImportedMatch, importKeyOf, recogniseRows, type RowProblem } from "./import-rows";
import {
  draftMatch,
  insertMatches,
  revised,
  type StoredMatch,
  tooManyMatches,
  updateMatches,
  WITH_TEAMS,
} from "./match-rows";
import { enrolBoth } from "./matches";
import { openRoster } from "./teams";

export interface MatchImportReport {
  created: number;
  updated: number;
  unchanged: number;
  problems: RowProblem[];
}

function resultFrom({ score }: ImportedMatch, match: StoredMatch): Play | undefined {
  return score && playOn(match, { status: "finished", homeScore: score.home, awayScore: score.away }, now());
}

/** An empty cell clears nothing, and a row that has been read before doesn't move its match back. */
function reviseFrom(row: ImportedMatch, match: StoredMatch): StoredMatch {
  const place = { startAt: row.startAt, pitch: row.pitch ?? match.pitch };
  const wasMovedHere = match.importKey === importKeyOf(row) && match.startAt.getTime() !== row.startAt.getTime();
  return revised(match, { ...(!wasMovedHere && place), ...resultFrom(row, match) });
}

/** Adds a file's fixtures and results to a league, all together. The same rows again change nothing. */
export async function importMatches(
  { venue }: Actor,
  leagueId: string,
  rows: ImportedMatch[],
): Promise<MatchImportReport> {
  if (rows.length > MAX_MATCHES) throw tooManyMatches();
  const { sound, problems } = checkRows(rows);

  return sqlTransaction(async (tx) => {
    const roster = await openRoster(tx, venue, leagueId);
    const existing = await tx.rows<StoredMatch>(sql`
      WITH m AS (SELECT * FROM "Match" WHERE "leagueId" = ${leagueId} FOR NO KEY UPDATE) ${WITH_TEAMS}
      ORDER BY m."startAt", m.id`);
    const recognised = recogniseRows(sound, existing, venue.timeZone);

    const [toInsert, toUpdate]: [StoredMatch[], StoredMatch[]] = [[], []];
    const counts = { updated: 0, unchanged: 0 };
    for (const row of sound) {
      const [match, importKey] = [recognised.get(row), importKeyOf(row)];
      if (!match) {
        const draft = draftMatch(roster.league, await enrolBoth(roster, row.home, row.away), row.startAt, row.pitch);
        toInsert.push({ ...draft, ...resultFrom(row, draft), importKey });
      } else if (match.status === "live" && row.score) {
        problems.push({ row: row.row, message: "This match is being played now, so its score was left alone." });
      } else {
        const next = reviseFrom(row, match);
        counts[next === match ? "unchanged" : "updated"]++;
        if (next !== match || match.importKey !== importKey) toUpdate.push({ ...next, importKey });
      }
    }

    await insertMatches(tx, roster.league, toInsert);
    await updateMatches(tx, toUpdate);
    return { created: toInsert.length, ...counts, problems: problems.sort((first, second) => first.row - second.row) };
  });
}
