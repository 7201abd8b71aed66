import { SECOND } from "@houselights/core/common/time";
import { setTimeout as sleep } from "node:timers/promises";
import { createTestVenue } from "../testing/venue";
import { auditDatabase, problem, type Visits } from "./audit";
import { openDoor } from "./door";
import { createFaults, type Site } from "./faults";
import { openKitchen } from "./kitchen";
import { WRITES } from "./ledger";
import type { Turn } from "./people";
import { openPitches } from "./pitches";
import { letScreensSettle } from "./settle";
import { createWorld, type World } from "./world";

const VENUES = 5;
const LAST_OPERATIONS = 300;

export interface Plan {
  seed: number;
  /** The night lasts until this many writes have been acknowledged. */
  operations: number;
  faults: number;
  longFaultPercent: number;
  onProgress?: (operations: number, faults: number) => void;
}

export interface Outcome {
  screens: number;
  operations: Record<string, number>;
  faults: Record<string, number>;
  visits: Visits;
  seconds: { night: number; settling: number };
  problems: string[];
}

async function openSite(world: World): Promise<Site & { people: Turn[] }> {
  const staffNetwork = await world.openNetwork();
  const venue = await createTestVenue({ url: `http://localhost:${staffNetwork.port}` });
  const departments = [await openDoor(world, venue), await openKitchen(world, venue), await openPitches(world, venue)];
  const screens = departments.flatMap((department) => department.screens);
  return {
    screens,
    networks: [staffNetwork, ...screens.map(({ network }) => network)],
    people: departments.flatMap((department) => department.people),
  };
}

async function runNight(world: World, plan: Plan): Promise<Outcome> {
  const { ledger, servers } = world;
  await Promise.all(servers.map((server) => server.start()));
  const sites = [];
  while (sites.length < VENUES) sites.push(await openSite(world));
  const screens = sites.flatMap((site) => site.screens);
  const faults = createFaults(world, sites, plan.longFaultPercent);
  let struck = 0;

  /** Faults are spread by work done, not by time, so a slow machine gets the same night. */
  function strikeIfDue(): void {
    while (struck < plan.faults && ledger.total() >= (plan.operations * (struck + 1)) / (plan.faults + 1)) {
      faults.strike();
      struck += 1;
      plan.onProgress?.(ledger.total(), struck);
    }
    if (ledger.total() >= plan.operations - LAST_OPERATIONS) faults.strikeLast();
  }

  async function work(turn: Turn): Promise<void> {
    const dice = world.newDice();
    while (ledger.total() < plan.operations) {
      await turn(dice);
      strikeIfDue();
      await sleep(dice.between(10, 80), undefined, { ref: false });
    }
  }

  const openedAt = Date.now();
  await Promise.all(sites.flatMap(({ people }) => people.map(work)));
  const faultCounts = await faults.finish();
  const closedAt = Date.now();
  const screenProblems = await letScreensSettle(screens);
  const seconds = { night: (closedAt - openedAt) / SECOND, settling: (Date.now() - closedAt) / SECOND };

  const { visits, problems } = await auditDatabase(ledger);
  const crashed = servers.filter(({ crashes }) => crashes > 0).map(({ url }) => url);
  return {
    screens: screens.length,
    operations: Object.fromEntries(WRITES.map((write) => [write, ledger.keysOf(write).size])),
    faults: faultCounts,
    visits,
    seconds,
    problems: [...problems, ...screenProblems, ...problem("servers that crashed", crashed)],
  };
}

/** The seed fixes everyone's dice and the faults. How they interleave is up to the machine. */
export async function simulateNight(plan: Plan): Promise<Outcome> {
  const world = await createWorld(plan.seed);
  return runNight(world, plan).finally(world.close);
}
