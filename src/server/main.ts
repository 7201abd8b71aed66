import { runtime } from "@/lib/runtime/runtime";
import { createServer } from "./create-server";
import { prepareDashboard } from "./dashboard";
import { readSettings } from "./settings";

try {
  const settings = readSettings(process.env);
  const server = await createServer(settings, { dashboard: await prepareDashboard("built") });
  runtime().log.info({ host: settings.host, port: server.port }, "listening");

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => {
      runtime().log.info({ signal }, "shutting down");
      void server.close().then(() => process.exit());
    });
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
