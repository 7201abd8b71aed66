import type { League, NewLeague, TableRow } from "@houselights/core/leagues/league-schemas";
import type { Match, NewMatch } from "@houselights/core/leagues/match-schemas";
import type { List } from "@houselights/core/common/schemas";
import { now } from "@/lib/runtime/runtime";
import type { Answer } from "./clients";
import type { Assignment, TestVenue } from "./venue";

/** A league, driven through the venue API. */
export interface TestLeague {
  id: string;
  /** The role of a screen that shows it. */
  onScreen: Assignment;
  addMatch: (details?: Partial<NewMatch>) => Promise<Match>;
  /** From a line such as "Ash 2-1 Birch". */
  addResult: (line: string, details?: Partial<NewMatch>) => Promise<Match>;
  matches: () => Promise<Match[]>;
  table: () => Promise<TableRow[]>;
}

async function bodyOf<Body>(request: Promise<Answer<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status !== 200) throw new Error(`The venue API refused: ${JSON.stringify(body)}`);
  return body;
}

export async function createTestLeague({ api }: TestVenue, rules: Partial<NewLeague> = {}): Promise<TestLeague> {
  const { id } = await bodyOf(api.post<League>("/leagues", { name: "Friday Fives", ...rules }));
  const addMatch: TestLeague["addMatch"] = (details) =>
    bodyOf(api.post<Match>(`/leagues/${id}/matches`, { home: "Ash", away: "Birch", startAt: now(), ...details }));
  return {
    id,
    onScreen: { role: "scoreboard", leagueIds: [id] },
    addMatch,
    addResult(line, details): Promise<Match> {
      const [home, homeScore, awayScore, away] = line.split(/ (\d+)-(\d+) /);
      const score = { homeScore: Number(homeScore), awayScore: Number(awayScore) };
      return addMatch({ home, away, status: "finished", ...score, ...details });
    },
    matches: async () => (await bodyOf(api.get<List<Match>>(`/leagues/${id}/matches`))).items,
    table: async () => (await bodyOf(api.get<List<TableRow>>(`/leagues/${id}/table`))).items,
  };
}
