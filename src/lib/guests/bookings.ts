import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { MINUTE } from "@houselights/core/common/time";
import type { NewBooking } from "@houselights/core/guests/booking-schemas";
import { atVenueTime, endOfDate, shiftDate, startOfDate } from "@houselights/core/venues/calendar";
import { v5 as derivedId } from "uuid";
import { db, now } from "@/lib/runtime/runtime";
import type { Actor } from "@/lib/venues/actor";
import { changeEntitlement } from "./entitlements";
import { guestsOf } from "./guest-rows";

const EARLY_ARRIVAL = 30 * MINUTE;

export interface Booking {
  id: string;
  label: string;
  guest: { id: string; name: string };
  startsAt: Date;
  endsAt: Date;
  state: "expected" | "arrived" | "missed" | "cancelled";
}

export async function addBooking(
  { venue }: Actor,
  { id, guestIds, label, date, start, end }: NewBooking,
): Promise<{ date: string }> {
  const guests = await db().guest.findMany({
    where: { id: { in: guestIds }, ...guestsOf(venue) },
    select: { id: true },
  });
  if (guests.length < new Set(guestIds).size) throw notFound("guest");

  const startsAt = atVenueTime(date, start, venue.timeZone);
  await db().entitlement.createMany({
    skipDuplicates: true,
    data: guests.map((guest) => ({
      // The same request gives each guest the same id, so a retry adds nothing.
      id: derivedId(`${id}/${guest.id}`, derivedId.URL),
      venueId: venue.id,
      guestId: guest.id,
      type: "booking",
      label,
      startsAt,
      validFrom: new Date(startsAt.getTime() - EARLY_ARRIVAL),
      validTo: atVenueTime(end < start ? shiftDate(date, 1) : date, end, venue.timeZone),
      createdAt: now(),
    })),
  });
  return { date };
}

export async function cancelBooking(actor: Actor, { id }: ById): Promise<void> {
  await changeEntitlement(actor, { id, status: "expired" });
}

/** The bookings that start on a date, earliest first. */
export async function listBookings({ venue }: Actor, date: string): Promise<Booking[]> {
  const day = { gte: startOfDate(date, venue.timeZone), lte: endOfDate(date, venue.timeZone) };
  const bookings = await db().entitlement.findMany({
    where: {
      venueId: venue.id,
      type: "booking",
      guest: { erasedAt: null },
      validFrom: { gte: new Date(day.gte.getTime() - EARLY_ARRIVAL), lte: day.lte },
      OR: [{ startsAt: day }, { startsAt: null, validFrom: day }],
    },
    include: {
      guest: {
        select: {
          id: true,
          name: true,
          checkIns: {
            where: { createdAt: { gte: new Date(day.gte.getTime() - EARLY_ARRIVAL) }, status: "done" },
            select: { entitlementId: true },
          },
        },
      },
    },
    orderBy: [{ validFrom: "asc" }, { label: "asc" }, { guest: { searchName: "asc" } }],
  });

  return bookings.map(({ id, label, startsAt, validFrom, validTo, status, guest: { checkIns, ...guest } }) => {
    const stateOf = (): Booking["state"] => {
      if (checkIns.some(({ entitlementId }) => entitlementId === id)) return "arrived";
      if (status !== "active") return "cancelled";
      return validTo < now() ? "missed" : "expected";
    };
    return { id, label, guest, startsAt: startsAt ?? validFrom, endsAt: validTo, state: stateOf() };
  });
}
