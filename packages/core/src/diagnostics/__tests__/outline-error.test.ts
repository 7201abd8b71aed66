import fc from "fast-check";
import { expect, test } from "vitest";
import { errorReportSchema } from "../error-report";
import { outlineError } from "../outline-error";

test("an outline keeps the fault and its place, and drops the installation's path", () => {
  const error = new TypeError("Cannot read property 'Maya' of undefined");
  error.stack = [
    `TypeError: ${error.message}`,
    "    at TicketCard (address at /var/mobile/Containers/Data/Application/0B5F6E0C-1111-4222-8333-123456789ABC/Library/Application Support/a.bundle:1:48213)",
    "    at forEach (native)",
    "    at https://riverside.example/index.js:12:34",
  ].join("\n");

  expect(outlineError(error)).toEqual({
    name: "TypeError",
    message: "Cannot read property … of undefined",
    frames: ["TicketCard 1:48213", "anonymous 12:34"],
  });
});

test.each([
  "Maya Thompson",
  "김민준",
  "maya@example.com",
  "+44 7700 900123",
  "hl_screen_abc123",
  "7c9e6679-7425-40de-944b-e07fc1f90ae7",
  "\n    at Maya (home:1:2)",
])("%j doesn't survive in an error", (data) => {
  const outline = outlineError(Object.assign(new Error(`Invalid value ${data}`), { name: data.trim() }));
  expect(outline).toMatchObject({ name: "Error", message: "Invalid value …" });
  expect(outline.frames.join()).not.toContain("Maya");
  expect(outlineError(data)).toEqual({ name: "Error", message: "string", frames: [] });
});

test("the server accepts the outline of anything that can be thrown", () => {
  const errors = fc.string({ unit: "binary", maxLength: 500 }).map((text) => new Error(`${text} is not`.repeat(40)));
  fc.assert(
    fc.property(fc.oneof(errors, fc.anything()), (thrown) => {
      const report = { os: "Android 15", appVersion: "1", updateId: null, ...outlineError(thrown) };
      return errorReportSchema.safeParse(report).success;
    }),
    { seed: 1 },
  );
});
