import { expect } from "vitest";
import { createDice } from "@dev/dice";
import { test } from "@dev/testing/fixtures";
import { listMatchesToScore } from "@/lib/leagues/scoring";
import { seedLeagues } from "../leagues";

test.for(["2030-03-31T02:30:00Z", "2030-06-12T22:50:00Z"])(
  "made at %s, the demo has both leagues playing tonight and no result missing",
  async (time, { server: { clock }, venue: { owner } }) => {
    clock.set(time);
    await seedLeagues({ owner, clock, dice: createDice(7) });

    const { tonight, overdue, later } = await listMatchesToScore(owner);
    expect(new Set(tonight.map(({ leagueId }) => leagueId)).size).toBe(2);
    expect(overdue).toEqual([]);
    expect(later).not.toEqual([]);
  },
);
