/** Time that runs `speed` times as fast from `since` on. Processes that share these two numbers agree on it. */
export interface Pace {
  since: number;
  speed: number;
}

export const REAL_TIME: Pace = { since: 0, speed: 1 };

export function fastClock({ since, speed }: Pace): () => Date {
  return () => new Date(since + (Date.now() - since) * speed);
}
