import { fieldRefusal, notFound } from "@houselights/core/common/refusal";
import type { Entitlement, EntitlementChange, NewEntitlement } from "@houselights/core/guests/entitlement-schemas";
import { endOfDate, startOfDate } from "@houselights/core/venues/calendar";
import type { Entitlement as EntitlementRow, Prisma } from "@/generated/prisma/client";
import { now } from "@/lib/runtime/runtime";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import { guestsOf } from "./guest-rows";

type Validity<Bound> = Record<"validFrom" | "validTo", Bound>;

/** A row from Prisma or pg, or from `json_agg`, which gives its times as text. */
export type StoredEntitlement = Omit<EntitlementRow, "createdAt" | "importDigest" | "startsAt" | keyof Validity<Date>> &
  Validity<Date | string>;

export function toEntitlement(row: StoredEntitlement): Entitlement {
  return {
    id: row.id,
    guestId: row.guestId,
    type: row.type,
    label: row.label,
    validFrom: new Date(row.validFrom).toISOString(),
    validTo: new Date(row.validTo).toISOString(),
    visitsLeft: row.visitsLeft,
    status: row.status,
  };
}

/** A plain date runs from its start, or to its end, at the venue. */
export function resolveValidity({ validFrom, validTo }: Validity<string>, timeZone: string): Validity<Date> {
  const from = validFrom.includes("T") ? new Date(validFrom) : startOfDate(validFrom, timeZone);
  const to = validTo.includes("T") ? new Date(validTo) : endOfDate(validTo, timeZone);
  if (to < from) throw fieldRefusal("validTo", "The end can't be before the start.");
  return { validFrom: from, validTo: to };
}

/** A check-in holds the guest's lock while it spends a visit, so whatever changes their entitlements takes it too. */
async function lockHolder(tx: Transaction, venue: ActingVenue, which: Prisma.GuestWhereInput): Promise<boolean> {
  const { count } = await tx.db.guest.updateMany({ where: { ...which, ...guestsOf(venue) }, data: { erasedAt: null } });
  return count > 0;
}

export function addEntitlement({ venue }: Actor, request: NewEntitlement): Promise<Entitlement> {
  const { id, guestId } = request;
  return transaction(async (tx) => {
    if (!(await lockHolder(tx, venue, { id: guestId }))) throw notFound("guest");
    const repeated = id && (await tx.db.entitlement.findUnique({ where: { id, guestId } }));
    if (repeated) return toEntitlement(repeated);

    const data = { ...request, ...resolveValidity(request, venue.timeZone), venueId: venue.id, createdAt: now() };
    return toEntitlement(await tx.db.entitlement.create({ data }));
  });
}

export function changeEntitlement({ venue }: Actor, { id, ...change }: EntitlementChange): Promise<Entitlement> {
  return transaction(async (tx) => {
    if (!(await lockHolder(tx, venue, { entitlements: { some: { id } } }))) throw notFound("entitlement");
    const current = toEntitlement(await tx.db.entitlement.findUniqueOrThrow({ where: { id } }));
    const { validFrom = current.validFrom, validTo = current.validTo } = change;
    const data = { ...change, ...resolveValidity({ validFrom, validTo }, venue.timeZone) };
    return toEntitlement(await tx.db.entitlement.update({ where: { id }, data }));
  });
}
