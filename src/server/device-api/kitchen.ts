import type { ScreenActor } from "@/lib/screens/screen-actor";
import type { Route } from "../http/route";
import type { SocketEvent } from "../sockets/socket-event";

export const kitchenServices = {};

export function kitchenRoutes(_services: typeof kitchenServices): Route<ScreenActor>[] {
  return [];
}

export function kitchenSocketEvents(_services: typeof kitchenServices): SocketEvent[] {
  return [];
}
