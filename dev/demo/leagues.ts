import type { NewLeague } from "@houselights/core/leagues/league-schemas";
import { shiftDate, tradingDate, tradingDay } from "@houselights/core/venues/calendar";
import { addAdjustment } from "@/lib/leagues/adjustments";
import { generateFixtures } from "@/lib/leagues/fixtures";
import { importMatches } from "@/lib/leagues/import-matches";
import { createLeague } from "@/lib/leagues/leagues";
import { changeMatch } from "@/lib/leagues/matches";
import { listMatches } from "@/lib/leagues/seasons";
import { addTeam } from "@/lib/leagues/teams";
import type { Demo } from "./context";

interface LeagueSketch {
  rules: NewLeague;
  /** Strongest first. */
  teams: string[];
  pitches: string[];
  times: string[];
  weeksPlayed: number;
}

const LEAGUES: LeagueSketch[] = [
  {
    rules: { name: "Premier Fives" },
    teams: [
      "Canal Street Rovers",
      "Northgate Athletic",
      "Real Sociable",
      "Inter Mill Lane",
      "Dockside Dynamo",
      "Orły Białystok",
      "Old Brewery Wanderers",
      "Atlético Allotments",
      "St Brendan's",
      "Royal Infirmary Night Shift",
    ],
    pitches: ["Pitch 1", "Pitch 2"],
    times: ["19:00", "19:45", "20:30"],
    weeksPlayed: 10,
  },
  {
    rules: { name: "Women's Sevens", tieBreakers: ["head_to_head", "goal_difference", "goals_for"], matchMinutes: 55 },
    teams: ["Harbour Belles", "Kestrels", "Parkside United", "Victoria Road", "Red Kites", "Foundry Lane", "Swifts"],
    pitches: ["The Dome"],
    times: ["18:30", "19:30", "20:30"],
    weeksPlayed: 7,
  },
];

/** The season is dated back from this trading day, so it has a round tonight at whatever hour it is made. */
async function seedLeague({ owner, clock, dice }: Demo, sketch: LeagueSketch): Promise<void> {
  const { rules, teams, weeksPlayed, ...slots } = sketch;
  const tonight = tradingDate(clock.now(), owner.venue.timeZone);
  const league = await createLeague(owner, rules);
  const leagueId = league.id;
  for (const name of teams) await addTeam(owner, { leagueId, name });
  await generateFixtures(owner, {
    ...slots,
    leagueId,
    format: "double",
    firstDate: shiftDate(tonight, -7 * weeksPlayed),
    weekdays: [new Date(tonight).getUTCDay()],
  });

  const { start } = tradingDay(tonight, owner.venue.timeZone);
  const played = (await listMatches(owner, league)).items.filter(({ startAt }) => new Date(startAt) < start);
  const goalsOf = (team: string): number => dice.between(0, 7 - Math.floor(teams.indexOf(team) / 2));
  const results = played.map(({ home, away, startAt }, row) => {
    return { row, home, away, startAt: new Date(startAt), score: { home: goalsOf(home), away: goalsOf(away) } };
  });
  await importMatches(owner, leagueId, results);

  const missed = played.find(({ away }) => away === teams.at(-1));
  if (!missed) return;
  await changeMatch(owner, { id: missed.id, forfeitedBy: "away" });
  await addAdjustment(owner, { leagueId, team: missed.away, points: -1, reason: "Failed to field a team" });
}

export async function seedLeagues(demo: Demo): Promise<void> {
  for (const sketch of LEAGUES) await seedLeague(demo, sketch);
}
