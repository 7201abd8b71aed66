import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Runs an operator's command, and gives what it printed. A failure's message holds its errors. */
export async function runScript(name, args, settings) {
  const env = { ...process.env, ...settings };
  return (await promisify(execFile)(process.execPath, ["--import", "tsx", `scripts/${name}.ts`, ...args], { env }))
    .stdout;
}
