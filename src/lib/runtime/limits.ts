import { Refusal } from "@houselights/core/common/refusal";
import { SECOND } from "@houselights/core/common/time";
import { counted } from "@houselights/core/common/wording";
import { LRUCache } from "lru-cache";
import limitConcurrency, { type LimitFunction } from "p-limit";
import { RateLimiterPostgres, type RateLimiterRes } from "rate-limiter-flexible";
import { runtime } from "./runtime";
import { hashSecret } from "./secrets";

/** How many of a thing (`points`) one caller gets in so many seconds, across all server processes. */
const LIMITS = {
  wrongPairingCodes: { points: 20, duration: 60 },
  emptyLookups: { points: 30, duration: 60 },
  kioskRegistrations: { points: 30, duration: 300 },
  wrongPasswords: { points: 10, duration: 300 },
  wrongPasswordsForAccount: { points: 30, duration: 300 },
  wrongPasswordsFromAddress: { points: 100, duration: 300 },
  signUps: { points: 20, duration: 3600 },
  errorReports: { points: 30, duration: 3600 },
} as const;

// A guess counts only once it has failed, so a burst that all ran together would all be let through.
const GUESSES_AT_ONCE = 5;
const guessQueues = new LRUCache<string, LimitFunction>({
  max: 10_000,
  memoMethod: (): LimitFunction => limitConcurrency(GUESSES_AT_ONCE),
});

export interface Allowance {
  /** Uses one up, or refuses a caller who has none left. */
  spend: () => Promise<void>;
  /** Uses one up only if the result is wrong. With none left a right guess is refused too, or it would stand out. */
  guess: <Result>(attempt: () => Promise<Result>, isWrong: (result: Result) => boolean) => Promise<Result>;
}

function tooMany({ msBeforeNext }: RateLimiterRes): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / SECOND));
  const message = `Too many tries. Wait ${counted(retryAfterSeconds, "second")}.`;
  return new Refusal("too_many_requests", message, { retryAfterSeconds });
}

export function allowance(limit: keyof typeof LIMITS, caller: string): Allowance {
  const limiter = new RateLimiterPostgres({
    ...LIMITS[limit],
    keyPrefix: limit,
    storeClient: runtime().pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
  const key = hashSecret(caller);

  async function spend(): Promise<void> {
    const used = await limiter.penalty(key);
    if (used.consumedPoints > LIMITS[limit].points) throw tooMany(used);
  }

  return {
    spend,
    guess: (attempt, isWrong) =>
      guessQueues.memo(limiter.getKey(key))(async () => {
        const used = await limiter.get(key);
        if (used?.remainingPoints === 0) throw tooMany(used);
        const result = await attempt();
        if (isWrong(result)) await spend();
        return result;
      }),
  };
}
