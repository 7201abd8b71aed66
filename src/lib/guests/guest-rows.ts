import type { ById } from "@houselights/core/common/schemas";
import { searchableName } from "@houselights/core/guests/names";
import type { Guest } from "@houselights/core/guests/schemas";
import { UNAMBIGUOUS_ALPHABET } from "@houselights/core/screens/pairing-code";
import { customAlphabet } from "nanoid";
import { randomInt } from "node:crypto";
import type { Guest as GuestRow } from "@/generated/prisma/client";

/** Capitals and digits make a small QR code, which cheap cameras and scanners read from further off. */
export const newQrCode: () => string = customAlphabet(UNAMBIGUOUS_ALPHABET, 20);

/** Random, so that one member's number says nothing of another's. */
export function newMemberNumber(): string {
  return String(randomInt(10_000_000, 100_000_000));
}

/** Matches the guests that a venue can see. */
export function guestsOf(venue: ById): { venueId: string; erasedAt: null } {
  return { venueId: venue.id, erasedAt: null };
}

export function nameColumns(name: string): Pick<GuestRow, "name" | "searchName"> {
  return { name, searchName: searchableName(name) };
}

export function toGuest(row: GuestRow): Guest {
  return {
    id: row.id,
    name: row.name,
    email: row.email,
    phone: row.phone,
    memberNumber: row.memberNumber,
    qrCode: row.qrCode,
    dateOfBirth: row.dateOfBirth?.toISOString().slice(0, 10) ?? null,
    termsAcceptedAt: row.termsAcceptedAt?.toISOString() ?? null,
    termsVersion: row.termsVersion,
    createdAt: row.createdAt.toISOString(),
  };
}
