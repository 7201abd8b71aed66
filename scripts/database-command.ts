import { openRuntime } from "@/lib/runtime/open-runtime";
import { newSecret } from "@/lib/runtime/secrets";
import { readSettings } from "@/server/settings";
import { requireSetting, runCommand } from "./command";

/** Runs a command that needs only DATABASE_URL. It signs nobody in, so its machine needn't hold the server's secret. */
export function runDatabaseCommand(command: () => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const { pool } = openRuntime(
      readSettings({
        DATABASE_URL: requireSetting("DATABASE_URL"),
        APP_URL: "http://localhost",
        BETTER_AUTH_SECRET: newSecret("unused"),
      }),
    );
    await command().finally(() => pool.end());
  });
}
