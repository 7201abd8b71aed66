import { openRuntime } from "@/lib/runtime/open-runtime";
import { dropDatabase } from "../databases";
import { createDice, type Dice } from "../dice";
import { type Relay, startRelay } from "../relay";
import { devSettings } from "../settings";
import { fastClock } from "../testing/fast-clock";
import { createTestDatabase } from "../testing/server";
import { createServerProcess, type ServerProcess } from "../testing/server-process";
import { createLedger, type Ledger } from "./ledger";

/** Clocks run fast, so that referrals expire and guests come back. Timeouts and retries keep real time. */
const SPEED = 30;

/** Two servers on one database, and what everyone in the simulation shares. */
export interface World {
  servers: ServerProcess[];
  ledger: Ledger;
  /** Everyone rolls their own dice, so that one person's choices don't hang on another's timing. */
  newDice: () => Dice;
  /** A link that can break, to a load balancer in front of the servers. */
  openNetwork: () => Promise<Relay>;
  onClose: (close: () => unknown) => void;
  close: () => Promise<void>;
}

export async function createWorld(seed: number): Promise<World> {
  const databaseUrl = await createTestDatabase();
  const pace = { since: Date.now(), speed: SPEED };
  const settings = devSettings({ DATABASE_URL: databaseUrl, DATABASE_CONNECTIONS: "3" });
  const { pool } = openRuntime(settings, { now: fastClock(pace) });
  const servers = [await createServerProcess(databaseUrl, pace), await createServerProcess(databaseUrl, pace)];
  const closers: (() => unknown)[] = [];

  const seeds = createDice(seed);
  const newDice = (): Dice => createDice(seeds.between(0, 2 ** 30));
  const balancer = newDice();

  function pickPort(): number {
    const up = servers.filter(({ isUp }) => isUp);
    if (up.length === 0) throw new Error("No server is up. Only one is killed at a time, so the other has crashed.");
    return balancer.pick(up).port;
  }

  return {
    servers,
    ledger: createLedger(),
    newDice,
    async openNetwork(): Promise<Relay> {
      const network = await startRelay(pickPort);
      closers.push(network.close);
      return network;
    },
    onClose: (close) => void closers.push(close),
    async close(): Promise<void> {
      for (const close of closers.toReversed()) await close();
      await Promise.all([pool.end(), ...servers.map((server) => server.close())]);
      await dropDatabase(databaseUrl);
    },
  };
}
