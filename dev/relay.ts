import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/**
 * - "open" passes everything.
 * - "cut" closes every connection and refuses new ones.
 * - "silent" keeps connections open and passes nothing, like Wi-Fi that has died unannounced.
 * - "stranded" is silent for the connections that exist, and open for new ones, like a firewall that has forgotten them.
 * - "drop-replies" delivers each request, then closes its connection in place of a successful reply. WebSockets carry on.
 */
export type RelayMode = "open" | "cut" | "silent" | "stranded" | "drop-replies";

export interface Relay {
  port: number;
  set: (mode: RelayMode) => void;
  close: () => Promise<void>;
}

interface Line {
  client: Socket;
  target: Socket;
  /** It has lost bytes, or a close, so it can't go on where it left off. */
  isDead: boolean;
}

/**
 * A TCP relay on loopback, to put a faulty network between two real programs.
 * Given a function, it asks for each connection's port, and so is a load balancer too.
 */
export async function startRelay(
  targetPort: number | (() => number),
  targetHost: string = "127.0.0.1",
): Promise<Relay> {
  let mode: RelayMode = "open";
  const lines = new Set<Line>();

  function hangUp(line: Line): void {
    lines.delete(line);
    line.client.destroy();
    line.target.end();
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === "cut") return void client.destroy();
    const port = typeof targetPort === "number" ? targetPort : targetPort();
    const target = connect({ port, host: targetHost, noDelay: true });
    const line: Line = { client, target, isDead: false };
    lines.add(line);

    function pass(deliver: () => unknown): void {
      line.isDead ||= mode === "silent";
      if (!line.isDead) deliver();
    }

    client.on("data", (data) => pass(() => target.write(data)));
    target.on("data", (data) => {
      if (mode === "drop-replies" && data.toString("latin1", 0, 12) === "HTTP/1.1 200") hangUp(line);
      else pass(() => client.write(data));
    });
    client.on("error", () => undefined).on("close", () => pass(() => hangUp(line)));
    target.on("error", () => undefined).on("close", () => pass(() => client.end()));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function set(next: RelayMode): void {
    mode = next;
    for (const line of lines) {
      if (next === "stranded") line.isDead = true;
      else if (next === "cut" || line.isDead) hangUp(line);
    }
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
