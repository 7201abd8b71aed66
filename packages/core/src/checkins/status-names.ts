import type { CheckIn } from "./schemas";

export const CHECK_IN_STATUS_NAMES: Record<CheckIn["status"], string> = {
  done: "Checked in",
  approved: "Approved",
  pending_staff: "Waiting",
  rejected: "Not admitted",
};
