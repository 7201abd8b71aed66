import { fieldRefusal, notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import { normalisePhone } from "@houselights/core/guests/phone";
import type { GuestChange, GuestRecord, NewGuest } from "@houselights/core/guests/schemas";
import { randomUUID } from "node:crypto";
import type { Guest as GuestRow } from "@/generated/prisma/client";
import { db, now } from "@/lib/runtime/runtime";
import { rows, sql } from "@/lib/runtime/sql";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import { findGuestRecords } from "./guest-records";
import { guestsOf, nameColumns, newMemberNumber, newQrCode } from "./guest-rows";

type DetailColumns = Partial<Pick<GuestRow, "email" | "phone" | "memberNumber" | "qrCode" | "dateOfBirth">>;

export function detailColumns(venue: ActingVenue, details: Omit<GuestChange, "id">): DetailColumns {
  const { email, phone, memberNumber, qrCode, dateOfBirth } = details;
  const born = typeof dateOfBirth === "string" ? new Date(dateOfBirth) : dateOfBirth;
  if (born && born > now()) throw fieldRefusal("dateOfBirth", "A date of birth can't be in the future.");
  return { email, phone: phone && normalisePhone(phone, venue.country), memberNumber, qrCode, dateOfBirth: born };
}

/** The unique indexes are the guarantee. This is here to name the field. */
async function refuseTakenCodes(venue: ActingVenue, id: string, codes: DetailColumns): Promise<void> {
  if (!codes.memberNumber && !codes.qrCode) return;
  const [holder] = await rows<Pick<GuestRow, "qrCode">>(sql`
    SELECT "qrCode" FROM "Guest"
    WHERE "venueId" = ${venue.id} AND id <> ${id}
      AND (upper("memberNumber") = upper(${codes.memberNumber}) OR "qrCode" = ${codes.qrCode})`);
  if (!holder) return;
  throw holder.qrCode === codes.qrCode
    ? fieldRefusal("qrCode", "Another guest has this code.", "conflict")
    : fieldRefusal("memberNumber", "Another guest has this member number.", "conflict");
}

export async function readGuest({ venue }: Actor, { id }: ById): Promise<GuestRecord> {
  const [guest] = await findGuestRecords({ id, ...guestsOf(venue) });
  if (!guest) throw notFound("guest");
  return guest;
}

export async function createGuest(actor: Actor, request: NewGuest): Promise<GuestRecord> {
  const { id = randomUUID(), name, ...details } = request;
  const columns = detailColumns(actor.venue, details);
  await refuseTakenCodes(actor.venue, id, columns);

  const { count } = await db().guest.createMany({
    skipDuplicates: true,
    data: {
      ...columns,
      ...nameColumns(name),
      id,
      venueId: actor.venue.id,
      memberNumber: columns.memberNumber ?? newMemberNumber(),
      qrCode: columns.qrCode ?? newQrCode(),
      createdAt: now(),
    },
  });
  // With nothing inserted, either this is a repeat or the random member number was taken.
  const stored = count > 0 || (await db().guest.count({ where: { id } })) > 0;
  return stored ? readGuest(actor, { id }) : createGuest(actor, request);
}

export async function changeGuest(actor: Actor, { id, name, ...details }: GuestChange): Promise<GuestRecord> {
  const columns = detailColumns(actor.venue, details);
  await refuseTakenCodes(actor.venue, id, columns);
  await db().guest.updateMany({
    where: { id, ...guestsOf(actor.venue) },
    data: { ...columns, ...(name && nameColumns(name)) },
  });
  return readGuest(actor, { id });
}

/** For a lost card: the old code stops working at once. */
export function reissueQrCode(actor: Actor, { id }: ById): Promise<GuestRecord> {
  return changeGuest(actor, { id, qrCode: newQrCode() });
}
