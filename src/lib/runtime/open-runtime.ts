import { PrismaPg } from "@prisma/adapter-pg";
import { PrismaClient } from "@/generated/prisma/client";
import { type AuthSettings, createAuth } from "./auth";
import { locateImportWorker } from "./import-worker";
import { createLog } from "./log";
import { openPool } from "./pool";
import { installRuntime, type Runtime } from "./runtime";

export interface RuntimeSettings extends AuthSettings {
  databaseUrl: string;
  databaseConnections: number;
  logLevel: string;
}

/** Readies `lib` for use in this process. With no `publish`, screens catch up by themselves. */
export function openRuntime(settings: RuntimeSettings, given: Partial<Pick<Runtime, "now" | "publish">> = {}): Runtime {
  const log = createLog(settings.logLevel);
  const pool = openPool(settings.databaseUrl, settings.databaseConnections, log);
  const prisma = new PrismaClient({ adapter: new PrismaPg(pool) });
  const opened: Runtime = {
    appUrl: settings.appUrl,
    pool,
    prisma,
    log,
    auth: createAuth(settings, prisma, log),
    importWorker: locateImportWorker(settings.databaseUrl),
    now: given.now ?? ((): Date => new Date()),
    publish: given.publish ?? ((): void => undefined),
  };
  installRuntime(opened);
  return opened;
}
