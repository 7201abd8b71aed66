import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { type Standing, STANDING_NAMES, standingOf } from "@houselights/core/guests/entitlement-standing";
import type { ReactNode } from "react";
import { Tag, type Tint } from "@/components/ui/tag";

const STANDING_TINTS: Record<Standing, Tint> = {
  usable: "positive",
  not_yet_valid: "brand",
  no_visits: "warning",
  suspended: "critical",
  expired: "neutral",
};

export function StandingTag({ entitlement, at }: { entitlement: Entitlement; at: Date }): ReactNode {
  const standing = standingOf(entitlement, at);
  return <Tag tint={STANDING_TINTS[standing]}>{STANDING_NAMES[standing]}</Tag>;
}
