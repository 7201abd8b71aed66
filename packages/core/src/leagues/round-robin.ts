import type { FixturePlan } from "./league-schemas";

export interface Pairing {
  home: string;
  away: string;
}

const reversed = ({ home, away }: Pairing): Pairing => ({ home: away, away: home });

/** The circle method: one seat stays while the rest turn. With an odd number of teams that seat is the bye. */
function firstLeg(teams: string[]): Pairing[] {
  const turning = teams.length % 2 === 0 ? teams.length - 1 : teams.length;
  const pairings: Pairing[] = [];
  for (let round = 0; round < turning; round++) {
    const games: Pairing[] = [];
    for (let step = 0; step <= turning / 2; step++) {
      const home = teams[(round + step) % turning];
      const away = teams[step === 0 ? turning : (round - step + turning) % turning];
      if (home === undefined || away === undefined) continue;
      games.push((step === 0 ? round : step) % 2 === 0 ? { home, away } : reversed({ home, away }));
    }
    // Otherwise the team in the fixed seat would have the first kick-off every week.
    const opener = Math.floor(round / 2) % games.length;
    pairings.push(...games.slice(opener), ...games.slice(0, opener));
  }
  return pairings;
}

/** The matches that a round robin still lacks, round by round. */
export function missingPairings(teams: string[], format: FixturePlan["format"], existing: Pairing[]): Pairing[] {
  const keyOf = ({ home, away }: Pairing): string => JSON.stringify([home, away]);
  const arranged = new Map<string, number>();
  const countOf = (pairing: Pairing): number => arranged.get(keyOf(pairing)) ?? 0;
  const arrange = (pairing: Pairing): unknown => arranged.set(keyOf(pairing), countOf(pairing) + 1);
  existing.forEach(arrange);

  const leg = firstLeg(teams);
  const legs = format === "double" ? [leg, leg.map(reversed)] : [leg];
  const missing: Pairing[] = [];
  for (const pairing of legs.flat()) {
    if (countOf(pairing) > 0 || countOf(reversed(pairing)) >= legs.length) continue;
    arrange(pairing);
    missing.push(pairing);
  }
  return missing;
}
