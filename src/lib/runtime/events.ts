import type { CheckIn } from "@houselights/core/checkins/schemas";
import type { ScreenCommand } from "@houselights/core/device/socket";
import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import type { Match } from "@houselights/core/leagues/match-schemas";

/** Something that happened at a venue. It is recorded in a transaction and published after the commit. */
export type VenueEvent = { venueId: string } & (
  | { type: "config.changed" }
  | { type: "screen.status-changed" }
  | { type: "screen.commanded"; screenId: string; command: ScreenCommand }
  | { type: "checkin.created" | "checkin.decided"; checkIn: CheckIn }
  | { type: "order.changed" }
  | { type: "ticket.created" | "ticket.changed"; ticket: Ticket }
  | { type: "menu.changed" }
  | { type: "match.changed"; match: Match }
  | { type: "league.changed"; leagueId: string }
);
