import type { TableRow } from "@houselights/core/leagues/league-schemas";
import { listLeagues } from "@/lib/leagues/leagues";
import { readLeagueTable } from "@/lib/leagues/seasons";
import type { Actor } from "@/lib/venues/actor";
import { writeCsv } from "./csv";

async function* eachTable(actor: Actor): AsyncGenerator<(TableRow & { league: string })[]> {
  for (const { id, name } of (await listLeagues(actor)).items) {
    yield (await readLeagueTable(actor, { id })).items.map((row) => ({ ...row, league: name }));
  }
}

export function exportTables(actor: Actor): AsyncGenerator<string> {
  return writeCsv(eachTable(actor), {
    League: (row) => row.league,
    Rank: (row) => row.rank,
    Team: (row) => row.team,
    Played: (row) => row.played,
    Won: (row) => row.won,
    Drawn: (row) => row.drawn,
    Lost: (row) => row.lost,
    "Goals for": (row) => row.goalsFor,
    "Goals against": (row) => row.goalsAgainst,
    "Goal difference": (row) => row.goalDifference,
    Points: (row) => row.points,
  });
}
