import { SECOND } from "@houselights/core/common/time";
import type { Socket } from "node:net";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";

/** PostgreSQL ends a transaction that says nothing for this long, which frees the locks of a server that has died. */
export const ABANDONED_AFTER = 5 * SECOND;
/** Longer, so that a statement which waits for such a lock gets it. */
const STATEMENT_LIMIT = 8 * SECOND;
/** Longer again: a database that is there has answered by now, if only to refuse. */
const SILENCE_LIMIT = 10 * SECOND;

const socketOf = (client: PoolClient): Socket => client.connection.stream as Socket;

/** Unlike pg's own `query_timeout`, this also finds out a connection that only listens. */
function closeSilentConnections(pool: Pool): void {
  const idle = new Set<PoolClient>();
  pool.on("acquire", (client) => {
    idle.delete(client);
    socketOf(client).setTimeout(SILENCE_LIMIT);
  });
  pool.on("release", (_error, client) => {
    idle.add(client);
    socketOf(client).setTimeout(0);
  });
  pool.on("remove", (client) => idle.delete(client));
  pool.on("connect", (client) =>
    socketOf(client).on("timeout", () => {
      // The idle ones have most likely gone the same way, and each would cost a request to find out.
      for (const each of [client, ...idle]) socketOf(each).destroy(new Error("The database has gone silent."));
    }),
  );
}

export function openPool(connectionString: string, max: number, log: Logger): Pool {
  const pool = new Pool({
    connectionString,
    max,
    // Prisma's adapter misreads timestamptz in any other zone. Compiling a report's query costs more than it saves.
    // The planner's default page cost is a spinning disk's, and has it read whole tables in place of their indexes.
    options: "-c TimeZone=UTC -c jit=off -c random_page_cost=1.1",
    // Statements that a transaction sends together run in that order, and share one round trip.
    pipeline: true,
    idle_in_transaction_session_timeout: ABANDONED_AFTER,
    statement_timeout: STATEMENT_LIMIT,
    connectionTimeoutMillis: 5 * SECOND,
    idleTimeoutMillis: 60 * SECOND,
    keepAlive: true,
  });
  // Unheard, the error of a connection that breaks, whether idle or in use, would end the process.
  pool.on("connect", (client) => client.on("error", (error) => log.warn({ error }, "database connection lost")));
  pool.on("error", () => undefined);
  closeSilentConnections(pool);
  return pool;
}
