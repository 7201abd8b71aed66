import type { ById } from "@houselights/core/common/schemas";
import { notFound } from "@houselights/core/common/refusal";
import type { Station } from "@houselights/core/kitchen/station-schemas";
import { applyTap, nextTapTime } from "@houselights/core/kitchen/taps";
import { db, now } from "@/lib/runtime/runtime";
import { sql, sqlTransaction } from "@/lib/runtime/sql";
import { listScreens } from "@/lib/screens/screens";
import type { Actor } from "@/lib/venues/actor";
import { listStations } from "./stations";
import { changeTickets } from "./ticket-rows";

export interface StationLoad extends Station {
  openTickets: number;
  screens: number;
  screensOnline: number;
}

export async function listStationLoads(actor: Actor): Promise<StationLoad[]> {
  const [stations, screens, open] = await Promise.all([
    listStations(actor),
    listScreens(actor),
    db().ticket.groupBy({ by: ["stationId"], where: { venueId: actor.venue.id, bumpedAt: null }, _count: true }),
  ]);
  return stations.items.map((station) => {
    const own = screens.items.filter(({ stationId }) => stationId === station.id);
    return {
      ...station,
      openTickets: open.find(({ stationId }) => stationId === station.id)?._count ?? 0,
      screens: own.length,
      screensOnline: own.filter(({ online }) => online).length,
    };
  });
}

/** Bumps every open ticket, for the end of a night or a station whose screen has broken. */
export async function clearStation(actor: Actor, { id }: ById): Promise<void> {
  if (!(await listStations(actor)).items.some((station) => station.id === id)) throw notFound("station");
  const time = now().getTime();
  await sqlTransaction((tx) =>
    changeTickets(tx, actor.venue.id, sql`t."stationId" = ${id} AND t."bumpedAt" IS NULL`, (ticket) =>
      applyTap(ticket, { kind: "bump", ticketId: ticket.id, at: nextTapTime(ticket, time) }, time),
    ),
  );
}
