import { Refusal } from "../common/refusal";
import { DAY, MINUTE } from "../common/time";
import { nameKey } from "../guests/names";
import { atVenueTime, shiftDate, startOfDate } from "../venues/calendar";
import type { FixturePlan } from "./league-schemas";
import type { Pairing } from "./round-robin";

const LONGEST_SEASON_DAYS = 3 * 365;

/** A pitch, held for a time. */
export interface Slot {
  startAt: Date;
  minutes: number;
  pitch: string | null;
}

export type Fixture = Pairing & Slot;

function overlap(one: Slot, other: Slot): boolean {
  const gap = other.startAt.getTime() - one.startAt.getTime();
  return gap < one.minutes * MINUTE && -gap < other.minutes * MINUTE;
}

function sharePitch(one: Slot, other: Slot): boolean {
  if (!one.pitch || !other.pitch) return false;
  return overlap(one, other) && nameKey(one.pitch) === nameKey(other.pitch);
}

/** What two fixtures would need in two places at once, if anything. */
export function clashBetween(one: Fixture, other: Fixture): "pitch" | "team" | undefined {
  if (!overlap(one, other)) return undefined;
  if ([one.home, one.away].some((team) => team === other.home || team === other.away)) return "team";
  return sharePitch(one, other) ? "pitch" : undefined;
}

export interface Calendar extends Pick<FixturePlan, "firstDate" | "weekdays" | "times" | "pitches"> {
  minutes: number;
  timeZone: string;
  /** The venue's other matches, in any league. */
  booked: Fixture[];
}

/** Takes one day's fixtures out of the queue. No team plays twice in a day. */
function fillDay(date: string, queue: Pairing[], { times, pitches, minutes, timeZone, booked }: Calendar): Fixture[] {
  const [start, end] = [startOfDate(date, timeZone), startOfDate(shiftDate(date, 1), timeZone)];
  const nearby = booked.filter(({ startAt }) => Math.abs(startAt.getTime() - start.getTime()) < 2 * DAY);
  const sameDay = nearby.filter(({ startAt }) => startAt >= start && startAt < end);
  const playing = new Set(sameDay.flatMap(({ home, away }) => [home, away]));

  const placed: Fixture[] = [];
  for (const startAt of [...times].sort().map((time) => atVenueTime(date, time, timeZone))) {
    for (const pitch of pitches) {
      const slot = { startAt, minutes, pitch };
      const meanwhile = [...nearby, ...placed].filter((other) => overlap(slot, other));
      if (meanwhile.some((other) => sharePitch(slot, other))) continue;

      const isFree = (team: string): boolean =>
        !playing.has(team) && !meanwhile.some(({ home, away }) => team === home || team === away);
      const next = queue.find(({ home, away }) => isFree(home) && isFree(away));
      // With nothing else on, a later time would free nobody.
      if (!next && meanwhile.length === 0) return placed;
      if (!next) break;
      queue.splice(queue.indexOf(next), 1);
      playing.add(next.home).add(next.away);
      placed.push({ ...next, ...slot });
    }
  }
  return placed;
}

/** Gives each pairing, in order, the earliest weekly slot at which its teams and a pitch are free. */
export function scheduleFixtures(pairings: Pairing[], calendar: Calendar): Fixture[] {
  const queue = [...pairings];
  const fixtures: Fixture[] = [];
  for (let day = 0; queue.length > 0; day++) {
    if (day > LONGEST_SEASON_DAYS) {
      throw new Refusal("invalid_input", "That season would last over three years. Add days, times or pitches.");
    }
    const date = shiftDate(calendar.firstDate, day);
    if (!calendar.weekdays.includes(new Date(date).getUTCDay())) continue;
    fixtures.push(...fillDay(date, queue, { ...calendar, booked: calendar.booked.concat(fixtures) }));
  }
  return fixtures;
}
