import { createServer } from "node:http";
import sirv from "sirv";
import { listen } from "@/server/http/listen";

/** Serves the browser tablet that `npm run build -w dev/tablet` exported. */
export async function startTabletHost(): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv("dev/tablet/dist", { single: true, dotfiles: true }));
  const port = await listen(server, "127.0.0.1", 0);
  return { url: `http://localhost:${port}`, close: () => server.close().closeAllConnections() };
}
