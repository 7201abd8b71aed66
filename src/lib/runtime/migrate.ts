import { runner } from "node-pg-migrate";

/** Applies the migrations that the database lacks, and returns their names. Two callers at once take turns. */
export async function migrate(databaseUrl: string, count: number = Infinity): Promise<string[]> {
  const applied = await runner({
    databaseUrl,
    count,
    dir: "prisma/migrations",
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: () => undefined,
  });
  return applied.map(({ name }) => name);
}
