import { hash } from "node:crypto";
import { rows } from "@/lib/runtime/sql";

const query = (text, values = []) => rows({ name: hash("sha1", text), text, values });

// These follow from connecting, not from what a caller asked for.
const PRESENCE = ["lastSeenAt", "connectionId"];
const BOOKKEEPING = ["migrations", "socket_io_attachments"];

/** Every row in the database, by table. */
export async function takeSnapshot() {
  const tables = await query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)", [
    BOOKKEEPING,
  ]);
  const columns = tables.map(
    ({ tablename }) => `(SELECT coalesce(json_agg(t), '[]') FROM "${tablename}" t) AS "${tablename}"`,
  );
  return (await query(`SELECT ${columns.join()}`))[0];
}

/** Foreign keys are checked at the end of a statement, so one statement needs no order among the tables. */
export async function restoreSnapshot(snapshot) {
  const onEveryTable = (step) =>
    `WITH ${Object.keys(snapshot).map((table, at) => `step${at} AS (${step(table)})`)} SELECT`;
  await query(onEveryTable((table) => `DELETE FROM "${table}"`));
  await query(
    onEveryTable(
      (table) =>
        `INSERT INTO "${table}" SELECT * FROM jsonb_populate_recordset(NULL::"${table}", $1::jsonb -> '${table}')`,
    ),
    [snapshot],
  );
}

/** Each row as a line of text, for comparing. */
export function linesOf(snapshot) {
  const withoutPresence = (column, value) => (PRESENCE.includes(column) ? undefined : value);
  return Object.entries(snapshot)
    .flatMap(([table, stored]) => stored.map((row) => `${table} ${JSON.stringify(row, withoutPresence)}`))
    .sort();
}
