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

/** Tells the screens that an event concerns, on whichever server they are connected to. */
export function tellScreens(screens: ScreenNamespace, event: VenueEvent): void {
  switch (event.type) {
    case "screen.commanded":
      screens.to(room.screen(event.screenId)).emit("command", event.command);
      break;
    case "checkin.created":
      if (event.checkIn.status === "pending_staff")
        screens.to(room.approvals(event.venueId)).emit("stale", "approvals");
      break;
    case "checkin.decided":
      screens.to(room.approvals(event.venueId)).emit("checkin:decided", event.checkIn);
      break;
    case "ticket.created":
      screens.to(room.station(event.ticket.stationId)).emit("ticket:new", event.ticket);
      break;
    case "ticket.changed":
      screens.to(room.station(event.ticket.stationId)).emit("ticket:update", event.ticket);
      break;
    case "match.changed":
      screens.to(room.league(event.match.leagueId)).emit("match:update", event.match);
      break;
    case "league.changed":
      screens.to(room.league(event.leagueId)).emit("stale", "scoreboard");
      break;
    default:
  }
}
