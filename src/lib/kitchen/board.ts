import type { List } from "@houselights/core/common/schemas";
import { applyTap, RECALL_WINDOW } from "@houselights/core/kitchen/taps";
import type { Tap, TapReceipt, Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { now, runtime } from "@/lib/runtime/runtime";
import { prepared, rows, sql } from "@/lib/runtime/sql";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import { findTickets, openOrBumpedSince, saveTicket, TICKET, TICKETS } from "./ticket-rows";

const IGNORED: TapReceipt = { result: "ignored" };

export async function listStationTickets({ venue, stationId }: ScreenActor): Promise<List<Ticket>> {
  const inPlay = openOrBumpedSince(now().getTime() - RECALL_WINDOW);
  return { items: await findTickets({ rows }, venue.id, sql`t."stationId" = ${stationId} AND ${inPlay}`) };
}

/** Sent again after a lost receipt, an ignored tap must stay ignored, whatever has become of the ticket. */
async function rememberIgnored({ id, ticketId }: Tap): Promise<TapReceipt> {
  if (id) await rows(sql`UPDATE "Ticket" SET "ignoredTapIds" = "ignoredTapIds" || ${id}::uuid WHERE id = ${ticketId}`);
  return IGNORED;
}

/** One read and one write, with no lock: a tap that loses a race is decided again on the newer ticket. */
export async function takeTap(screen: ScreenActor, tap: Tap): Promise<TapReceipt> {
  const stationIds = [screen.stationId, ...screen.formerStationIds];
  const [found] = await rows<{ ticket: Ticket; venueId: string; ignoredTapIds: string[] }>(prepared`
    SELECT ${TICKET}, t."venueId", t."ignoredTapIds" FROM ${TICKETS} JOIN "Station" s ON s.id = t."stationId"
    WHERE t.id = ${tap.ticketId} AND s."removedAt" IS NULL`);
  if (found?.venueId !== screen.venue.id || !stationIds.includes(found.ticket.stationId)) return IGNORED;
  if (tap.id && found.ignoredTapIds.includes(tap.id)) return IGNORED;

  const changed = applyTap(found.ticket, tap, now().getTime());
  if (!changed) return rememberIgnored(tap);

  // A statement on its own has committed by the time that it returns.
  const saved = await saveTicket({ rows, record: runtime().publish }, screen.venue.id, changed);
  return saved ? { result: "applied" } : takeTap(screen, tap);
}
