import { SECOND } from "@houselights/core/common/time";
import type { Prisma } from "@/generated/prisma/client";
import type { VenueEvent } from "./events";
import { db, runtime } from "./runtime";

export interface Recorder {
  /** Publishes the event if, and after, the transaction commits. */
  record: (event: VenueEvent) => void;
}

export interface Transaction extends Recorder {
  db: Prisma.TransactionClient;
}

export async function publishingOnSuccess<Result>(work: (recorder: Recorder) => Promise<Result>): Promise<Result> {
  const events: VenueEvent[] = [];
  const result = await work({ record: (event) => events.push(event) });
  events.forEach(runtime().publish);
  return result;
}

/** A transaction on Prisma. The hot paths, and whatever calls them, use `sqlTransaction`. */
export function transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  return publishingOnSuccess(({ record }) =>
    db().$transaction((client) => work({ db: client, record }), { maxWait: 5 * SECOND, timeout: 30 * SECOND }),
  );
}
