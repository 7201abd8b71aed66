import { createAdapter } from "@socket.io/postgres-adapter";
import type { PoolClient } from "pg";
import type { Logger } from "pino";
import { openPool } from "@/lib/runtime/pool";

export interface Cluster {
  adapter: ReturnType<typeof createAdapter>;
  close: () => Promise<void>;
}

/** Carries socket messages between server processes, on connections of its own so that a busy pool can't delay them. */
export function joinCluster(databaseUrl: string, log: Logger): Cluster {
  const pool = openPool(databaseUrl, 3, log);

  // The adapter never gives back a listening connection that broke, which would use up the pool outage by outage.
  const held = new Set<PoolClient>();
  const reclaim = (client: PoolClient): void => void (held.has(client) && client.release(true));
  pool.on("acquire", (client) => held.add(client));
  pool.on("release", (_error, client) => held.delete(client));
  pool.on("connect", (client) => client.once("end", () => setImmediate(reclaim, client)));

  return {
    adapter: createAdapter(pool, { errorHandler: (error) => log.warn({ error }, "message to other servers lost") }),
    close: () => pool.end(),
  };
}
