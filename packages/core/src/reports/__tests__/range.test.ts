import { expect, test } from "vitest";
import { shiftDate, tradingDate } from "../../venues/calendar";
import { clockHour, hoursOf } from "../hours";
import { daysUpTo, periodOf, problemWith } from "../range";

test.each([
  [{ from: "2030-01-02", to: "2030-01-01" }, "The end can't be before the start."],
  [{ from: "2030-02-30", to: "2030-03-01" }, "Enter a full date."],
  [{ from: "", to: "2030-03-01" }, "Enter a full date."],
  [daysUpTo("2030-01-01", 367), "A report covers at most 366 days."],
  [daysUpTo("2030-01-01", 366), undefined],
  [daysUpTo("2030-01-01", 1), undefined],
])("the problem with %o is: %s", (range, problem) => {
  expect(problemWith(range)).toBe(problem);
});

test.each(["Europe/London", "America/Santiago", "Asia/Kathmandu"])(
  "through the spring in %s, each hour has the trading date and hour of the venue's clocks",
  (timeZone) => {
    const period = periodOf({ from: "2030-03-01", to: "2030-04-09" }, timeZone);
    const hours = hoursOf(period, timeZone);
    expect(hours).toHaveLength((period.end - period.start) / 3_600_000);
    expect(hours.map(({ day, hour }) => [shiftDate("2030-03-01", day), hour])).toEqual(
      hours.map(({ start }) => [tradingDate(new Date(start), timeZone), clockHour(start, timeZone)]),
    );
  },
);
