import { ticketColour } from "@houselights/core/kitchen/ticket-state";
import { isLeftRunning } from "@houselights/core/leagues/match-clock";
import type { Match } from "@houselights/core/leagues/match-schemas";
import { listWaitingGuests } from "@/lib/checkins/referrals";
import { listStations } from "@/lib/kitchen/stations";
import { findTickets } from "@/lib/kitchen/ticket-rows";
import { listMatchesToScore } from "@/lib/leagues/scoring";
import { now } from "@/lib/runtime/runtime";
import { rows, sql } from "@/lib/runtime/sql";
import { countUnpaidOrders } from "@/lib/sales/order-history";
import { listScreenAlerts, type ScreenAlert } from "@/lib/screens/alerts";
import type { Actor } from "@/lib/venues/actor";

export interface Attention {
  waitingGuests: number;
  lateTickets: number;
  unpaidOrders: number;
  screenAlerts: ScreenAlert[];
  matchesLeftRunning: Match[];
}

async function countLateTickets(actor: Actor, time: number): Promise<number> {
  const [stations, open] = await Promise.all([
    listStations(actor),
    findTickets({ rows }, actor.venue.id, sql`t."bumpedAt" IS NULL AND NOT t.cancelled`),
  ]);
  return stations.items.flatMap((station) =>
    open.filter((ticket) => ticket.stationId === station.id && ticketColour(ticket, station, time) === "red"),
  ).length;
}

export async function readAttention(actor: Actor): Promise<Attention> {
  const time = now().getTime();
  const [waiting, lateTickets, unpaidOrders, screenAlerts, { live }] = await Promise.all([
    listWaitingGuests(actor),
    countLateTickets(actor, time),
    countUnpaidOrders(actor),
    listScreenAlerts(actor),
    listMatchesToScore(actor),
  ]);
  const matchesLeftRunning = live.filter((match) => isLeftRunning(match, time));
  return { waitingGuests: waiting.length, lateTickets, unpaidOrders, screenAlerts, matchesLeftRunning };
}
