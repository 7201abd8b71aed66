import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

// Generating never runs the schema engine, but Prisma downloads one unless this names an existing program.
execFileSync(process.execPath, [createRequire(import.meta.url).resolve("prisma/build/index.js"), "generate"], {
  stdio: "inherit",
  env: { ...process.env, PRISMA_SCHEMA_ENGINE_BINARY: process.execPath, CHECKPOINT_DISABLE: "1" },
});
