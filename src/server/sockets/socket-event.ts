import type { ScreenToServerEvents } from "@houselights/core/device/socket";
import type { Permission } from "@houselights/core/venues/permissions";
import type { ScreenActor } from "@/lib/screens/screen-actor";

/** Something that a screen sends over its socket. What `run` returns is the acknowledgement. */
export interface SocketEvent {
  name: keyof ScreenToServerEvents;
  permission: Permission;
  run: (screen: ScreenActor, payload: unknown) => Promise<object>;
}
