import { expect, test } from "vitest";
import { KICK_OFF, matchOf, result, seasonOf } from "@houselights/core/leagues/__tests__/seasons";
import { buildScoreboard } from "@houselights/core/leagues/scoreboard";
import { paginate, slidesOf } from "../running-order";

function slides(seasons, now = KICK_OFF.getTime()) {
  const board = buildScoreboard(seasons, KICK_OFF, "Europe/London");
  return slidesOf(board, now, { matches: 8, rows: 3 }).map(
    (slide) => `${slide.leagueName} ${slide.title} ${slide.page}`,
  );
}

test("every league has its panels in turn, with empty ones left out and a long table paged", () => {
  const fives = seasonOf([result("Cedar 1-0 Dale"), matchOf()], { name: "Fives" });
  const empty = seasonOf([], { id: "empty", name: "Empty" });
  const nextYear = matchOf({ leagueId: "sevens", startAt: "2031-01-01T19:00:00.000Z" });
  const sevens = seasonOf([nextYear], { id: "sevens", name: "Sevens" });

  expect(slides([fives, empty, sevens])).toEqual([
    "Fives Tonight 1",
    "Fives Results 1",
    "Fives Table 1",
    "Fives Table 2",
    "Sevens Table 1",
  ]);
});

test("Tonight ends at 04:00 even with no word from the server", () => {
  const seasons = [seasonOf([matchOf()], { name: "Fives" })];
  expect(slides(seasons, Date.parse("2030-03-02T03:59:59Z"))).toEqual(["Fives Tonight 1", "Fives Table 1"]);
  expect(slides(seasons, Date.parse("2030-03-02T04:00:00Z"))).toEqual(["Fives Table 1"]);
});

test("pages are filled evenly", () => {
  expect(paginate([..."abcdefghijk"], 10).map((page) => page.join(""))).toEqual(["abcdef", "ghijk"]);
  expect(paginate([], 10)).toEqual([]);
});
