import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, vi } from "vitest";
import { startCook } from "~/features/kitchen/logic/__tests__/cook";
import { httpClient } from "@dev/testing/clients";
import { test } from "@dev/testing/fixtures";
import { until } from "@dev/testing/headless-tablet";
import { createServerProcess } from "@dev/testing/server-process";
import { openStation } from "@dev/testing/station";
import { contentsOf, emptyDatabase, fillEveryTable } from "./filled-database";

vi.setConfig({ testTimeout: 120_000 });

/** Runs the commands that the manual gives under a heading. */
async function runAsDocumented(heading, settings) {
  const section = (await readFile("docs/reliability.md", "utf8")).split(`### ${heading}\n`)[1];
  const [, commands] = /```sh\n(.*?)```/s.exec(section);
  await promisify(execFile)("sh", ["-ec", commands], { env: { ...process.env, ...settings } });
}

async function backUpAndRestore(databaseUrl) {
  const folder = await mkdtemp(join(tmpdir(), "houselights-backup-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [BACKUP, restoredUrl] = [join(folder, "houselights.dump"), await emptyDatabase()];
  await runAsDocumented("Back up", { BACKUP, DATABASE_URL: databaseUrl });
  await runAsDocumented("Restore", { BACKUP, DATABASE_URL: restoredUrl });
  return restoredUrl;
}

test("the documented backup and restore bring back every row", async ({ server, venue }) => {
  const contents = await fillEveryTable(server, venue);
  expect(await contentsOf(await backUpAndRestore(server.databaseUrl))).toEqual(contents);
});

test("a screen stays paired through a restore, and forgets what came after the backup", async ({ server, venue }) => {
  const grill = await openStation(venue);
  const ticket = await grill.order();
  let serving = server;
  const cook = await startCook({ port: () => serving.port }, venue, grill);
  const isNamed = (name) => until(cook.screen.device.store, ({ config }) => config.name === name);
  await cook.assign({ name: "Before" });
  const restored = await createServerProcess(await backUpAndRestore(server.databaseUrl));
  onTestFinished(restored.close);

  await cook.assign({ name: "After" });
  cook.screen.bump(ticket.id);
  await Promise.all([isNamed("After"), cook.sees(({ bumped, queuedTaps }) => bumped[0]?.version === 2 && !queuedTaps)]);
  await restored.start();
  await cook.goOffline();
  serving = restored;
  await cook.goOnline();

  await Promise.all([isNamed("Before"), cook.sees(({ openTickets }) => openTickets === 1)]);
  expect(cook.board().open).toEqual([ticket]);
  expect(await httpClient(restored.url, venue.apiKey).get("/api/v1/screens")).toMatchObject({
    body: { items: [{ name: "Before" }] },
  });
});
