import type { Pool } from "pg";
import type { Logger } from "pino";
import type { PrismaClient } from "@/generated/prisma/client";
import type { Auth } from "./auth";
import type { VenueEvent } from "./events";
import type { ImportWorker } from "./import-worker";

/** What one process holds once. */
export interface Runtime {
  appUrl: string;
  pool: Pool;
  prisma: PrismaClient;
  auth: Auth;
  log: Logger;
  importWorker: ImportWorker;
  now: () => Date;
  publish: (event: VenueEvent) => void;
}

// Next bundles pages and actions apart from the server, so a module variable would exist twice.
const shared = globalThis as { houselightsRuntime?: Runtime };

export function installRuntime(value: Runtime): void {
  shared.houselightsRuntime = value;
}

export function runtime(): Runtime {
  if (!shared.houselightsRuntime) throw new Error("Start Houselights with `npm start` or `npm run dev`.");
  return shared.houselightsRuntime;
}

export function db(): PrismaClient {
  return runtime().prisma;
}

/** The only clock that the product reads. */
export function now(): Date {
  return runtime().now();
}
