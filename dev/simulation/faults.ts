import { SECOND } from "@houselights/core/common/time";
import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Relay, RelayMode } from "../relay";
import type { ServerProcess } from "../testing/server-process";
import type { Screen } from "./screens";
import type { World } from "./world";

/** A venue's screens, and every link that leaves its building. */
export interface Site {
  screens: Screen[];
  networks: Relay[];
}

export interface Faults {
  /** Starts a fault of the next kind. Faults overlap. */
  strike: () => void;
  /** Cuts half of the displays off until `finish`, so that no later event can make up for what they miss. */
  strikeLast: () => void;
  /** Waits until every fault is over, and gives how many there were of each kind. */
  finish: () => Promise<Record<string, number>>;
}

async function hold(relay: Relay, mode: RelayMode, until: Promise<unknown>): Promise<void> {
  relay.set(mode);
  await until;
  relay.set("open");
}

/** `longPercent` of the faults outlast every timeout. The others are over within two seconds. */
export function createFaults({ servers, newDice }: World, sites: Site[], longPercent: number): Faults {
  const dice = newDice();
  const databases = servers.map(({ database }) => database);
  const underWay = new Map<object, Promise<void>>();
  const counts: Record<string, number> = {};

  /** One thing suffers one fault at a time, so that the end of one doesn't cut the next short. */
  function inTurn(target: object, fault: () => Promise<void>): void {
    underWay.set(target, Promise.resolve(underWay.get(target)).then(fault));
  }

  /** With a `spell`, the fault comes and goes in spells of that many milliseconds. */
  function disturb(relays: Relay[], mode: RelayMode, spell?: number): void {
    const duration = dice.chance(longPercent) ? dice.between(13, 16) * SECOND : dice.between(200, 2 * SECOND);
    for (const relay of relays) {
      inTurn(relay, async () => {
        const end = Date.now() + duration;
        do {
          await hold(relay, mode, sleep(spell ?? duration));
          await sleep(spell);
        } while (Date.now() < end);
      });
    }
  }

  function kill(server: ServerProcess): void {
    inTurn(servers, () => server.stop("SIGKILL").then(server.start));
  }

  const someNetworks = (): Relay[] => dice.pick(sites).networks.filter(() => dice.chance(70));
  const kinds = Object.entries({
    // If every reply were dropped, no guest would get past the lookup to a check-in.
    "replies dropped": () =>
      disturb(
        sites.flatMap(({ networks }) => networks),
        "drop-replies",
        50,
      ),
    "database cut": () => disturb(dice.chance(30) ? databases : [dice.pick(databases)], "cut"),
    "links silent": () => disturb(someNetworks(), "silent"),
    "tablet clocks changed": () => dice.pick(sites).screens.forEach((screen) => screen.upsetClock(dice)),
    "server killed": () => kill(dice.pick(servers)),
    "links cut": () => disturb(someNetworks(), "cut"),
    "database silent": () => disturb([dice.pick(databases)], dice.pick(["silent", "stranded"])),
  });
  const lastToSuffer = sites
    .flatMap(({ screens }) => screens)
    .filter(({ agreesWith }) => agreesWith && dice.chance(50));
  const ending = new EventEmitter();
  const ended = once(ending, "end");
  let next = 0;

  return {
    strike(): void {
      const [name, cause] = kinds[next++ % kinds.length] as (typeof kinds)[number];
      counts[name] = (counts[name] ?? 0) + 1;
      cause();
    },
    strikeLast(): void {
      for (const { network } of lastToSuffer.splice(0)) inTurn(network, () => hold(network, "cut", ended));
    },
    async finish(): Promise<Record<string, number>> {
      ending.emit("end");
      await Promise.all(underWay.values());
      return counts;
    },
  };
}
