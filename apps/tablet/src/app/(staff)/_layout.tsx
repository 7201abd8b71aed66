import type { ReactNode } from "react";
import { STAFF_PLACES } from "~/features/settings/staff-access";
import { StaffFrame } from "~/features/settings/staff-frame";
import { useStaffPlace } from "~/features/settings/use-staff-access";
import { GuardedStack } from "~/lib/guarded-stack";

export default function StaffLayout(): ReactNode {
  return (
    <StaffFrame>
      <GuardedStack routes={STAFF_PLACES} open={[useStaffPlace() ?? "pin"]} />
    </StaffFrame>
  );
}
