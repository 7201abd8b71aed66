import { expect, test } from "vitest";
import { endOfDate, startOfDate, tradingDate, tradingDay } from "../calendar";
import { formatMoney } from "../formats";
import { readTypedDate } from "../typed-dates";

test("a date runs from its start to its end at the venue, on the day that the clocks change too", () => {
  expect(startOfDate("2030-03-31", "Europe/London").toISOString()).toBe("2030-03-31T00:00:00.000Z");
  expect(endOfDate("2030-03-31", "Europe/London").toISOString()).toBe("2030-03-31T22:59:59.999Z");
  expect(startOfDate("2030-01-01", "Pacific/Auckland").toISOString()).toBe("2029-12-31T11:00:00.000Z");
  expect(endOfDate("9999-12-31", "America/Denver").toISOString()).toBe("9999-12-31T23:59:59.999Z");
});

test("the trading day turns at 04:00 at the venue", () => {
  expect(tradingDate(new Date("2030-06-02T03:59:59+01:00"), "Europe/London")).toBe("2030-06-01");
  expect(tradingDate(new Date("2030-06-02T04:00:00+01:00"), "Europe/London")).toBe("2030-06-02");
  expect(tradingDay("2030-10-26", "Europe/London")).toEqual({
    start: new Date("2030-10-26T03:00:00Z"),
    end: new Date("2030-10-27T04:00:00Z"),
  });
});

test("money has as many decimals as its currency", () => {
  const inCurrency = (currency) => formatMoney(1250, { country: "GB", currency });
  expect(["GBP", "JPY", "KWD"].map(inCurrency)).toEqual(["£12.50", "JP¥1,250", expect.stringMatching(/^KWD\s1\.250$/)]);
});

test("a typed date is read in the venue's own order", () => {
  expect(readTypedDate("03/04/1990", "GB")).toBe("1990-04-03");
  expect(readTypedDate("03/04/1990", "US")).toBe("1990-03-04");
  expect(readTypedDate("1990/03/04", "JP")).toBe("1990-03-04");
  expect(readTypedDate("", "GB")).toBe("");
});
