import getPort from "get-port";
import { randomBytes } from "node:crypto";
import { migrate } from "@/lib/runtime/migrate";
import { createServer, type RunningServer, type ServerParts } from "@/server/create-server";
import { createMovableClock, type MovableClock } from "../clock";
import { dropDatabase, ensureDatabase, siblingDatabaseUrl } from "../databases";
import { devSettings } from "../settings";

export interface TestServer extends RunningServer {
  url: string;
  databaseUrl: string;
  clock: MovableClock;
}

export async function createEmptyDatabase(): Promise<string> {
  const url = siblingDatabaseUrl(`houselights_test_${randomBytes(6).toString("hex")}`);
  await ensureDatabase(url);
  return url;
}

export async function createTestDatabase(): Promise<string> {
  const url = await createEmptyDatabase();
  await migrate(url);
  return url;
}

/** The real server, in this process, on a database of its own. While it runs, tests can call `lib` directly too. */
export async function startTestServer(
  environment: Record<string, string> = {},
  dashboard?: ServerParts["dashboard"],
): Promise<TestServer> {
  const databaseUrl = await createTestDatabase();
  const clock = createMovableClock();
  const settings = devSettings({
    DATABASE_URL: databaseUrl,
    DATABASE_CONNECTIONS: "6",
    PORT: String(await getPort({ host: "127.0.0.1" })),
    LOG_LEVEL: "error",
    ...environment,
  });
  const server = await createServer(settings, { dashboard, now: clock.now });
  return {
    ...server,
    url: settings.appUrl,
    databaseUrl,
    clock,
    close: () => server.close().finally(() => dropDatabase(databaseUrl)),
  };
}
