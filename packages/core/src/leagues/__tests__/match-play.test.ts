import fc from "fast-check";
import { expect, test } from "vitest";
import { HOUR, MINUTE } from "../../common/time";
import { clockReading, isLeftRunning, toWireClock } from "../match-clock";
import { changeForCall, forfeit, playOn, unplayed } from "../match-play";
import { KICK_OFF, matchOf } from "./seasons";

const after = (milliseconds) => new Date(KICK_OFF.getTime() + milliseconds);
const started = playOn(unplayed(KICK_OFF), { status: "live" }, KICK_OFF);

test("stopping and starting the clock a hundred times loses no fraction of a second", () => {
  const spells = fc.array(fc.tuple(fc.nat(5000), fc.nat(5000)), { minLength: 100, maxLength: 100 });
  fc.assert(
    fc.property(spells, (given) => {
      let [play, elapsed, played] = [started, 0, 0];
      const shown = () => clockReading(toWireClock(play), after(elapsed).getTime());
      for (const [running, stopped] of given) {
        [elapsed, played] = [elapsed + running, played + running];
        expect(shown()).toBe(played);
        play = playOn(play, { clockRunning: false }, after(elapsed));
        elapsed += stopped;
        expect(shown()).toBe(played - (played % 1000));
        play = playOn(play, { clockRunning: true }, after(elapsed));
      }
    }),
    { seed: 5, numRuns: 20 },
  );
});

test("half-time is live with the clock stopped, and a corrected score doesn't restart it", () => {
  const halfTime = playOn(started, { clockRunning: false }, after(20 * MINUTE));
  const corrected = playOn(halfTime, { status: "live", homeScore: 1 }, after(22 * MINUTE));
  expect(corrected).toMatchObject({ status: "live", clockRunning: false, clockMs: 20 * MINUTE, homeScore: 1 });
});

test("full time stops the clock, which then can't be started", () => {
  const finished = playOn(started, { status: "finished" }, after(40 * MINUTE));
  expect(finished).toMatchObject({ clockRunning: false, clockMs: 40 * MINUTE });
  expect(() => playOn(finished, { clockRunning: true }, after(HOUR))).toThrow("This match has finished.");
});

test("a match that goes back to scheduled starts again from nothing", () => {
  expect(playOn({ ...started, homeScore: 2 }, { status: "scheduled" }, after(HOUR))).toEqual(unplayed(after(HOUR)));
});

test("a forfeit stands until its score is corrected", () => {
  const forfeited = playOn(unplayed(KICK_OFF), forfeit("home", 3), KICK_OFF);
  expect(playOn(forfeited, {}, KICK_OFF)).toMatchObject({ forfeitedBy: "home", homeScore: 0, awayScore: 3 });
  expect(playOn(forfeited, { homeScore: 1 }, KICK_OFF).forfeitedBy).toBeNull();
});

test("a call from a page that is behind neither restarts nor reopens a match", () => {
  expect(changeForCall("start", "live")).toEqual({});
  expect(changeForCall("finish", "finished")).toEqual({});
  expect(() => changeForCall("start", "finished")).toThrow("This match has finished.");
  expect(() => changeForCall("finish", "scheduled")).toThrow("This match hasn't started.");
});

test.each([true, false])("a live match is flagged after three hours, with the clock running: %s", (clockRunning) => {
  const match = matchOf({ status: "live", clockRunning });
  expect(isLeftRunning(match, after(3 * HOUR - 1).getTime())).toBe(false);
  expect(isLeftRunning(match, after(3 * HOUR).getTime())).toBe(true);
  expect(isLeftRunning({ ...match, status: "finished" }, after(9 * HOUR).getTime())).toBe(false);
});
