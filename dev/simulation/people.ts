import { setTimeout as sleep } from "node:timers/promises";
import type { Dice } from "../dice";
import type { Answer } from "../testing/clients";
import type { Screen } from "./screens";

const RETRY_DELAY = 200;
const MAX_TRIES = 600;

/** One thing that somebody does, again and again all night. */
export type Turn = (dice: Dice) => Promise<void>;

/** The door, the kitchen or the pitches of one venue. */
export interface Department {
  screens: Screen[];
  people: Turn[];
}

/**
 * Nobody gives up before they have an answer. So by the end every write has been acknowledged,
 * and anything else in the database is a double.
 */
export async function keepTrying<Result>(attempt: () => Promise<Result | undefined>): Promise<Result> {
  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    const result = await attempt();
    if (result !== undefined) return result;
    await sleep(RETRY_DELAY);
  }
  throw new Error(`There was no answer in ${MAX_TRIES} tries.`);
}

/** Repeats a call to the venue API until it is answered. It must then be a success. */
export async function insist<Body>(call: () => Promise<Answer<Body>>): Promise<Body> {
  const { status, body } = await keepTrying(async () => {
    const answer = await call().catch(() => undefined);
    return answer?.status === 503 ? undefined : answer;
  });
  if (status !== 200) throw new Error(`The venue API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function several<Item>(count: number, make: (index: number) => Promise<Item>): Promise<Item[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}
