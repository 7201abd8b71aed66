import { Refusal } from "@houselights/core/common/refusal";
import type { Logger } from "pino";
import type { Server, Socket } from "socket.io";
import type { VenueEvent } from "@/lib/runtime/events";
import { toFailure } from "@/lib/runtime/failure";
import type { Connection } from "@/lib/screens/presence";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import { authorise } from "@/lib/venues/actor";
import { kitchenSocketEvents } from "../device-api/kitchen";
import type { DeviceServices } from "../device-api/services";
import { roomsOf, type ScreenNamespace, tellScreens } from "./screen-messages";
import type { SocketEvent } from "./socket-event";
import { admitSockets, moveToRooms } from "./socket-server";

type ScreenSocket = NonNullable<ReturnType<ScreenNamespace["sockets"]["get"]>>;

export interface ScreenSockets {
  /** Tells the screens that are connected to this server. Returns whether other servers have to do the same. */
  publish: (event: VenueEvent) => boolean;
  /** Holds this server's sockets against what is stored, which makes up for any message that was lost. */
  review: () => Promise<void>;
  connections: () => Connection[];
}

const connectionOf = (socket: ScreenSocket): Connection => ({ screenId: socket.data.id, connectionId: socket.id });

export function serveScreenSockets(io: Server, services: DeviceServices, log: Logger): ScreenSockets {
  const screens: ScreenNamespace = io.of("/");
  const socketEvents = kitchenSocketEvents(services.kitchen);

  function inBackground(work: Promise<void>): void {
    work.catch((error: unknown) => log.warn({ error }, "screen upkeep failed"));
  }

  async function identify({ auth }: Socket["handshake"]): Promise<ScreenActor | undefined> {
    return typeof auth.token === "string" ? services.screen.authenticateScreen(auth.token) : undefined;
  }

  async function answer(socket: ScreenSocket, event: SocketEvent, payload: unknown): Promise<object> {
    try {
      // The token is checked afresh, as it is for a request: it may have been revoked a moment ago.
      const screen = await identify(socket.handshake);
      if (!screen) throw new Refusal("unauthorised", "This screen has been unpaired.");
      authorise(screen, event.permission);
      return await event.run(screen, payload);
    } catch (error) {
      return { error: toFailure(error, log) };
    }
  }

  async function review(venueId?: string): Promise<void> {
    const sockets = [...screens.sockets.values()].filter(({ data }) => !venueId || data.venue.id === venueId);
    if (sockets.length === 0) return;
    const paired = await services.screen.findPairedScreens(sockets.map(({ data }) => data.id));
    const pairedById = new Map(paired.map((screen) => [screen.id, screen]));

    for (const socket of sockets) {
      const screen = pairedById.get(socket.data.id);
      if (!screen) {
        socket.disconnect(true);
      } else if (socket.connected && screen.configVersion > socket.data.configVersion) {
        socket.data = screen;
        moveToRooms(socket, roomsOf(screen));
        socket.emit("config", await services.screen.readDeviceConfig(screen));
      }
    }
  }

  admitSockets(io.of("/"), log, identify);
  screens.on("connection", (socket) => {
    moveToRooms(socket, roomsOf(socket.data));
    const connected = services.screen.recordConnected(connectionOf(socket));
    inBackground(connected);
    socket.on("disconnect", (reason) => {
      // A restart shouldn't show every screen as offline. One that doesn't come back lapses soon enough.
      if (reason === "server shutting down") return;
      inBackground(connected.then(() => services.screen.recordDisconnected(connectionOf(socket))));
    });

    for (const event of socketEvents) {
      socket.on(event.name, async (...sent: unknown[]) => {
        const reply = await answer(socket, event, sent[0]);
        const acknowledge = sent.at(-1);
        if (typeof acknowledge === "function") acknowledge(reply);
      });
    }
  });

  return {
    review,
    connections: () => [...screens.sockets.values()].map(connectionOf),
    publish(event): boolean {
      if (event.type !== "config.changed") return tellScreens(screens, event);
      inBackground(review(event.venueId));
      return true;
    },
  };
}
