import { fieldRefusal, notFound } from "@houselights/core/common/refusal";
import type { ById, List } from "@houselights/core/common/schemas";
import type { ScreenHealth } from "@houselights/core/diagnostics/health";
import type { Screen, ScreenChange } from "@houselights/core/screens/schemas";
import type { Prisma, Screen as ScreenRow } from "@/generated/prisma/client";
import { db } from "@/lib/runtime/runtime";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";
import { isOnline } from "./presence";

type Assignment = Pick<ScreenRow, "role" | "stationId" | "formerStationIds" | "leagueIds">;

/** Matches the screens that are paired with a venue now. */
export function pairedAt(venue: ById): Prisma.ScreenWhereInput {
  return { venueId: venue.id, tokenHash: { not: null } };
}

export function toScreen(row: ScreenRow): Screen {
  return {
    deviceId: row.id,
    name: row.name,
    role: row.role,
    stationId: row.stationId,
    leagueIds: row.leagueIds,
    soundOn: row.soundOn,
    online: isOnline(row),
    health: row.health as ScreenHealth | null,
    lastSeenAt: row.lastSeenAt.toISOString(),
    pairedAt: row.pairedAt.toISOString(),
  };
}

export async function listScreens({ venue }: Actor): Promise<List<Screen>> {
  const screens = await db().screen.findMany({ where: pairedAt(venue), orderBy: [{ pairedAt: "asc" }, { id: "asc" }] });
  return { items: screens.map(toScreen) };
}

export async function readScreen({ venue }: Actor, { id }: ById): Promise<Screen> {
  const screen = await db().screen.findFirst({ where: { id, ...pairedAt(venue) } });
  if (!screen) throw notFound("screen");
  return toScreen(screen);
}

export interface AssignmentChoices {
  stations: { id: string; name: string }[];
  leagues: { id: string; name: string }[];
}

export async function listAssignmentChoices(
  { venue }: Actor,
  from: Transaction["db"] = db(),
): Promise<AssignmentChoices> {
  const named = { select: { id: true, name: true }, orderBy: { name: "asc" } } as const;
  return {
    stations: await from.station.findMany({ where: { venueId: venue.id, removedAt: null }, ...named }),
    leagues: await from.league.findMany({ where: { venueId: venue.id }, ...named }),
  };
}

function reassign(screen: ScreenRow, change: ScreenChange, { stations, leagues }: AssignmentChoices): Assignment {
  if (change.stationId && !stations.some(({ id }) => id === change.stationId)) throw notFound("station");
  if (change.leagueIds?.some((chosen) => !leagues.some(({ id }) => id === chosen))) throw notFound("league");

  const { role = screen.role, stationId: chosenStationId = screen.stationId, leagueIds = screen.leagueIds } = change;
  const stationId = role === "kitchen" ? chosenStationId : null;
  if (role === "kitchen" && !stationId) throw fieldRefusal("stationId", "Choose a station for a kitchen display.");

  const left = screen.stationId && screen.stationId !== stationId ? [screen.stationId] : [];
  return {
    role,
    stationId,
    formerStationIds: [...new Set([...screen.formerStationIds, ...left])],
    leagueIds: role === "scoreboard" ? [...new Set(leagueIds)] : [],
  };
}

export function changeScreen(actor: Actor, change: ScreenChange): Promise<Screen> {
  const { id, name, soundOn } = change;
  return transaction(async (tx) => {
    // Raising the version first also locks the row, so two changes at once both take effect.
    const [screen] = await tx.db.screen.updateManyAndReturn({
      where: { id, ...pairedAt(actor.venue) },
      data: { configVersion: { increment: 1 } },
    });
    if (!screen) throw notFound("screen");

    const assignment = reassign(screen, change, await listAssignmentChoices(actor, tx.db));
    tx.record({ type: "config.changed", venueId: actor.venue.id });
    return toScreen(await tx.db.screen.update({ where: { id }, data: { name, soundOn, ...assignment } }));
  });
}

/** Ends a pairing, and gives the screen. Gives nothing if it wasn't paired with the venue. */
export async function revokeScreen(tx: Transaction, venue: ById, id: string): Promise<ScreenRow | undefined> {
  const [screen] = await tx.db.screen.updateManyAndReturn({
    where: { id, ...pairedAt(venue) },
    data: { tokenHash: null, connectionId: null },
  });
  if (screen) tx.record({ type: "config.changed", venueId: venue.id });
  return screen;
}

export async function unpairScreen({ venue }: Actor, { id }: ById): Promise<Screen> {
  const screen = await transaction((tx) => revokeScreen(tx, venue, id));
  if (!screen) throw notFound("screen");
  return toScreen(screen);
}
