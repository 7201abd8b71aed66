import {
  LIVE_TOPICS,
  type LiveTopic,
  type ServerToStaffEvents,
  STAFF_NAMESPACE,
} from "@houselights/core/venues/live-topics";
import { may } from "@houselights/core/venues/permissions";
import { fromNodeHeaders } from "better-auth/node";
import type { DefaultEventsMap, Namespace, Server } from "socket.io";
import type { VenueEvent } from "@/lib/runtime/events";
import { runtime } from "@/lib/runtime/runtime";
import { authenticateAccount, findStaffBySession, type StaffActor, staffOf } from "@/lib/venues/staff-sessions";
import { admitSockets } from "./socket-server";

/** Each message makes pages read afresh, so in a rush a room hears at most one in this many milliseconds. */
const QUIET_TIME = 300;

export interface StaffSockets {
  publish: (event: VenueEvent) => void;
  /** Closes the sockets of people who have signed out, been removed, or changed role or venue. */
  review: () => Promise<void>;
  close: () => void;
}

const roomOf = (venueId: string, topic: string): string => `${venueId}:${topic}`;

function topicsOf(event: VenueEvent): LiveTopic[] {
  switch (event.type) {
    case "config.changed":
    case "screen.status-changed":
      return ["screens"];
    case "checkin.created":
      return [event.checkIn.status === "pending_staff" ? "referrals" : "arrivals"];
    case "checkin.decided":
      return ["referrals", "arrivals"];
    case "order.changed":
      return ["orders"];
    case "ticket.created":
    case "ticket.changed":
      return ["tickets"];
    case "menu.changed":
      return ["menu"];
    case "match.changed":
    case "league.changed":
      return ["matches"];
    case "screen.commanded":
      return [];
  }
}

export function serveStaffSockets(io: Server): StaffSockets {
  const staff: Namespace<DefaultEventsMap, ServerToStaffEvents, DefaultEventsMap, StaffActor> = io.of(STAFF_NAMESPACE);
  const quietRooms = new Map<string, { timer: NodeJS.Timeout; missedOne: boolean }>();

  function tell(room: string, topic: LiveTopic): void {
    const quiet = quietRooms.get(room);
    if (quiet) {
      quiet.missedOne = true;
      return;
    }
    staff.to(room).emit("changed", topic);
    const timer = setTimeout(() => {
      const missedOne = quietRooms.get(room)?.missedOne;
      quietRooms.delete(room);
      if (missedOne) tell(room, topic);
    }, QUIET_TIME);
    quietRooms.set(room, { timer, missedOne: false });
  }

  // Browsers send cookies with any site's WebSocket, so the origin is what shows that it is our page.
  admitSockets(io.of(STAFF_NAMESPACE), runtime().log, async ({ headers }) =>
    headers.origin === runtime().appUrl ? staffOf(await authenticateAccount(fromNodeHeaders(headers))) : undefined,
  );
  staff.on("connection", (socket) => {
    const { role, venue } = socket.data;
    const allowed = Object.entries(LIVE_TOPICS).filter(([, permission]) => may(role, permission));
    void socket.join(allowed.map(([topic]) => roomOf(venue.id, topic)));
  });

  return {
    publish: (event) => topicsOf(event).forEach((topic) => tell(roomOf(event.venueId, topic), topic)),
    async review(): Promise<void> {
      const sockets = [...staff.sockets.values()];
      if (sockets.length === 0) return;
      const standingOf = ({ sessionId, venue, role }: StaffActor): string => `${sessionId} ${venue.id} ${role}`;
      const current = new Set((await findStaffBySession(sockets.map(({ data }) => data.sessionId))).map(standingOf));
      for (const socket of sockets) {
        if (!current.has(standingOf(socket.data))) socket.disconnect(true);
      }
    },
    close: () => quietRooms.forEach(({ timer }) => clearTimeout(timer)),
  };
}
