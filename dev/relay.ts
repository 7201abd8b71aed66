import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/**
 * - "open" passes everything.
 * - "cut" closes every connection and refuses new ones.
 * - "silent" keeps connections open and passes nothing, like Wi-Fi that has died unannounced.
 * - "drop-replies" delivers each request, then closes its connection in place of a successful reply. WebSockets carry on.
 */
export type RelayMode = "open" | "cut" | "silent" | "drop-replies";

export interface Relay {
  port: number;
  set: (mode: RelayMode) => void;
  close: () => Promise<void>;
}

/** A TCP relay on loopback, to put a faulty network between two real programs. */
export async function startRelay(targetPort: number, targetHost: string = "127.0.0.1"): Promise<Relay> {
  let mode: RelayMode = "open";
  const clients = new Set<Socket>();
  const damaged = new WeakSet<Socket>();

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === "cut") return void client.destroy();
    const target = connect({ port: targetPort, host: targetHost, noDelay: true });
    const pass = (to: Socket, data: Buffer): unknown => (mode === "silent" ? damaged.add(client) : to.write(data));

    clients.add(client);
    client.on("data", (data) => pass(target, data));
    target.on("data", (data) => {
      if (mode === "drop-replies" && data.toString("latin1", 0, 12) === "HTTP/1.1 200") client.destroy();
      else pass(client, data);
    });
    client.on("error", () => undefined).on("close", () => clients.delete(client) && target.end());
    target.on("error", () => undefined).on("close", () => (mode === "silent" ? damaged.add(client) : client.end()));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function set(next: RelayMode): void {
    mode = next;
    // A stream that has lost bytes can't go on where it left off.
    clients.forEach((client) => (next === "cut" || damaged.has(client)) && client.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    set,
    async close(): Promise<void> {
      set("cut");
      await once(server.close(), "close");
    },
  };
}
