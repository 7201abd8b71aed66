import { SECOND } from "@houselights/core/common/time";
import { now, runtime } from "@/lib/runtime/runtime";
import { prepared, rows, sql } from "@/lib/runtime/sql";

export const PRESENCE_INTERVAL = 10 * SECOND;

/** A screen's open socket. */
export interface Connection {
  screenId: string;
  connectionId: string;
}

/** A server that dies closes no sockets on record, so a connection also has to have been confirmed lately. */
export function isOnline(screen: { connectionId: string | null; lastSeenAt: Date }): boolean {
  return screen.connectionId !== null && now().getTime() - screen.lastSeenAt.getTime() < 2.5 * PRESENCE_INTERVAL;
}

function announce(screens: { venueId: string }[]): void {
  for (const { venueId } of screens) runtime().publish({ type: "screen.status-changed", venueId });
}

export async function recordConnected({ screenId, connectionId }: Connection): Promise<void> {
  announce(
    await rows(prepared`
      UPDATE "Screen" SET "connectionId" = ${connectionId}, "lastSeenAt" = ${now()}
      WHERE id = ${screenId} RETURNING "venueId"`),
  );
}

/** A screen often reconnects before its old socket is found dead, and the old one mustn't mark it offline. */
export async function recordDisconnected({ screenId, connectionId }: Connection): Promise<void> {
  announce(
    await rows(prepared`
      UPDATE "Screen" SET "connectionId" = NULL
      WHERE id = ${screenId} AND "connectionId" = ${connectionId} RETURNING "venueId"`),
  );
}

export async function recordStillConnected(connections: Connection[]): Promise<void> {
  await rows(sql`
    UPDATE "Screen" s SET "connectionId" = c."connectionId", "lastSeenAt" = ${now()}
    FROM json_to_recordset(${JSON.stringify(connections)}) AS c("screenId" uuid, "connectionId" text)
    WHERE s.id = c."screenId"`);
}
