import { STAFF_ROLE_NAMES, type StaffRole } from "@houselights/core/venues/permissions";
import type { ReactNode } from "react";
import { ChoiceField } from "@/components/ui/choice-fields";

const ROLE_HINTS: Record<StaffRole, string> = {
  owner: "Everything, including appointing managers and other owners.",
  manager: "Runs the venue, and manages front desk staff and scorers.",
  front_desk: "The front desk, the till and guests.",
  scorer: "Scores matches, and nothing else.",
};

export function RoleField({ roles }: { roles: StaffRole[] }): ReactNode {
  const options = roles.map((role) => ({ value: role, label: STAFF_ROLE_NAMES[role], hint: ROLE_HINTS[role] }));
  return <ChoiceField name="role" label="Role" options={options} />;
}
