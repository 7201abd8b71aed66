import type { ServerToScreenEvents } from "@houselights/core/device/socket";
import type { DefaultEventsMap, Namespace } from "socket.io";
import type { VenueEvent } from "@/lib/runtime/events";
import type { ScreenActor } from "@/lib/screens/screen-actor";

export type ScreenNamespace = Namespace<DefaultEventsMap, ServerToScreenEvents, DefaultEventsMap, ScreenActor>;

const room = {
  screen: (id: string): string => `screen:${id}`,
  approvals: (venueId: string): string => `approvals:${venueId}`,
  station: (id: string): string => `station:${id}`,
  league: (id: string): string => `league:${id}`,
};

export function roomsOf({ id, role, venue, stationId, leagueIds }: ScreenActor): string[] {
  return [
    room.screen(id),
    ...(role === "unassigned" ? [] : [room.approvals(venue.id)]),
    ...(stationId ? [room.station(stationId)] : []),
    ...leagueIds.map(room.league),
  ];
}

/** Tells this server's screens of an event. Returns whether it is one that screens hear of. */
export function tellScreens({ local }: ScreenNamespace, event: VenueEvent): boolean {
  switch (event.type) {
    case "screen.commanded":
      return local.to(room.screen(event.screenId)).emit("command", event.command);
    case "checkin.created":
      return (
        event.checkIn.status === "pending_staff" && local.to(room.approvals(event.venueId)).emit("stale", "approvals")
      );
    case "checkin.decided":
      return local.to(room.approvals(event.venueId)).emit("checkin:decided", event.checkIn);
    case "ticket.created":
      return local.to(room.station(event.ticket.stationId)).emit("ticket:new", event.ticket);
    case "ticket.changed":
      return local.to(room.station(event.ticket.stationId)).emit("ticket:update", event.ticket);
    case "match.changed":
      return local.to(room.league(event.match.leagueId)).emit("match:update", event.match);
    case "league.changed":
      return local.to(room.league(event.leagueId)).emit("stale", "scoreboard");
    default:
      return false;
  }
}
