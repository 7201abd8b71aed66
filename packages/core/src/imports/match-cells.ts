import { isPlannable, TOO_FAR_AHEAD } from "../common/schemas";
import { atVenueTime } from "../venues/calendar";
import { type Cell, cellProblem, isBlank, keywordOf, readCount } from "./cells";
import { dateReader, readTime } from "./dates";
import { type CellOf, type Reading, readRows, type Sifted } from "./layout";
import type { MatchField } from "./match-columns";
import type { Table } from "./table";

interface Score {
  home: number;
  away: number;
}

export interface MatchLine {
  row: number;
  home: string;
  away: string;
  startAt: Date;
  pitch?: string | null;
  score?: Score;
}

// Midnight would belong to the trading day before.
const TIME_WHEN_UNKNOWN = "12:00";

const isUndecided = (cell: Cell): boolean =>
  isBlank(cell) || /^(?:vs?\.?|tb[acd]|p ?- ?p|postponed|-:-)$/i.test(cell.text);

function readJointScore(cell: Cell): Score | undefined {
  if (isUndecided(cell)) return undefined;
  const text = keywordOf(cell.text);
  const [, home, away] = /^(\d{1,3}) ?[-:] ?(\d{1,3})(?: ?\(.*\))?$/.exec(text) ?? [];
  if (home && away) return { home: Number(home), away: Number(away) };
  const isDate = /^(?:\d+-[a-z]{3}|[a-z]{3}-\d+|\d+[-/.]\d+[-/.]\d+)$/.test(text);
  throw cellProblem(
    cell,
    isDate
      ? "A spreadsheet turned the score into a date. Format the column as text and enter it again."
      : "Write a score such as 2 - 1, or leave it empty.",
  );
}

function readScore(cell: CellOf<MatchField>): Score | undefined {
  const [home, away] = [cell("homeScore"), cell("awayScore")];
  if (isUndecided(home) && isUndecided(away)) return readJointScore(cell("score"));
  const missing = [home, away].find(isUndecided);
  if (missing) throw cellProblem(missing, "Give both scores, or neither for a match that hasn't been played.");
  return { home: readCount(home), away: readCount(away) };
}

function readTeam(cell: Cell): string {
  if (!cell.text) throw cellProblem(cell, "Name the team.");
  return cell.text;
}

export function readMatchLines(table: Table, { mapping, dateOrder, timeZone, now }: Reading): Sifted<MatchLine> {
  const readDate = dateReader(dateOrder, now);

  function readStart(cell: CellOf<MatchField>): Date {
    const { date, time = TIME_WHEN_UNKNOWN, instant } = readDate(cell("date"));
    if (!isPlannable(date)) throw cellProblem(cell("date"), TOO_FAR_AHEAD);
    if (!isUndecided(cell("time"))) return atVenueTime(date, readTime(cell("time")), timeZone);
    return instant === undefined ? atVenueTime(date, time, timeZone) : new Date(instant);
  }

  return readRows<MatchField, MatchLine>(table, mapping, (cell, row) => ({
    row,
    startAt: readStart(cell),
    home: readTeam(cell("home")),
    away: readTeam(cell("away")),
    pitch: isUndecided(cell("pitch")) ? undefined : cell("pitch").text,
    score: readScore(cell),
  }));
}
