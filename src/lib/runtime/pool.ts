import { SECOND } from "@houselights/core/common/time";
import { Pool } from "pg";
import type { Logger } from "pino";

export function openPool(connectionString: string, max: number, log: Logger): Pool {
  const pool = new Pool({
    connectionString,
    max,
    // Prisma's adapter misreads timestamptz in any other zone. Compiling a report's query costs more than it saves.
    options: "-c TimeZone=UTC -c jit=off",
    connectionTimeoutMillis: 5 * SECOND,
    idleTimeoutMillis: 60 * SECOND,
    keepAlive: true,
  });
  // Unheard, the error of a connection that breaks, whether idle or in use, would end the process.
  pool.on("connect", (client) => client.on("error", (error) => log.warn({ error }, "database connection lost")));
  pool.on("error", () => undefined);
  return pool;
}
