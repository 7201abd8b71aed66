import type { CheckIn } from "@houselights/core/checkins/schemas";
import type { ReactNode } from "react";
import { Tag, type Tint } from "@/components/ui/tag";

const STATUSES: Record<CheckIn["status"], { tint: Tint; name: string }> = {
  done: { tint: "positive", name: "Checked in" },
  approved: { tint: "positive", name: "Approved" },
  pending_staff: { tint: "warning", name: "Waiting" },
  rejected: { tint: "neutral", name: "Not admitted" },
};

export function CheckInTag({ status }: Pick<CheckIn, "status">): ReactNode {
  return <Tag tint={STATUSES[status].tint}>{STATUSES[status].name}</Tag>;
}
