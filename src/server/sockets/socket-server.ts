import { PING_INTERVAL, PING_TIMEOUT, SOCKET_UNAUTHORISED } from "@houselights/core/device/socket";
import type { Server as HttpServer } from "node:http";
import type { Logger } from "pino";
import { type Namespace, Server, type ServerOptions, type Socket } from "socket.io";
import { MAX_MESSAGE_KILOBYTES } from "../http/request-body";

export function createSocketServer(http: HttpServer, options: Partial<ServerOptions> = {}): Server {
  return new Server(http, {
    // With no long-polling, a load balancer needs no sticky sessions.
    transports: ["websocket"],
    serveClient: false,
    pingInterval: PING_INTERVAL,
    pingTimeout: PING_TIMEOUT,
    maxHttpBufferSize: MAX_MESSAGE_KILOBYTES * 2 ** 10,
    ...options,
  });
}

/** Lets in the sockets that `identify` knows, and keeps what it found as their `data`. */
export function admitSockets(
  namespace: Namespace,
  log: Logger,
  identify: (handshake: Socket["handshake"]) => Promise<object | undefined>,
): void {
  namespace.use((socket, next) => {
    identify(socket.handshake).then(
      (identity) => {
        socket.data = identity;
        next(identity ? undefined : new Error(SOCKET_UNAUTHORISED));
      },
      (error: unknown) => {
        // A refusal would make a screen wipe itself. A dropped connection makes it try again.
        log.error({ error }, "socket could not be identified");
        socket.conn.close();
      },
    );
  });
}

/** Puts a socket in exactly these rooms. */
export function moveToRooms(socket: Pick<Socket, "id" | "rooms" | "join" | "leave">, rooms: string[]): void {
  for (const room of socket.rooms) {
    if (room !== socket.id && !rooms.includes(room)) void socket.leave(room);
  }
  void socket.join(rooms);
}
