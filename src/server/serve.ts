import { runtime } from "@/lib/runtime/runtime";
import { createServer, type ServerParts } from "./create-server";
import type { Settings } from "./settings";

/** Makes this process a server, until a signal tells it to finish its work and end. */
export async function serve(settings: Settings, parts: ServerParts): Promise<void> {
  const server = await createServer(settings, parts);
  runtime().log.info({ host: settings.host, port: server.port }, "listening");
  // A server that is restarted often would never reach an hourly chore.
  void server.runChores();

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => {
      runtime().log.info({ signal }, "shutting down");
      void server.close().then(() => process.exit());
    });
  }
}
