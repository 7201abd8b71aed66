import { rows, type Sql, sql } from "@/lib/runtime/sql";
import { type Ledger, type Write, WRITES } from "./ledger";

/** Each kind of write as the database has it, under the key that the ledger uses. */
const STORED: Record<Write, Sql> = {
  "check-in": sql`SELECT id FROM "CheckIn" WHERE "deviceId" IS NOT NULL`,
  decision: sql`
    SELECT id || ' ' || CASE WHEN "undoneAt" IS NULL THEN status ELSE 'approved' END
    FROM "CheckIn" WHERE "decidedAt" IS NOT NULL`,
  "undone check-in": sql`SELECT id FROM "CheckIn" WHERE "undoneAt" IS NOT NULL`,
  registration: sql`SELECT id FROM "Guest" WHERE "qrCode" <> id::text`,
  "counter order": sql`SELECT id FROM "CounterOrder"`,
  payment: sql`SELECT id FROM "CounterOrder" WHERE status = 'paid'`,
  "kitchen order": sql`
    SELECT t."orderId" || ' ' || count(*) FROM "Ticket" t JOIN "TicketItem" i ON i."ticketId" = t.id GROUP BY t."orderId"`,
  void: sql`SELECT id FROM "TicketItem" WHERE "voidedQty" = 1`,
  "bump or recall": sql`
    SELECT unnest("tapIds") FROM "Ticket" UNION ALL
    SELECT DISTINCT tap FROM "Ticket", unnest("ignoredTapIds") tap WHERE tap <> ALL("tapIds")`,
  match: sql`SELECT id FROM "Match"`,
  goal: sql`SELECT id FROM "Goal"`,
  "undone goal": sql`SELECT id FROM "Goal" WHERE undone`,
};

/** Each finds what should never be. */
const IMPOSSIBLE: Record<string, Sql> = {
  "guests let in twice within 30 minutes": sql`
    SELECT a."guestId" FROM "CheckIn" a JOIN "CheckIn" b USING ("guestId", status)
    WHERE status = 'done' AND a.id <> b.id AND b."createdAt" >= a."createdAt"
      AND b."createdAt" < a."createdAt" + interval '30 minutes'`,
  "scores that aren't the sum of their goals": sql`
    SELECT m.id FROM "Match" m LEFT JOIN "Goal" g ON g."matchId" = m.id AND NOT g.undone GROUP BY m.id
    HAVING ("homeScore", "awayScore") <> (count(*) FILTER (WHERE side = 'home'), count(*) FILTER (WHERE side = 'away'))`,
};

export type Visits = Record<"granted" | "spent" | "left", number>;

/** One line that names the first few culprits, or no line if there are none. */
export function problem(what: string, culprits: string[]): string[] {
  return culprits.length > 0 ? [`${what}: ${culprits.length} (${culprits.slice(0, 3).join(", ")})`] : [];
}

async function keysFrom(query: Sql): Promise<string[]> {
  const found = await rows<{ key: string }>(sql`SELECT key::text FROM (${query}) AS found(key)`);
  return found.map(({ key }) => key);
}

async function auditWrite(ledger: Ledger, write: Write): Promise<string[]> {
  const unseen = new Set(ledger.keysOf(write));
  const extra = (await keysFrom(STORED[write])).filter((key) => !unseen.delete(key));
  // Payments and the passing of time decide referrals too.
  const doubled = write === "decision" ? [] : extra;
  return [...problem(`${write} lost`, [...unseen]), ...problem(`${write} doubled`, doubled)];
}

async function visitsByGuest(ledger: Ledger): Promise<(Visits & { id: string })[]> {
  const stored = await rows<{ id: string; spent: number; left: number }>(sql`
    SELECT id,
      (SELECT count(*) FROM "CheckIn" WHERE "guestId" = g.id AND "spentVisit")::int AS spent,
      (SELECT coalesce(sum("visitsLeft"), 0) FROM "Entitlement" WHERE "guestId" = g.id)::int AS left
    FROM "Guest" g`);
  return stored.map((guest) => ({ ...guest, granted: ledger.visitsGranted.get(guest.id) ?? 0 }));
}

/** Holds the database to what people were told. */
export async function auditDatabase(ledger: Ledger): Promise<{ visits: Visits; problems: string[] }> {
  const guests = await visitsByGuest(ledger);
  const total = (column: keyof Visits): number => guests.reduce((sum, guest) => sum + guest[column], 0);
  const unbalanced = guests.filter(({ granted, spent, left }) => granted - spent !== left).map(({ id }) => id);

  const problems = problem("guests whose visits don't add up", unbalanced);
  for (const write of WRITES) problems.push(...(await auditWrite(ledger, write)));
  for (const [what, query] of Object.entries(IMPOSSIBLE)) problems.push(...problem(what, await keysFrom(query)));
  return { visits: { granted: total("granted"), spent: total("spent"), left: total("left") }, problems };
}
