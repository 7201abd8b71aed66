import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { TIE_BREAKERS } from "../league-rules";
import { buildTable } from "../table";
import { footnoteMarks, footnotesOf } from "../table-wording";
import { matchOf, result, seasonOf } from "./seasons";

const tableOf = (lines, options) => buildTable(seasonOf(lines.map(result), options));
const placings = (table) => table.map(({ team, placedBy }) => `${team} ${placedBy}`);

// Ash, Birch and Cedar beat each other in a circle, and all beat Dale.
const CIRCLE = [
  "Ash 1-0 Birch",
  "Birch 4-0 Cedar",
  "Cedar 2-0 Ash",
  "Ash 5-0 Dale",
  "Birch 1-0 Dale",
  "Cedar 9-0 Dale",
];

test("a three-way tie is settled by a small table among the three", () => {
  expect(placings(tableOf(CIRCLE, { tieBreakers: ["head_to_head", "goal_difference"] }))).toEqual([
    "Birch head_to_head",
    "Ash head_to_head",
    "Cedar head_to_head",
    "Dale points",
  ]);
});

test("tie-breakers apply in the league's order, and each row names the one that placed it", () => {
  expect(placings(tableOf(CIRCLE))).toEqual([
    "Cedar goal_difference",
    "Ash goals_for",
    "Birch goals_for",
    "Dale points",
  ]);
  expect(placings(tableOf(CIRCLE, { tieBreakers: ["goal_difference", "head_to_head"] })).slice(1, 3)).toEqual([
    "Ash head_to_head",
    "Birch head_to_head",
  ]);
});

test("head-to-head points come before head-to-head goal difference", () => {
  const adjustments = [{ team: "Birch", points: -3, reason: "Late fees" }];
  const table = tableOf(["Ash 9-0 Birch", "Birch 1-0 Ash", "Birch 1-0 Ash"], {
    tieBreakers: ["head_to_head"],
    adjustments,
  });
  expect(placings(table)).toEqual(["Birch head_to_head", "Ash head_to_head"]);
});

test("wins separate teams, and teams that nothing separates are listed by name", () => {
  const lines = ["Dale 1-0 Cedar", "Birch 0-0 Ash", "Birch 0-0 Ash", "Birch 0-0 Ash"];
  expect(placings(tableOf(lines, { tieBreakers: ["wins"] }))).toEqual([
    "Dale wins",
    "Ash name",
    "Birch name",
    "Cedar points",
  ]);
});

test("a deduction costs a place, and has a footnote", () => {
  const table = tableOf(["Ash 1-0 Birch"], { adjustments: [{ team: "Ash", points: -4, reason: "Ineligible player" }] });
  expect(table.map((row) => [row.team + footnoteMarks(row), row.points])).toEqual([
    ["Birch", 0],
    ["Ash*", -1],
  ]);
  expect(footnotesOf(table)).toEqual(["* Ash: 4 points deducted (Ineligible player)"]);
});

test("form is the last five results, oldest first", () => {
  const [ash] = tableOf(["1-0", "1-0", "0-1", "2-2", "1-0", "3-0"].map((score) => `Ash ${score} Birch`));
  expect(ash.form).toEqual(["win", "loss", "draw", "win", "win"]);
});

describe("for any season", () => {
  const match = fc
    .tuple(
      fc.shuffledSubarray([..."ABCDEF"], { minLength: 2, maxLength: 2 }),
      fc.record({
        homeScore: fc.nat(2),
        awayScore: fc.nat(2),
        status: fc.constantFrom("finished", "finished", "finished", "live", "scheduled"),
      }),
    )
    .map(([[home, away], play]) => matchOf({ home, away, ...play }));
  const options = fc.record({
    points: fc.record({ win: fc.integer({ min: 2, max: 4 }), draw: fc.nat(2), loss: fc.nat(1) }),
    tieBreakers: fc.shuffledSubarray([...TIE_BREAKERS]),
    adjustments: fc.array(fc.record({ team: fc.constantFrom(..."ABC"), points: fc.integer({ min: -3, max: 3 }) })),
  });
  const season = fc.tuple(fc.array(match, { maxLength: 30, size: "max" }), options).map((parts) => seasonOf(...parts));
  const holds = (check) => fc.assert(fc.property(season, check), { seed: 5, numRuns: 300 });
  const total = (rows, key) => rows.reduce((sum, row) => sum + row[key], 0);

  test("the columns add up, and ranks follow points", () =>
    holds((given) => {
      const table = buildTable(given);
      const { win, draw, loss } = given.league.points;
      expect(total(table, "won")).toBe(total(table, "lost"));
      expect(total(table, "goalsFor")).toBe(total(table, "goalsAgainst"));
      expect(total(table, "played")).toBe(2 * given.matches.filter(({ status }) => status === "finished").length);
      expect(table.map(({ team }) => team).sort()).toEqual(given.teams.map(({ name }) => name).sort());
      table.forEach((row, index) => {
        const adjusted = total(
          given.adjustments.filter(({ team }) => team === row.team),
          "points",
        );
        expect(row.points).toBe(row.won * win + row.drawn * draw + row.lost * loss + adjusted);
        expect(row.rank).toBe(index + 1);
        expect(row.points).toBeLessThanOrEqual(table[index - 1]?.points ?? Infinity);
        expect(row.placedBy === "points").toBe(table.filter(({ points }) => points === row.points).length === 1);
      });
    }));

  test("only finished matches count", () =>
    holds((given) => {
      const matches = given.matches.filter(({ status }) => status === "finished");
      expect(buildTable({ ...given, matches })).toEqual(buildTable(given));
    }));

  test("the order of teams and matches doesn't change the placings", () =>
    holds((given) => {
      const reordered = { ...given, teams: given.teams.toReversed(), matches: given.matches.toReversed() };
      expect(placings(buildTable(reordered))).toEqual(placings(buildTable(given)));
    }));
});
