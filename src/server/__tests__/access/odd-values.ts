import fc from "fast-check";

const TEXTS = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "\u0301",
    "\u200b",
    "\u202eabc",
    "İ".repeat(40),
    "\ufdfa".repeat(80),
    "👩‍👩‍👧",
    "a\r\nb: c",
  ],
  ...[
    "'; --",
    '"',
    "\\",
    "%_",
    "{a,b}",
    "$1",
    "\\u0000",
    "<b>x</b>",
    "=1+1",
    "__proto__",
    "constructor",
    "null",
    "0",
    "+",
  ],
  ...["a".repeat(5000), "a@b.c", "00000000-0000-0000-0000-000000000000"],
];
const TIMES = [
  ...["0000-01-01", "1900-01-01", "9999-12-31", "2030-02-30", "2030-03-31T01:30", "9999-12-31T23:59", "00:00", "24:00"],
  ...["0000-01-01T00:00:00Z", "1900-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z", "9999-12-31T23:59:59-23:59"],
  ...["2030-01-01T00:00:00+23:59", "2030-01-01T00:00:00.123456789012Z", "+275760-09-13T00:00:00Z"],
];
const NUMBERS = [0, -1, 1, 0.5, 99, 999, 86_400, 100_000, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308];
const SHAPES = [undefined, null, true, false, [], [null], [[]], {}, { toString: 1 }, { not: null }, { length: 1e9 }];

const anyOddValue = fc.oneof(
  ...[TEXTS, TIMES, NUMBERS, SHAPES].map((values) => fc.constantFrom(...values)),
  fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
);

/** Odd values of the right type are the ones that get past a schema, so most are of that kind. */
function oddValueFor(good) {
  const alike =
    typeof good === "string"
      ? /^\d{4}-\d\d-|^\d\d:/.test(good)
        ? TIMES
        : [...TEXTS, good.toUpperCase()]
      : Array.isArray(good)
        ? [[], [...good, ...good], Array(1000).fill(good[0])]
        : NUMBERS;
  return fc.oneof({ weight: good === undefined ? 0 : 2, arbitrary: fc.constantFrom(...alike) }, anyOddValue);
}

const hasParts = (value) => typeof value === "object" && value !== null && Object.keys(value).length > 0;

/** A good input with one part, at any depth, replaced by something odd. */
export function spoiled(good) {
  const withPart = (key, part) => (Array.isArray(good) ? good.with(Number(key), part) : { ...good, [key]: part });
  return fc.oneof(
    ...Object.entries(good).map(([key, part]) =>
      (hasParts(part) ? fc.oneof(oddValueFor(part), spoiled(part)) : oddValueFor(part)).map((odd) =>
        withPart(key, odd),
      ),
    ),
  );
}
