import type { ById } from "@houselights/core/common/schemas";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import type { Guest } from "@houselights/core/guests/schemas";
import type { CheckIn, CounterOrder, FormerIdentity } from "@/generated/prisma/client";
import { readGuest } from "@/lib/guests/guests";
import { db, now } from "@/lib/runtime/runtime";
import { rows, sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { findMentions, isAbout, type Mention } from "./mentions";

type Visit = Pick<
  CheckIn,
  "createdAt" | "status" | "reason" | "entitlementId" | "spentVisit" | "decidedAt" | "undoneAt"
>;
type Purchase = Pick<CounterOrder, "number" | "people" | "totalMinor" | "status" | "createdAt" | "settledAt">;

/** Everything held on one guest, and nothing that says who anyone else is. */
export interface GuestFile {
  venue: string;
  exportedAt: Date;
  guest: Guest;
  mergedRecords: FormerIdentity[];
  acceptedTerms: string | null;
  entitlements: Entitlement[];
  checkIns: (Visit & { screen: string | null })[];
  orders: (Purchase & { product: string; currency: string })[];
  namedAsFriend: Pick<Mention, "name" | "contact" | "product" | "status" | "createdAt">[];
}

export async function readGuestFile(actor: Actor, { id }: ById): Promise<GuestFile> {
  const { venue } = actor;
  const { entitlements, ...guest } = await readGuest(actor, { id });
  const [mergedRecords, terms, checkIns, orders, mentions] = await Promise.all([
    db().formerIdentity.findMany({ where: { guestId: id } }),
    db().terms.findFirst({ where: { venueId: venue.id, version: guest.termsVersion ?? 0 } }),
    rows<GuestFile["checkIns"][number]>(sql`
      SELECT c."createdAt", c.status, c.reason, c."entitlementId", c."spentVisit", c."decidedAt", c."undoneAt",
             s.name AS screen
      FROM "CheckIn" c LEFT JOIN "Screen" s ON s.id = c."deviceId"
      WHERE c."guestId" = ${id} ORDER BY c."createdAt"`),
    rows<GuestFile["orders"][number]>(sql`
      SELECT number, "productName" AS product, people, "totalMinor", ${venue.currency}::text AS currency, status,
             "createdAt", "settledAt"
      FROM "CounterOrder" WHERE "guestId" = ${id} ORDER BY "createdAt"`),
    findMentions({ rows }, venue.id, guest),
  ]);
  return {
    venue: venue.name,
    exportedAt: now(),
    guest,
    mergedRecords,
    acceptedTerms: terms?.body ?? null,
    entitlements,
    checkIns,
    orders,
    namedAsFriend: mentions
      .filter((mention) => isAbout(guest, mention))
      .map(({ name, contact, product, status, createdAt }) => ({ name, contact, product, status, createdAt })),
  };
}
