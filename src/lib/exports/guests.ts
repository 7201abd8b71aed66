import { ENTITLEMENT_TYPE_NAMES, STANDING_NAMES } from "@houselights/core/guests/entitlement-standing";
import { remembering } from "@houselights/core/imports/dates";
import { endOfDate, startOfDate } from "@houselights/core/venues/calendar";
import type { Entitlement, Guest } from "@/generated/prisma/client";
import { empty, sql } from "@/lib/runtime/sql";
import type { Actor } from "@/lib/venues/actor";
import { inBatches } from "./batches";
import { writeCsv } from "./csv";
import { venueClock } from "./venue-clock";

type PlanColumns = Pick<Entitlement, "type" | "label" | "status" | "validFrom" | "validTo" | "visitsLeft">;
type Row = Guest & (({ planId: string } & PlanColumns) | Record<"planId" | keyof PlanColumns, null>);

/** A row for each membership, pass or booking, and one for each guest who has none. The importer reads it back. */
export function exportGuests({ venue }: Actor): AsyncGenerator<string> {
  const clock = venueClock(venue.timeZone);

  /** A plain date where that says it all, and otherwise the exact time. */
  function boundWriter(edgeOf: typeof startOfDate): (bound: Date | null) => string {
    const edge = remembering((date) => edgeOf(date, venue.timeZone).getTime());
    return (bound) => {
      if (!bound) return "";
      // East of Greenwich, the end of 9999 in UTC falls in a five-digit year.
      const date = /^\d{4}-\d\d-\d\d/.exec(clock(bound))?.[0];
      return date && edge(date) === bound.getTime() ? date : bound.toISOString();
    };
  }
  const [writeStart, writeEnd] = [boundWriter(startOfDate), boundWriter(endOfDate)];

  const batches = inBatches<Row>(
    (last, size) => sql`
      SELECT g.*, e.id AS "planId", e.type, e.label, e.status, e."validFrom", e."validTo", e."visitsLeft"
      FROM (
        SELECT * FROM "Guest" WHERE "venueId" = ${venue.id} AND "erasedAt" IS NULL
          ${last ? sql`AND ("searchName", id) > (${last.searchName}, ${last.id})` : empty}
        ORDER BY "searchName", id LIMIT ${size}) g
      LEFT JOIN "Entitlement" e ON e."guestId" = g.id
      ORDER BY g."searchName", g.id, e."validFrom", e.label, e."visitsLeft"`,
  );
  return writeCsv(batches, {
    "Member number": (row) => row.memberNumber,
    Name: (row) => row.name,
    Email: (row) => row.email,
    Phone: (row) => row.phone,
    "Date of birth": (row) => row.dateOfBirth?.toISOString().slice(0, 10),
    Barcode: (row) => row.qrCode,
    "Terms accepted": (row) => clock(row.termsAcceptedAt),
    Plan: (row) => row.label,
    "Plan kind": ({ type }) => type && ENTITLEMENT_TYPE_NAMES[type],
    Status: ({ status }) => status && STANDING_NAMES[status === "active" ? "usable" : status],
    "Valid from": (row) => writeStart(row.validFrom),
    "Valid to": (row) => writeEnd(row.validTo),
    "Visits left": (row) => row.visitsLeft,
    "Plan reference": (row) => row.planId,
  });
}
