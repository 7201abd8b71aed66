import type { Entitlement } from "../guests/entitlement-schemas";
import { tidyText, withoutZeros } from "./cells";
import { GUEST_DETAILS, type ListedDetails } from "./guest-cells";
import type { Digested, KnownGuest } from "./guest-matching";
import type { ListedPlan } from "./plan-cells";

export interface HeldPlan extends Digested, Pick<Entitlement, "id" | "label" | "status" | "visitsLeft"> {
  validFrom: number;
  validTo: number;
}

export type DigestedPlan = ListedPlan & Digested;

/** Whether the file only has a worse spelling of what is stored. */
function saysNoMore(detail: keyof ListedDetails, stored: string, listed: string): boolean {
  if (detail === "name") return [stored.toUpperCase(), stored.toLowerCase()].includes(listed);
  return (detail === "memberNumber" || detail === "qrCode") && listed === withoutZeros(stored);
}

/** The details that the file changes. An empty cell changes nothing. */
export function changedDetails(known: KnownGuest, details: ListedDetails): ListedDetails | undefined {
  const changed = GUEST_DETAILS.filter((detail) => {
    const [stored, listed] = [known[detail] ?? "", details[detail]];
    if (listed === undefined || listed === stored || listed === tidyText(stored)) return false;
    return !saysNoMore(detail, stored, listed);
  });
  return changed.length > 0 ? Object.fromEntries(changed.map((detail) => [detail, details[detail]])) : undefined;
}

type Term = "validFrom" | "validTo" | "visitsLeft" | "status";

const agreeOn =
  (...terms: Term[]) =>
  (listed: ListedPlan, held: HeldPlan): boolean =>
    terms.every((term) => listed[term] === undefined || listed[term] === held[term]) &&
    (listed.label === held.label || listed.label.toLowerCase() === tidyText(held.label).toLowerCase());

/** Ways in which a row can be a plan that its guest already holds, surest first. */
const LIKENESSES: ((listed: ListedPlan, held: HeldPlan) => boolean)[] = [
  (listed, held): boolean => listed.reference === held.id,
  agreeOn("validFrom", "validTo", "visitsLeft", "status"),
  agreeOn("validFrom", "validTo"),
  agreeOn("validFrom"),
  (listed, held): boolean => listed.validTo !== undefined && agreeOn("validTo")(listed, held),
];

/** Visits only go down: the file can't know of the ones that were spent here. */
function revise(held: HeldPlan, listed: DigestedPlan): HeldPlan | undefined {
  if (listed.importDigest === held.importDigest) return undefined;
  const { validTo = held.validTo, status = held.status } = listed;
  const validFrom = Math.min(listed.validFrom ?? held.validFrom, validTo);
  const visitsLeft =
    listed.visitsLeft === undefined ? held.visitsLeft : Math.min(listed.visitsLeft, held.visitsLeft ?? Infinity);
  const isSame =
    validFrom === held.validFrom &&
    validTo === held.validTo &&
    status === held.status &&
    visitsLeft === held.visitsLeft;
  return isSame ? undefined : { ...held, validFrom, validTo, status, visitsLeft, importDigest: listed.importDigest };
}

const byVisits = (one: ListedPlan | HeldPlan, other: ListedPlan | HeldPlan): number =>
  (one.visitsLeft ?? 0) - (other.visitsLeft ?? 0);

/** Pairs one guest's rows with the plans that they hold. A row given twice counts once. */
export function changedPlans(listed: DigestedPlan[], held: HeldPlan[]): { added: DigestedPlan[]; revised: HeldPlan[] } {
  const distinct = listed.length > 1 ? new Map(listed.map((plan) => [JSON.stringify(plan), plan])).values() : listed;
  const unpaired = new Set([...distinct].sort(byVisits));
  const unclaimed = [...held].sort(byVisits);
  const revised: HeldPlan[] = [];
  for (const isAlike of LIKENESSES) {
    for (const plan of unpaired) {
      const match = unclaimed.find((candidate) => isAlike(plan, candidate));
      if (!match) continue;
      unclaimed.splice(unclaimed.indexOf(match), 1);
      unpaired.delete(plan);
      const revision = revise(match, plan);
      if (revision) revised.push(revision);
    }
  }
  return { added: [...unpaired], revised };
}
