import { fileURLToPath } from "node:url";
import limitConcurrency, { type LimitFunction } from "p-limit";

const WORKERS_AT_ONCE = 2;

/** How to start the process that reads spreadsheets. Code that Next has bundled can't tell where it is. */
export interface ImportWorker {
  path: string;
  nodeOptions: string[];
  databaseUrl: string;
  inTurn: LimitFunction;
}

/** The worker takes the form that the server has: TypeScript source, or a bundle beside the server's. */
export function locateImportWorker(databaseUrl: string): ImportWorker {
  const isSource = import.meta.url.endsWith(".ts");
  const entry = isSource ? "../imports/worker/main.ts" : "import-worker.js";
  return {
    path: fileURLToPath(new URL(entry, import.meta.url)),
    nodeOptions: isSource ? ["--import", "tsx"] : ["--enable-source-maps"],
    databaseUrl,
    inTurn: limitConcurrency(WORKERS_AT_ONCE),
  };
}
