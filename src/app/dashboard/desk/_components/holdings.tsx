import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { describeRemainder, STANDING_NAMES, standingOf } from "@houselights/core/guests/entitlement-standing";
import { formatDate, formatDateTime, type Region } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { Aside } from "@/components/ui/data-table";
import { now } from "@/lib/runtime/runtime";

function describe(entitlement: Entitlement, region: Region): string {
  const standing = standingOf(entitlement, now());
  if (standing === "usable") return describeRemainder(entitlement, region);
  if (standing === "not_yet_valid") return `Valid from ${formatDateTime(entitlement.validFrom, region)}`;
  return new Date(entitlement.validTo) < now()
    ? `Ended ${formatDate(entitlement.validTo, region)}`
    : STANDING_NAMES[standing];
}

/** What a guest holds, a line each, as the desk needs it at a glance. */
export function Holdings({ entitlements, region }: { entitlements: Entitlement[]; region: Region }): ReactNode {
  if (entitlements.length === 0) return <Aside>Holds nothing</Aside>;
  return entitlements.slice(0, 3).map((entitlement) => (
    <Aside key={entitlement.id}>
      {entitlement.label} · {describe(entitlement, region)}
    </Aside>
  ));
}
