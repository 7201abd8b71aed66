import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const TABLET_FOLDER = fileURLToPath(new URL("../../apps/tablet/", import.meta.url));

/** Runs Expo's command line on the tablet app, off the network, and gives what it printed. */
export async function runExpo(args: string[], settings: Record<string, string> = {}): Promise<string> {
  const cli = createRequire(TABLET_FOLDER).resolve("expo/bin/cli");
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd: TABLET_FOLDER,
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings },
    maxBuffer: Infinity,
  });
  return stdout;
}
