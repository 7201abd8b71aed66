import type { Logger } from "pino";

export interface Chore {
  name: string;
  /** Milliseconds. */
  every: number;
  run: () => Promise<void>;
}

export interface Chores {
  /** Runs every chore now, without waiting for its turn. */
  runAll: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Repeats background work. A chore never overlaps itself, and one that fails waits for its next turn. */
export function startChores(chores: Chore[], log: Logger): Chores {
  const running = new Map<Chore, Promise<void>>();

  function start(chore: Chore): Promise<void> {
    const run =
      running.get(chore) ??
      chore
        .run()
        .catch((error: unknown) => log.warn({ error, chore: chore.name }, "chore failed"))
        .finally(() => running.delete(chore));
    running.set(chore, run);
    return run;
  }

  const timers = chores.map((chore) => setInterval(() => void start(chore), chore.every));
  return {
    async runAll(): Promise<void> {
      await Promise.all(running.values());
      await Promise.all(chores.map(start));
    },
    async stop(): Promise<void> {
      timers.forEach(clearInterval);
      await Promise.all(running.values());
    },
  };
}
