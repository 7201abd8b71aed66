import { DAY } from "@houselights/core/common/time";
import { randomUUID } from "node:crypto";
import { nameColumns } from "@/lib/guests/guest-rows";
import { db, now } from "@/lib/runtime/runtime";
import type { World } from "./world";

const REGULARS = 400;

export interface Regular {
  id: string;
  name: string;
  email: string;
}

/** Guests with no pack, one or two, small enough to run out during the night. */
export async function addRegulars({ ledger, newDice }: World, venueId: string): Promise<Regular[]> {
  const dice = newDice();
  const stamp = { venueId, createdAt: now() };
  const validity = { validFrom: new Date(now().getTime() - DAY), validTo: new Date(now().getTime() + 365 * DAY) };
  const regulars = Array.from({ length: REGULARS }, (_, index) => ({
    id: randomUUID(),
    name: `Regular ${index}`,
    email: `regular-${index}@example.com`,
  }));
  const packs = regulars.flatMap(({ id }) =>
    Array.from({ length: dice.pick([0, 1, 1, 1, 2]) }, () => ({ guestId: id, visitsLeft: dice.between(1, 4) })),
  );

  await db().guest.createMany({
    data: regulars.map((guest) => ({ ...guest, ...stamp, ...nameColumns(guest.name), qrCode: guest.id })),
  });
  await db().entitlement.createMany({
    data: packs.map((pack) => ({ ...pack, ...stamp, ...validity, id: randomUUID(), type: "pass", label: "Pack" })),
  });
  for (const { guestId, visitsLeft } of packs) ledger.grant(guestId, visitsLeft);
  return regulars;
}
