import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { migrate } from "@/lib/runtime/migrate";
import { createServer } from "@/server/create-server";
import { prepareDashboard } from "@/server/dashboard";
import { runCommand } from "../scripts/command";
import { ensureDatabase } from "./databases";
import { seedIfEmpty } from "./demo";
import logins from "./logins.json" with { type: "json" };
import { devSettings, PUBLIC_DEV_SECRET } from "./settings";

const TABLET_PORT = process.env.TABLET_PORT ?? "8081";

function startBrowserTablet(serverUrl: string): void {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  const bundler = spawn(process.execPath, [expo, "start", "--localhost", "--port", TABLET_PORT], {
    cwd: "dev/tablet",
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: serverUrl,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  });
  process.once("exit", () => bundler.kill());
}

await runCommand(async () => {
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit());

  const settings = { ...devSettings(), authSecret: process.env.BETTER_AUTH_SECRET ?? PUBLIC_DEV_SECRET };
  await ensureDatabase(settings.databaseUrl);
  startBrowserTablet(settings.appUrl);
  await migrate(settings.databaseUrl);
  await seedIfEmpty(settings);
  await createServer(settings, { dashboard: await prepareDashboard("live") });

  const [demo] = logins.venues;
  console.log(`
Houselights is running.

  Dashboard  ${settings.appUrl}  (${demo?.owner.email} / ${demo?.owner.password})
  Tablet     http://localhost:${TABLET_PORT}  (staff PIN ${demo?.staffPin})
  More       http://kitchen.localhost:${TABLET_PORT}, http://scores.localhost:${TABLET_PORT}: each name is another tablet

dev/README.md has a tour.`);
});
