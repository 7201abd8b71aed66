import type { LaunchOptions } from "@playwright/test";
import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The machine's own Chromium: CHROMIUM_PATH, or the first one on PATH. */
export function chromiumOptions(...args: string[]): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM_PATH to where it is.");
  return {
    executablePath,
    args: ["--use-fake-device-for-media-stream=fps=5", "--autoplay-policy=no-user-gesture-required", ...args],
  };
}
