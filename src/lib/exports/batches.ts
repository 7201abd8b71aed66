import { empty, raw, rows, sql, type Sql } from "@/lib/runtime/sql";

const BATCH_SIZE = 500;

/** Reads until a batch is empty, handing each query the row that the last one ended on. No connection is held between. */
export async function* inBatches<Row extends object>(
  query: (last: Row | undefined, size: number) => Sql,
): AsyncGenerator<Row[]> {
  let batch = await rows<Row>(query(undefined, BATCH_SIZE));
  while (batch.length > 0) {
    yield batch;
    batch = await rows<Row>(query(batch.at(-1), BATCH_SIZE));
  }
}

export interface Logged {
  id: string;
  createdAt: Date;
}

/** A venue's rows of a table, oldest first. `select` is given each batch of them to join and choose from. */
export function oldestFirst<Row extends Logged>(
  table: "CheckIn" | "CounterOrder",
  venueId: string,
  select: (batch: Sql) => Sql,
): AsyncGenerator<Row[]> {
  return inBatches<Row>((last, size) => {
    const batch = sql`(
      SELECT * FROM "${raw(table)}" WHERE "venueId" = ${venueId}
        ${last ? sql`AND ("createdAt", id) > (${last.createdAt}, ${last.id})` : empty}
      ORDER BY "createdAt", id LIMIT ${size})`;
    return sql`SELECT * FROM (${select(batch)}) joined ORDER BY "createdAt", id`;
  });
}
