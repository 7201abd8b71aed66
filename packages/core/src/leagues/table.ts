import type { LeagueRules, Placing } from "./league-rules";
import type { Adjustment, League, TableRow, Team } from "./league-schemas";
import type { Match } from "./match-schemas";

const FORM_LENGTH = 5;

/** Everything that is known of one league. */
export interface Season {
  league: League;
  teams: Team[];
  /** In order of kick-off. */
  matches: Match[];
  adjustments: Adjustment[];
}

export type Outcome = TableRow["form"][number];
type Standing = Omit<TableRow, "rank" | "placedBy">;
type Tally = Omit<Standing, "leagueId" | "team" | "colour" | "adjustments">;

function tally(team: string, results: Match[], worth: LeagueRules["points"]): Tally {
  const outcomes: Outcome[] = [];
  let [goalsFor, goalsAgainst] = [0, 0];
  for (const { home, away, homeScore, awayScore } of results) {
    if (home !== team && away !== team) continue;
    const [scored, conceded] = home === team ? [homeScore, awayScore] : [awayScore, homeScore];
    goalsFor += scored;
    goalsAgainst += conceded;
    outcomes.push(scored > conceded ? "win" : scored < conceded ? "loss" : "draw");
  }
  const count = (wanted: Outcome): number => outcomes.filter((outcome) => outcome === wanted).length;
  return {
    played: outcomes.length,
    won: count("win"),
    drawn: count("draw"),
    lost: count("loss"),
    goalsFor,
    goalsAgainst,
    goalDifference: goalsFor - goalsAgainst,
    points: outcomes.reduce((sum, outcome) => sum + worth[outcome], 0),
    form: outcomes.slice(-FORM_LENGTH),
  };
}

type Compare = (first: Standing, second: Standing) => number;

const MEASURES = { points: "points", goal_difference: "goalDifference", goals_for: "goalsFor", wins: "won" } as const;

/** Compares by a small table of the matches among all the tied teams. */
function headToHead(tied: Standing[], results: Match[], worth: LeagueRules["points"]): Compare {
  const names = new Set(tied.map(({ team }) => team));
  const meetings = results.filter(({ home, away }) => names.has(home) && names.has(away));
  return (first, second) => {
    const [one, other] = [tally(first.team, meetings, worth), tally(second.team, meetings, worth)];
    return other.points - one.points || other.goalDifference - one.goalDifference;
  };
}

/** Sorts standings into runs that the comparison can't tell apart. */
function levelGroups(standings: Standing[], compare: Compare): Standing[][] {
  const groups: [Standing, ...Standing[]][] = [];
  for (const standing of [...standings].sort(compare)) {
    const last = groups.at(-1);
    if (last && compare(last[0], standing) === 0) last.push(standing);
    else groups.push([standing]);
  }
  return groups;
}

export function buildTable({ league, teams, matches, adjustments }: Season): TableRow[] {
  const results = matches.filter(({ status }) => status === "finished");

  function standingOf({ name, colour }: Team): Standing {
    const record = tally(name, results, league.points);
    const own = adjustments.filter(({ team }) => team === name).map(({ points, reason }) => ({ points, reason }));
    const points = own.reduce((sum, adjustment) => sum + adjustment.points, record.points);
    return { leagueId: league.id, team: name, colour, ...record, points, adjustments: own };
  }

  function place(tied: Standing[], [rule = "name", ...later]: Placing[]): Omit<TableRow, "rank">[] {
    const placed = (standing: Standing): Omit<TableRow, "rank"> => ({ ...standing, placedBy: rule });
    if (rule === "name")
      return tied.sort((first, second) => first.team.localeCompare(second.team, "en", { numeric: true })).map(placed);

    const compare: Compare =
      rule === "head_to_head"
        ? headToHead(tied, results, league.points)
        : (first, second): number => second[MEASURES[rule]] - first[MEASURES[rule]];
    return levelGroups(tied, compare).flatMap((group) => (group.length > 1 ? place(group, later) : group.map(placed)));
  }

  const ordered = place(teams.map(standingOf), ["points", ...league.tieBreakers]);
  return ordered.map((row, index) => ({ ...row, rank: index + 1 }));
}
