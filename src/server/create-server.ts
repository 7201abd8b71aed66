import { getRequestListener } from "@hono/node-server";
import { HOUR, SECOND } from "@houselights/core/common/time";
import { createServer as createHttpServer, type IncomingMessage, type ServerResponse } from "node:http";
import { expireReferrals } from "@/lib/checkins/referral-expiry";
import { openRuntime } from "@/lib/runtime/open-runtime";
import { PRESENCE_INTERVAL, recordStillConnected } from "@/lib/screens/presence";
import { pruneExpired } from "@/lib/upkeep/prune";
import { startChores } from "./chores";
import { deviceServices } from "./device-api/services";
import { listen } from "./http/listen";
import { createProductApi } from "./http/product-api";
import type { Settings } from "./settings";
import { joinCluster } from "./sockets/cluster";
import { serveScreenSockets } from "./sockets/screen-sockets";
import { createSocketServer } from "./sockets/socket-server";
import { serveStaffSockets } from "./sockets/staff-sockets";

const SHUTDOWN_GRACE = 10 * SECOND;

export interface ServerParts {
  /** Answers whatever the APIs don't. Without it, the process serves screens and programs only. */
  dashboard?: (request: IncomingMessage, response: ServerResponse) => Promise<void>;
  now?: () => Date;
}

export interface RunningServer {
  port: number;
  runChores: () => Promise<void>;
  /** Lets the requests under way finish, then frees everything. */
  close: () => Promise<void>;
}

const firstSegmentOf = (path: string = ""): string | undefined => path.split(/[/?]/, 2)[1];

export async function createServer(settings: Settings, { dashboard, now }: ServerParts = {}): Promise<RunningServer> {
  const { pool, log } = openRuntime(settings, {
    now,
    publish(event): void {
      // Each server tells its own screens, so those here don't wait for the message to the others.
      if (screens.publish(event)) io.serverSideEmit("for screens", event);
      staff.publish(event);
    },
  });

  const api = createProductApi(settings);
  const apiSegments = new Set(api.routes.map(({ path }) => firstSegmentOf(path)));
  // Next relies on the global Request and Response that Hono would otherwise replace.
  const answerApi = getRequestListener(api.fetch, { overrideGlobalObjects: false });
  const http = createHttpServer({ keepAliveTimeout: 75 * SECOND }, (request, response) => {
    const answer = dashboard && !apiSegments.has(firstSegmentOf(request.url)) ? dashboard : answerApi;
    void answer(request, response);
  });

  const cluster = joinCluster(settings.databaseUrl, log);
  const io = createSocketServer(http, { adapter: cluster.adapter });
  const screens = serveScreenSockets(io, deviceServices, log);
  const staff = serveStaffSockets(io);
  io.on("for screens", screens.publish);

  const chores = startChores(
    [
      { name: "expire referrals", every: SECOND, run: expireReferrals },
      { name: "review screens", every: 3 * SECOND, run: screens.review },
      { name: "review staff", every: 3 * SECOND, run: staff.review },
      { name: "confirm presence", every: PRESENCE_INTERVAL, run: () => recordStillConnected(screens.connections()) },
      { name: "prune", every: HOUR, run: pruneExpired },
    ],
    log,
  );

  return {
    port: await listen(http, settings.host, settings.port),
    runChores: chores.runAll,
    async close(): Promise<void> {
      const cutOff = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE);
      const hangUp = setInterval(() => http.closeIdleConnections(), 50);
      await chores.stop();
      await io.close();
      clearTimeout(cutOff);
      clearInterval(hangUp);
      staff.close();
      await Promise.all([cluster.close(), pool.end()]);
    },
  };
}
