import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { devEnvironment, PUBLIC_DEV_SECRET } from "@dev/settings";
import { readSettings } from "../settings";

test.for([
  ["DATABASE_URL", undefined],
  ["APP_URL", undefined],
  ["APP_URL", "example.com"],
  ["BETTER_AUTH_SECRET", undefined],
  ["BETTER_AUTH_SECRET", ""],
  ["BETTER_AUTH_SECRET", "k3Jx9Qm2Vb7Zr5Tw"],
  ["BETTER_AUTH_SECRET", "password".repeat(8)],
  ["BETTER_AUTH_SECRET", PUBLIC_DEV_SECRET],
])("%s can't be %j", ([name, value]) => {
  expect(() => readSettings(devEnvironment({ [name]: value }))).toThrow(name);
});

test("the production server stops at a bad secret, and says how to make one", { timeout: 90_000 }, async () => {
  const env = devEnvironment({ BETTER_AUTH_SECRET: PUBLIC_DEV_SECRET, PORT: "0" });
  const run = promisify(execFile)(process.execPath, ["--import", "tsx", "src/server/main.ts"], {
    env,
    timeout: 80_000,
  });
  await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining("openssl rand") });
});
