import { fieldRefusal, notFound, Refusal } from "@houselights/core/common/refusal";
import type { ById, List } from "@houselights/core/common/schemas";
import { counted } from "@houselights/core/common/wording";
import type { NewStation, Station, StationChange } from "@houselights/core/kitchen/station-schemas";
import { DEFAULT_THRESHOLDS } from "@houselights/core/kitchen/ticket-state";
import { randomUUID } from "node:crypto";
import { db, now } from "@/lib/runtime/runtime";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";

const STATION = { id: true, name: true, amberAfterSeconds: true, redAfterSeconds: true } as const;

const stationsOf = (venue: ById): { venueId: string; removedAt: null } => ({ venueId: venue.id, removedAt: null });

export async function listStations({ venue }: Actor): Promise<List<Station>> {
  return {
    items: await db().station.findMany({ where: stationsOf(venue), select: STATION, orderBy: { name: "asc" } }),
  };
}

/** Until the commit, the station can't be removed and takes no new ticket. */
export async function lockStation(tx: Transaction, venue: ById, id: string): Promise<Station> {
  const where = { id, ...stationsOf(venue) };
  const [station] = await tx.db.station.updateManyAndReturn({ where, data: { removedAt: null }, select: STATION });
  if (!station) throw notFound("station");
  return station;
}

async function checkStation(tx: Transaction, venue: ById, station: Station): Promise<void> {
  if (station.redAfterSeconds <= station.amberAfterSeconds) {
    throw fieldRefusal("redAfterSeconds", "Red has to come later than amber.");
  }
  const others = await tx.db.station.findMany({ where: { ...stationsOf(venue), id: { not: station.id } } });
  if (others.some(({ name }) => name.toLowerCase() === station.name.toLowerCase())) {
    throw fieldRefusal("name", "Another station has that name.", "conflict");
  }
}

export function createStation({ venue }: Actor, request: NewStation): Promise<Station> {
  const { id = randomUUID(), name, amberAfterSeconds = DEFAULT_THRESHOLDS.amberAfterSeconds } = request;
  const { redAfterSeconds = DEFAULT_THRESHOLDS.redAfterSeconds } = request;
  return transaction(async (tx) => {
    const repeated = await tx.db.station.findUnique({ where: { id, venueId: venue.id }, select: STATION });
    if (repeated) return repeated;

    const station = { id, name, amberAfterSeconds, redAfterSeconds };
    await checkStation(tx, venue, station);
    tx.record({ type: "menu.changed", venueId: venue.id });
    return tx.db.station.create({ data: { ...station, venueId: venue.id }, select: STATION });
  });
}

export function changeStation({ venue }: Actor, { id, ...change }: StationChange): Promise<Station> {
  return transaction(async (tx) => {
    const current = await lockStation(tx, venue, id);
    await checkStation(tx, venue, { ...current, ...change });
    await tx.db.screen.updateMany({ where: { stationId: id }, data: { configVersion: { increment: 1 } } });
    tx.record({ type: "config.changed", venueId: venue.id });
    return tx.db.station.update({ where: { id }, data: change, select: STATION });
  });
}

/** Its screens go back to waiting for a role. */
export function removeStation({ venue }: Actor, { id }: ById): Promise<Station> {
  return transaction(async (tx) => {
    const station = await lockStation(tx, venue, id);
    const open = await tx.db.ticket.count({ where: { venueId: venue.id, stationId: id, bumpedAt: null } });
    if (open > 0) {
      throw new Refusal("conflict", `${station.name} can't be removed while it has ${counted(open, "open ticket")}.`);
    }
    const dishes = await tx.db.menuItem.count({ where: { stationId: id } });
    if (dishes > 0) {
      throw new Refusal("conflict", `Move ${station.name}'s ${counted(dishes, "menu item")} to another station first.`);
    }

    await tx.db.station.update({ where: { id }, data: { removedAt: now() } });
    await tx.db.screen.updateMany({
      where: { stationId: id },
      data: { role: "unassigned", stationId: null, configVersion: { increment: 1 } },
    });
    tx.record({ type: "config.changed", venueId: venue.id });
    return station;
  });
}
