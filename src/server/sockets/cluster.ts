import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";
import type { Logger } from "pino";
import { openPool } from "@/lib/runtime/pool";

export interface Cluster {
  adapter: ReturnType<typeof createAdapter>;
  close: () => Promise<void>;
}

/** Carries socket messages between server processes, on connections of its own so that a busy pool can't delay them. */
export function joinCluster(databaseUrl: string, log: Logger): Cluster {
  const sending = openPool(databaseUrl, 2, log);
  // Room for one only: cut off as it starts to listen, the adapter reconnects twice, and would hear everything twice.
  // The listener hears this server's own heartbeat every 5 s, so the pool is right to close it when it is silent.
  const listening = openPool(databaseUrl, 1, log);
  let listener: PoolClient | undefined;

  // The adapter never gives back a connection that broke, or one that it was still opening when it was closed.
  const reclaim = (client?: PoolClient): void => void (client === listener && client?.release(true));
  listening.on("connect", (client) => client.once("end", () => setImmediate(reclaim, client)));
  listening.on("release", () => (listener = undefined));
  listening.on("acquire", (client) => {
    listener = client;
    if (listening.ending) setImmediate(reclaim, client);
  });

  const connections = {
    query: sending.query.bind(sending),
    // After the close, a refusal would only have the adapter try again for ever.
    connect: () => (listening.ending ? new Promise(() => undefined) : listening.connect()),
  } as Pool;

  return {
    adapter: createAdapter(connections, {
      errorHandler: (error) => log.warn({ error }, "message to other servers lost"),
    }),
    async close(): Promise<void> {
      const ended = Promise.all([sending.end(), listening.end()]);
      reclaim(listener);
      await ended;
    },
  };
}
