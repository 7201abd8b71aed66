import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from "expo-sqlite";
import type { QueuedTap, TapStorage } from "./logic/tap-queue";

const SCHEMA = `
  CREATE TABLE IF NOT EXISTS taps (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    ticketId TEXT NOT NULL,
    itemId TEXT,
    at TEXT NOT NULL
  )`;

export function createSqliteTaps(): TapStorage {
  let opened: SQLiteDatabase | undefined;

  async function database(): Promise<SQLiteDatabase> {
    if (opened) return opened;
    const fresh = await openDatabaseAsync("kitchen.db");
    await fresh.execAsync(SCHEMA);
    return (opened = fresh);
  }

  async function run(statement: string, ...values: SQLiteBindValue[]): Promise<void> {
    await (await database()).runAsync(statement, values);
  }

  return {
    load: async () =>
      (await database()).getAllAsync<QueuedTap>("SELECT id, kind, ticketId, itemId, at FROM taps ORDER BY position"),
    add: ({ id, kind, ticketId, itemId = null, at }) =>
      run("INSERT OR IGNORE INTO taps VALUES (NULL, ?, ?, ?, ?, ?)", id, kind, ticketId, itemId, at),
    remove: (id) => run("DELETE FROM taps WHERE id = ?", id),
    clear: () => run("DELETE FROM taps"),
  };
}
