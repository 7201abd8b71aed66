import { getRequestListener } from "@hono/node-server";
import { parseInput } from "@houselights/core/common/parse-input";
import { wholeNumber } from "@houselights/core/common/schemas";
import { randomUUID } from "node:crypto";
import { createServer } from "node:http";
import { setTimeout as delay } from "node:timers/promises";
import { z } from "zod";
import { createLog } from "@/lib/runtime/log";
import { createDeviceApi } from "@/server/device-api";
import type { DeviceServices } from "@/server/device-api/services";
import { createApi } from "@/server/http/api";
import { listen } from "@/server/http/listen";
import { serveRoutes } from "@/server/http/serve-routes";
import { serveScreenSockets } from "@/server/sockets/screen-sockets";
import { createSocketServer } from "@/server/sockets/socket-server";
import { createMovableClock, type MovableClock } from "../clock";
import { BRITAIN } from "../open-venue";
import { createFakeDoor, type FakeDoor } from "./door";
import { createFakeKitchen, type FakeKitchen } from "./kitchen";
import { createFakeScoreboard, type FakeScoreboard } from "./scoreboard";
import { createFakeScreens, type FakeScreens } from "./screens";
import type { FakeWorld } from "./world";

const faultsSchema = z.object({
  /** Holds each request for this many milliseconds. */
  delay: wholeNumber(0, 600_000).optional(),
  /** Closes each request's connection with no reply. */
  drop: z.boolean().optional(),
  /** Treats every token as revoked. */
  unauthorised: z.boolean().optional(),
});
type Faults = z.output<typeof faultsSchema>;

export interface FakeServer {
  url: string;
  port: number;
  clock: MovableClock;
  screens: FakeScreens;
  door: FakeDoor;
  kitchen: FakeKitchen;
  scoreboard: FakeScoreboard;
  /** Replaces the faults. `POST /faults` does the same. */
  setFaults: (faults: Faults) => void;
  close: () => Promise<void>;
}

/** The real device routes and socket handlers, over in-memory data, with faults on demand. */
export async function startFakeServer(wantedPort: number = 0): Promise<FakeServer> {
  const log = createLog("error");
  const clock = createMovableClock();
  let faults: Faults = {};

  const world: FakeWorld = {
    venue: { id: randomUUID(), name: "Pretend Park", termsVersion: 1, ...BRITAIN },
    now: clock.now,
    publish: (event) => sockets.publish(event),
  };
  const fakes = {
    screens: createFakeScreens(world),
    door: createFakeDoor(world),
    kitchen: createFakeKitchen(world),
    scoreboard: createFakeScoreboard(world),
  };
  const services: DeviceServices = {
    screen: {
      ...fakes.screens.services,
      authenticateScreen: async (token) =>
        faults.unauthorised ? undefined : fakes.screens.services.authenticateScreen(token),
    },
    door: fakes.door.services,
    kitchen: fakes.kitchen.services,
    scoreboard: fakes.scoreboard.services,
  };

  const api = createApi(log, []);
  api.post("/faults", async (context) => context.json((faults = parseInput(faultsSchema, await context.req.json()))));
  api.use(async (context, next) => {
    if (faults.delay) await delay(faults.delay, undefined, { ref: false });
    await next();
    if (faults.drop) context.env.incoming.socket.destroy();
  });
  serveRoutes(api, createDeviceApi(services));

  const http = createServer(getRequestListener(api.fetch, { overrideGlobalObjects: false }));
  const io = createSocketServer(http);
  const sockets = serveScreenSockets(io, services, log);
  const port = await listen(http, "127.0.0.1", wantedPort);

  return {
    ...fakes,
    url: `http://localhost:${port}`,
    port,
    clock,
    setFaults: (next) => void (faults = next),
    async close(): Promise<void> {
      http.close().closeAllConnections();
      await io.close();
    },
  };
}
