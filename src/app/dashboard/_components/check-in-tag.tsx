import type { CheckIn } from "@houselights/core/checkins/schemas";
import { CHECK_IN_STATUS_NAMES } from "@houselights/core/checkins/status-names";
import type { ReactNode } from "react";
import { Tag } from "@/components/ui/tag";

const TINTS = { done: "positive", approved: "positive", pending_staff: "warning", rejected: "neutral" } as const;

export function CheckInTag({ status }: Pick<CheckIn, "status">): ReactNode {
  return <Tag tint={TINTS[status]}>{CHECK_IN_STATUS_NAMES[status]}</Tag>;
}
