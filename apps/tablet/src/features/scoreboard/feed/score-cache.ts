import { type Scoreboard, scoreboardSchema } from "@houselights/core/leagues/match-schemas";
import { z } from "zod";
import type { KeyValueStore } from "~/lib/device/pairing-storage";

const KEY = "scoreboard.v1";

const savedScoresSchema = z.object({ deviceId: z.string(), board: scoreboardSchema, savedAt: z.number() });

interface SavedScores {
  deviceId: string;
  board: Scoreboard;
  savedAt: number;
}

export interface ScoreCache {
  load: () => Promise<SavedScores | undefined>;
  save: (scores: SavedScores) => Promise<void>;
  clear: () => Promise<void>;
}

/** The server has all of this too, so a copy that can't be written or read is simply done without. */
export function createScoreCache(cache: KeyValueStore): ScoreCache {
  const doWithout = (): undefined => undefined;
  return {
    load: () =>
      cache
        .getItem(KEY)
        .then((text) => (text ? savedScoresSchema.parse(JSON.parse(text)) : undefined))
        .catch(doWithout),
    save: (scores) => cache.setItem(KEY, JSON.stringify(scores)).catch(doWithout),
    clear: () => cache.removeItem(KEY).catch(doWithout),
  };
}
