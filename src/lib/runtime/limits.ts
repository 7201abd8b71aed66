import { Refusal } from "@houselights/core/common/refusal";
import { SECOND } from "@houselights/core/common/time";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { runtime } from "./runtime";

/** How many of a thing (`points`) one caller gets in so many seconds, across all server processes. */
const LIMITS = {
  wrongPairingCodes: { points: 20, duration: 60 },
  emptyLookups: { points: 30, duration: 60 },
  kioskRegistrations: { points: 30, duration: 300 },
  wrongPasswords: { points: 10, duration: 300 },
  signUps: { points: 20, duration: 3600 },
  errorReports: { points: 30, duration: 3600 },
} as const;

export interface Allowance {
  /** Refuses a caller who has none left. */
  check: () => Promise<void>;
  spend: () => Promise<void>;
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
  return {
    async check(): Promise<void> {
      const used = await limiter.get(caller);
      if (!used || used.remainingPoints > 0) return;
      const retryAfterSeconds = Math.max(1, Math.ceil(used.msBeforeNext / SECOND));
      throw new Refusal("too_many_requests", `Too many tries. Wait ${retryAfterSeconds} seconds.`, {
        retryAfterSeconds,
      });
    },
    async spend(): Promise<void> {
      await limiter.penalty(caller);
    },
  };
}
