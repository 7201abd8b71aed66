import { userInfo } from "node:os";
import { Client, escapeIdentifier, type QueryConfig } from "pg";

/** DATABASE_URL, or else a database on this machine's own PostgreSQL. */
export function devDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/houselights_dev`
  );
}

/** Another database on the same server. */
export function siblingDatabaseUrl(name: string, beside: string = devDatabaseUrl()): string {
  const url = new URL(beside);
  url.pathname = name;
  return url.href;
}

const nameOf = (url: string): string => escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

/** Runs a statement on a connection of its own, which has none of the server's time limits. */
export async function execute(url: string, statement: string | QueryConfig): Promise<void> {
  const client = new Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const NO_SUCH_DATABASE = "3D000";

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await execute(url, "SELECT").catch((error: { code?: string }) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return execute(
        siblingDatabaseUrl("postgres", url),
        `CREATE DATABASE ${nameOf(url)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
  } catch (cause) {
    throw new Error(
      [
        `Can't use PostgreSQL at ${new URL(url).host}: ${cause instanceof Error ? cause.message : cause}`,
        "Start it, and set DATABASE_URL to a user who may create databases. For example:",
        "  export DATABASE_URL=postgres://user:password@localhost:5432/houselights_dev",
      ].join("\n"),
      { cause },
    );
  }
}

export function dropDatabase(url: string): Promise<void> {
  return execute(siblingDatabaseUrl("postgres", url), `DROP DATABASE IF EXISTS ${nameOf(url)} WITH (FORCE)`);
}
