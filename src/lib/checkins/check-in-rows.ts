import type { CheckIn } from "@houselights/core/checkins/schemas";

/** A row from Prisma or pg, or from `json_agg`, which gives its times as text. */
export interface StoredCheckIn extends Omit<CheckIn, "createdAt" | "decidedAt"> {
  createdAt: Date | string;
  decidedAt: Date | string | null;
}

export function toCheckIn(row: StoredCheckIn): CheckIn {
  return {
    id: row.id,
    guestId: row.guestId,
    entitlementId: row.entitlementId,
    deviceId: row.deviceId,
    status: row.status,
    reason: row.reason,
    createdAt: new Date(row.createdAt).toISOString(),
    decidedAt: row.decidedAt && new Date(row.decidedAt).toISOString(),
  };
}
