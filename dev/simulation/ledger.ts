export const WRITES = [
  "check-in",
  "decision",
  "undone check-in",
  "registration",
  "counter order",
  "payment",
  "kitchen order",
  "void",
  "bump or recall",
  "match",
  "goal",
  "undone goal",
] as const;

export type Write = (typeof WRITES)[number];

/** What people were told had been done. It is kept apart from the database, to hold the database to it. */
export interface Ledger {
  acknowledge: (write: Write, key: string) => void;
  keysOf: (write: Write) => Set<string>;
  total: () => number;
  grant: (guestId: string, visits: number) => void;
  visitsGranted: Map<string, number>;
}

export function createLedger(): Ledger {
  const keys = Object.fromEntries(WRITES.map((write) => [write, new Set()])) as Record<Write, Set<string>>;
  const visitsGranted = new Map<string, number>();
  return {
    acknowledge: (write, key) => void keys[write].add(key),
    keysOf: (write) => keys[write],
    total: () => WRITES.reduce((sum, write) => sum + keys[write].size, 0),
    grant: (guestId, visits) => void visitsGranted.set(guestId, (visitsGranted.get(guestId) ?? 0) + visits),
    visitsGranted,
  };
}
