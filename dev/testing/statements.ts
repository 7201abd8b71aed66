import { Client } from "pg";
import { vi } from "vitest";

const UNCOUNTED = /^(BEGIN|COMMIT)|pg_notify/;

/**
 * How many statements the work sends, besides BEGIN, COMMIT and messages to other servers.
 * It is done three times and the least is taken, which leaves out the server's own chores.
 */
export async function statementsIn(work: (run: number) => Promise<unknown>): Promise<number> {
  const query = vi.spyOn(Client.prototype, "query");
  const counts: number[] = [];
  for (const run of [0, 1, 2]) {
    query.mockClear();
    await work(run);
    const sent: (string | { text: string })[] = query.mock.calls.map(([statement]) => statement);
    counts.push(sent.filter((each) => !UNCOUNTED.test(typeof each === "string" ? each : each.text)).length);
  }
  query.mockRestore();
  return Math.min(...counts);
}
