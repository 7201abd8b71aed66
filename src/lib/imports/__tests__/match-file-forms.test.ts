import { expect, test } from "vitest";
import { csv, workbook } from "./files";
import { contentOf, readMatches } from "./reading";

const EXPECTED = [
  { startAt: new Date("2026-09-19T18:30:00Z"), home: "Otters", away: "Herons", score: { home: 2, away: 0 } },
  { startAt: new Date("2026-11-07T15:00:00Z"), home: "Herons", away: "Otters" },
];

const inOneColumn = (score, unplayed = "", [late, early] = ["19:30", "15:00"]) =>
  csv(
    "Date,Time,Home,Score,Away",
    `2026-09-19,${late},Otters,${score},Herons`,
    `2026-11-07,${early},Herons,${unplayed},Otters`,
  );

const FORMS = {
  "scores in two columns": csv(
    "Date,Time,Home,Away,Home score,Away score",
    "2026-09-19,19:30,Otters,Herons,2,0",
    "2026-11-07,15:00,Herons,Otters,,",
  ),
  "scores in one column": inOneColumn("2 - 0"),
  "a long dash, and v for unplayed": inOneColumn("2–0", "v"),
  "a colon and a half-time score": inOneColumn("2:0 (1:0)", "-"),
  "a twelve-hour clock": inOneColumn("2-0", "", ["7.30 p.m.", "3PM"]),
  "seconds, and a time as a fraction": inOneColumn("2-0", "", ["19:30:00", "0.625"]),
  "the headings of public results files": csv(
    "Div,Date,Time,HomeTeam,AwayTeam,HTHG,HTAG,FTHG,FTAG,FTR,HS,AS",
    "E0,19/09/26,19:30,Otters,Herons,1,0,2,0,H,14,9",
    "E0,07/11/26,15:00,Herons,Otters,,,,,,,",
  ),
  "the date and time together": csv(
    "Kick-off;Team 1;FT;Team 2",
    "Sat Sep 19 2026 7:30 pm;Otters;2-0;Herons",
    "2026-11-07T16:00:00+01:00;Herons;;Otters",
  ),
  "typed cells in a workbook": workbook({
    Fixtures: [
      ["Match date", "KO", "Team (home)", "Team (away)", "Goals home", "Goals away"],
      [new Date("2026-09-19"), new Date("1899-12-30T19:30:00Z"), "Otters", "Herons", 2, 0],
      [new Date("2026-11-07T15:00:00Z"), null, "Herons", "Otters"],
    ],
  }),
};

test.each(Object.keys(FORMS))("a file with %s gives the same matches", async (form) => {
  expect(contentOf(await readMatches(FORMS[form]))).toEqual({ rows: EXPECTED, problems: [] });
});

test.each([
  ["a score that became a date", inOneColumn("02-Jan"), /turned the score into a date/],
  ["a word for a score", inOneColumn("home win"), /^Score is “home win”/],
  ["an impossible time", inOneColumn("2-0", "", ["25:00", "15:00"]), /^Time is “25:00”/],
  ["half a score", FORMS["scores in two columns"].replace("2,0", "2,"), /^Away score is empty/],
])("%s is a problem with its row and cause", async (_form, file, cause) => {
  const { rows, problems } = await readMatches(file);
  expect(problems).toEqual([{ row: 2, message: expect.stringMatching(cause) }]);
  expect(rows).toHaveLength(1);
});

test("a match with no time is put at midday", async () => {
  const { rows } = await readMatches(csv("Date,Home,Away", "2026-07-01,Otters,Herons"));
  expect(rows[0].startAt).toEqual(new Date("2026-07-01T11:00:00Z"));
});
