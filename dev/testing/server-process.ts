import getPort from "get-port";
import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { type Relay, startRelay } from "../relay";
import { type Pace, REAL_TIME } from "./fast-clock";

/** The real server, less the dashboard's pages, in a process of its own. */
export interface ServerProcess {
  port: number;
  url: string;
  /** The network between it and PostgreSQL. */
  database: Relay;
  isUp: boolean;
  /** How often it has ended without being told to. */
  crashes: number;
  start: () => Promise<void>;
  /** Gives the exit code, which a process that was killed doesn't have. */
  stop: (signal: "SIGTERM" | "SIGKILL") => Promise<number | null>;
  close: () => Promise<void>;
}

/** It isn't started yet, so that a test can break its network first. */
export async function createServerProcess(databaseUrl: string, pace: Pace = REAL_TIME): Promise<ServerProcess> {
  const relayed = new URL(databaseUrl);
  const database = await startRelay(Number(relayed.port || 5432), relayed.hostname);
  relayed.host = `127.0.0.1:${database.port}`;
  let child: ChildProcess | undefined;
  let exited: Promise<number | null> = Promise.resolve(null);

  const server: ServerProcess = {
    port: 0,
    url: "",
    database,
    isUp: false,
    crashes: 0,
    async start(): Promise<void> {
      // Another program may have taken the last port while this server was down.
      const port = await getPort({ host: "127.0.0.1" });
      const settings = { DATABASE_URL: relayed.href, DATABASE_CONNECTIONS: "8", PORT: `${port}`, LOG_LEVEL: "silent" };
      const started = fork(new URL("server-process-main.ts", import.meta.url), [`${pace.since}`, `${pace.speed}`], {
        execArgv: ["--import", "tsx"],
        env: { ...process.env, ...settings, HOST: "127.0.0.1" },
      });
      child = started;
      exited = once(started, "exit").then(() => {
        server.isUp = false;
        if (!started.killed) server.crashes += 1;
        return started.exitCode;
      });
      await Promise.race([once(started, "message"), exited]);
      if (started.exitCode !== null) throw new Error("The server didn't start.");
      Object.assign(server, { port, url: `http://localhost:${port}`, isUp: true });
    },
    stop(signal): Promise<number | null> {
      child?.kill(signal);
      return exited;
    },
    async close(): Promise<void> {
      await server.stop("SIGKILL");
      await database.close();
    },
  };
  return server;
}
