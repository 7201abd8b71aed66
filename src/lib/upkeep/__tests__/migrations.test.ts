import { readdir } from "node:fs/promises";
import { expect, vi } from "vitest";
import { test } from "@dev/testing/fixtures";
import { migrate } from "@/lib/runtime/migrate";
import { contentsOf, emptyDatabase, emptyTablesOf, fillEveryTable, query } from "./filled-database";

vi.setConfig({ testTimeout: 120_000 });

const everyMigration = async () => (await readdir("prisma/migrations")).map((file) => file.replace(".sql", ""));

test("each migration runs on tables that are already filled, and keeps every row", async ({ server, venue }) => {
  const sample = await fillEveryTable(server, venue);
  const database = await emptyDatabase();
  const filled = {};

  for (const migration of await everyMigration()) {
    expect(await migrate(database, 1)).toEqual([migration]);
    // A table takes from the sample the columns that it has so far.
    for (const table of emptyTablesOf(await contentsOf(database))) {
      const added = await query(
        database,
        `INSERT INTO "${table}" AS t SELECT * FROM jsonb_populate_recordset(NULL::"${table}", $1) RETURNING to_jsonb(t) AS row`,
        [JSON.stringify(sample[table])],
      );
      filled[table] = added.map(({ row }) => row);
    }
  }

  const contents = await contentsOf(database);
  expect(emptyTablesOf(contents)).toEqual([]);
  expect(contents).toMatchObject(filled);
});

test("two servers that migrate at once apply each migration once", async () => {
  const database = await emptyDatabase();
  expect((await Promise.all([migrate(database), migrate(database)])).flat()).toEqual(await everyMigration());
});
