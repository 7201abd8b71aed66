import fc from "fast-check";
import { expect, test } from "vitest";
import { MINUTE } from "../../common/time";
import { venueDate, venueTime } from "../../venues/calendar";
import { scheduleFixtures } from "../fixtures";
import { missingPairings } from "../round-robin";

const teamsOf = (count, prefix = "T") => Array.from({ length: count }, (_, index) => prefix + index);
const involves =
  (team) =>
  ({ home, away }) =>
    home === team || away === team;

const MONDAYS = {
  firstDate: "2030-03-18",
  weekdays: [1],
  times: ["19:00", "19:45"],
  pitches: ["North", "South"],
  minutes: 45,
  timeZone: "Europe/London",
  booked: [],
};

const format = fc.constantFrom("single", "double");
const calendar = fc.record({
  firstDate: fc.constantFrom("2030-03-01", "2030-03-30", "2030-10-01", "2030-10-26"),
  weekdays: fc.subarray([0, 1, 3, 6], { minLength: 1 }),
  times: fc.shuffledSubarray(["00:15", "18:00", "18:30", "19:15", "23:45"], { minLength: 1 }),
  pitches: fc.subarray(["North", "north", "South", "Hall"], { minLength: 1 }),
  minutes: fc.constantFrom(30, 45, 90),
  timeZone: fc.constantFrom("Europe/London", "America/New_York", "Australia/Sydney"),
});
const teamCount = (max) => fc.integer({ min: 2, max });

test("every pair meets once, or once at each home, and home games are shared out", () => {
  fc.assert(
    fc.property(teamCount(24), format, (count, kind) => {
      const pairings = missingPairings(teamsOf(count), kind, []);
      const keys = pairings.map(({ home, away }) => String(kind === "single" ? [home, away].sort() : [home, away]));
      expect(keys).toHaveLength((count * (count - 1)) / (kind === "single" ? 2 : 1));
      expect(new Set(keys).size).toBe(keys.length);
      expect(pairings.filter(({ home, away }) => home === away)).toEqual([]);
      for (const team of teamsOf(count)) {
        const homeGames = pairings.filter(({ home }) => home === team).length;
        expect(Math.abs(2 * homeGames - pairings.filter(involves(team)).length)).toBeLessThanOrEqual(1);
      }
    }),
    { seed: 5 },
  );
});

test("only the matches that are missing are added", () => {
  fc.assert(
    fc.property(teamCount(12), format, (count, kind) => {
      const existing = missingPairings(teamsOf(count), kind, []);
      expect(missingPairings(teamsOf(count).reverse(), kind, existing)).toEqual([]);

      const added = missingPairings(["Latecomer", ...teamsOf(count)], kind, existing);
      expect(added).toHaveLength(count * (kind === "single" ? 1 : 2));
      expect(added.every(involves("Latecomer"))).toBe(true);
    }),
    { seed: 5, numRuns: 40 },
  );
});

test("two leagues that share pitches keep to their slots, with no team or pitch in two places at once", () => {
  fc.assert(
    fc.property(teamCount(7), format, calendar, (count, kind, slots) => {
      const booked = scheduleFixtures(missingPairings(teamsOf(4, "Other"), "single", []), { ...slots, booked: [] });
      const pairings = missingPairings(teamsOf(count), kind, []);
      const fixtures = scheduleFixtures(pairings, { ...slots, booked });
      const names = (list) => list.map(({ home, away }) => `${home} ${away}`).sort();
      expect(names(fixtures)).toEqual(names(pairings));

      for (const fixture of fixtures) {
        const date = venueDate(fixture.startAt, slots.timeZone);
        expect(date >= slots.firstDate).toBe(true);
        expect(slots.weekdays).toContain(new Date(date).getUTCDay());
        expect(slots.times).toContain(venueTime(fixture.startAt, slots.timeZone));

        const meanwhile = [...booked, ...fixtures].filter(
          (other) => other !== fixture && Math.abs(other.startAt - fixture.startAt) < slots.minutes * MINUTE,
        );
        expect(meanwhile.map(({ pitch }) => pitch.toLowerCase())).not.toContain(fixture.pitch.toLowerCase());
        expect(meanwhile.some(involves(fixture.home)) || meanwhile.some(involves(fixture.away))).toBe(false);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test("with five teams, each sits out exactly one of the five weeks", () => {
  const fixtures = scheduleFixtures(missingPairings(teamsOf(5), "single", []), MONDAYS);
  const dateOf = ({ startAt }) => venueDate(startAt, MONDAYS.timeZone);
  const byes = [...new Set(fixtures.map(dateOf))].flatMap((date) =>
    teamsOf(5).filter((team) => !fixtures.filter(involves(team)).map(dateOf).includes(date)),
  );
  expect(byes.sort()).toEqual(teamsOf(5));
});

test("kick-off stays at 19:00 when the clocks go forward", () => {
  const fixtures = scheduleFixtures(missingPairings(teamsOf(3), "single", []), MONDAYS);
  expect(fixtures.map(({ startAt }) => startAt.toISOString())).toEqual([
    "2030-03-18T19:00:00.000Z",
    "2030-03-25T19:00:00.000Z",
    "2030-04-01T18:00:00.000Z",
  ]);
});

test("a season that would take years is refused", () => {
  expect(() => scheduleFixtures(missingPairings(teamsOf(40), "double", []), MONDAYS)).toThrow("over three years");
});
