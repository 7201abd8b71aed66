import type { ListedDetails } from "@houselights/core/imports/guest-cells";
import {
  changedDetails,
  changedPlans,
  type DigestedPlan,
  type HeldPlan,
} from "@houselights/core/imports/guest-changes";
import type { Digested, FormerIdentity, KnownGuest, Person } from "@houselights/core/imports/guest-matching";
import type { ListedPlan } from "@houselights/core/imports/plan-cells";
import type { ImportCounts } from "@houselights/core/imports/schemas";
import { randomUUID } from "node:crypto";
import { crc32 } from "node:zlib";
import { nameColumns, newMemberNumber, newQrCode } from "@/lib/guests/guest-rows";

export interface Holdings {
  guests: KnownGuest[];
  formerIdentities: FormerIdentity[];
  plansByGuest: Map<string, HeldPlan[]>;
}

export type GuestColumns = ListedDetails & Digested & { id: string; searchName?: string };
export type NewPlan = DigestedPlan & { guestId: string };

/** A change to what a check-in reads, which therefore needs the guest's lock. */
export interface Revision {
  guestId: string;
  guest?: GuestColumns;
  plans: HeldPlan[];
}

export interface GuestWrites {
  counts: ImportCounts;
  newGuests: GuestColumns[];
  newPlans: NewPlan[];
  revisions: Revision[];
}

function numberIssuer(taken: Set<string | null | undefined>): () => string {
  return function issue(): string {
    const number = newMemberNumber();
    if (taken.has(number)) return issue();
    taken.add(number);
    return number;
  };
}

const digestOf = (listed: ListedDetails | ListedPlan): number => crc32(JSON.stringify(listed)) | 0;

const columnsOf = (id: string, details: ListedDetails, importDigest: number): GuestColumns => ({
  id,
  importDigest,
  ...details,
  ...(details.name && nameColumns(details.name)),
});

/** The least that must be written to bring the venue's guests in line with the file. */
export function listGuestWrites(people: Person[], { guests, plansByGuest }: Holdings): GuestWrites {
  const numbered = [...guests, ...people.map(({ details }) => details)];
  const issueNumber = numberIssuer(new Set(numbered.map(({ memberNumber }) => memberNumber)));
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const writes: GuestWrites = { counts, newGuests: [], newPlans: [], revisions: [] };

  for (const { known, details, plans } of people) {
    const guestId = known?.id ?? randomUUID();
    const digest = digestOf(details);
    const digested = plans.map((plan) => ({ importDigest: digestOf(plan), ...plan }));
    const { added, revised } = changedPlans(digested, plansByGuest.get(guestId) ?? []);
    for (const plan of added) writes.newPlans.push({ guestId, ...plan });

    if (!known) {
      const { memberNumber = issueNumber(), qrCode = newQrCode() } = details;
      writes.newGuests.push(columnsOf(guestId, { ...details, memberNumber, qrCode }, digest));
      counts.created += 1;
      continue;
    }
    const changed = digest === known.importDigest ? undefined : changedDetails(known, details);
    const isRevised = changed !== undefined || revised.length > 0;
    if (isRevised)
      writes.revisions.push({ guestId, guest: changed && columnsOf(guestId, changed, digest), plans: revised });
    counts[isRevised || added.length > 0 ? "updated" : "unchanged"] += 1;
  }
  return writes;
}
