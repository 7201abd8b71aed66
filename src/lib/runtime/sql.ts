import { hash } from "node:crypto";
import type { Pool, PoolClient, QueryResultRow } from "pg";
import sql, { type RawValue } from "sql-template-tag";
import { runtime } from "./runtime";
import { publishingOnSuccess, type Recorder } from "./transaction";

export { empty, join, raw, default as sql, type Sql } from "sql-template-tag";

interface Statement {
  name?: string;
  text: string;
  values: unknown[];
}

export interface SqlTransaction extends Recorder {
  rows: <Row extends QueryResultRow>(statement: Statement) => Promise<Row[]>;
}

/** Like `sql`, but PostgreSQL keeps the plan. For hot statements whose plan doesn't depend on their values. */
export function prepared(strings: TemplateStringsArray, ...parameters: RawValue[]): Statement {
  const { text, values } = sql(strings, ...parameters);
  return { name: hash("sha1", text), text, values };
}

async function run<Row extends QueryResultRow>(on: Pool | PoolClient, statement: Statement): Promise<Row[]> {
  const { name, text, values } = statement;
  return (await on.query<Row>({ name, text, values })).rows;
}

export function rows<Row extends QueryResultRow>(statement: Statement): Promise<Row[]> {
  return run<Row>(runtime().pool, statement);
}

export function sqlTransaction<Result>(work: (tx: SqlTransaction) => Promise<Result>): Promise<Result> {
  return publishingOnSuccess(async ({ record }) => {
    const client = await runtime().pool.connect();
    let begun: Promise<unknown> | undefined;
    let broken = false;

    /** BEGIN travels with the first statement. */
    async function inside<Row extends QueryResultRow>(statement: Statement): Promise<Row[]> {
      const [, found] = await Promise.all([(begun ??= client.query("BEGIN")), run<Row>(client, statement)]);
      return found;
    }

    try {
      const result = await work({ record, rows: inside });
      await client.query("COMMIT");
      return result;
    } catch (error) {
      await client.query("ROLLBACK").catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  });
}
