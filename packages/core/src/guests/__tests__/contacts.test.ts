import fc from "fast-check";
import { expect, test } from "vitest";
import { displayNameOf, searchableName } from "../names";
import { isPhone, normalisePhone, phoneReadings } from "../phone";

test.each([
  "07700 900123",
  "+44 7700 900123",
  "0044 7700 900123",
  "+44 (0)7700 900123",
  "447700900123",
  "7700-900-123",
])("%s is one British number", (typed) => {
  expect(isPhone(typed)).toBe(true);
  expect(normalisePhone(typed, "GB")).toBe("+447700900123");
});

test.each(["123456", "1234567890123456", "call me", "4.47701E+11"])("%s is no phone number", (typed) => {
  expect(isPhone(typed)).toBe(false);
});

test("a number without its plus is read as national first, then as international", () => {
  expect(phoneReadings("1 202 555 0143", "GB")).toEqual(["+4412025550143", "+12025550143"]);
  expect(phoneReadings("+1 202 555 0143", "GB")).toEqual(["+12025550143"]);
});

test("any 7 to 15 digits are stored in a form that the same digits, and the form itself, find again", () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\+?[0-9]{7,15}$/),
      fc.constantFrom("GB", "US", "IT", "JP", "AR"),
      (typed, country) => {
        const stored = normalisePhone(typed, country);
        expect(stored).toMatch(/^\+\d{7,15}$/);
        expect(phoneReadings(typed, country)).toContain(stored);
        expect(normalisePhone(stored, country)).toBe(stored);
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});

test.each([
  ["Siobhán O'Connor", "Siobhán O.", "siobhan oconnor"],
  ["  Łukasz  van wójcik ", "Łukasz W.", "lukasz van wojcik"],
  ["Bell, Arthur", "Arthur B.", "bell, arthur"],
  ["김서연", "김서연", "김서연"],
])("%s shows as %s and is searched as %s", (name, shown, searched) => {
  expect([displayNameOf(name), searchableName(name)]).toEqual([shown, searched]);
});
