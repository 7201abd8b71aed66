import { rolesInTheGiftOf } from "@houselights/core/staff/authority";
import { formatDateTime } from "@houselights/core/venues/formats";
import { STAFF_ROLE_NAMES } from "@houselights/core/venues/permissions";
import { Link2 } from "lucide-react";
import type { ReactNode } from "react";
import { withdrawInvitationAction } from "@/actions/staff";
import { ActionButton } from "@/components/ui/action-button";
import { type Column, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { listInvitations, type OpenInvitation } from "@/lib/staff/invitations";
import type { StaffActor } from "@/lib/venues/staff-sessions";

function WithdrawButton({ id, name }: OpenInvitation): ReactNode {
  const title = `Withdraw the invitation for ${name}?`;
  return (
    <ActionButton
      size="small"
      action={withdrawInvitationAction}
      input={{ id }}
      done="Invitation withdrawn"
      confirm={{ title, description: "Its link stops working at once.", label: "Withdraw" }}
    >
      Withdraw
    </ActionButton>
  );
}

export async function InvitationsPanel({ staff }: { staff: StaffActor }): Promise<ReactNode> {
  const invitations = await listInvitations(staff);
  const columns: Column<OpenInvitation>[] = [
    { heading: "For", cell: ({ name }) => <b className="wrap-anywhere">{name}</b> },
    { heading: "Role", cell: ({ role }) => <Tag>{STAFF_ROLE_NAMES[role]}</Tag> },
    { heading: "Expires", minor: true, cell: ({ expiresAt }) => formatDateTime(expiresAt, staff.venue) },
    {
      heading: "Actions",
      kind: "actions",
      cell: (row) => rolesInTheGiftOf(staff.role).includes(row.role) && <WithdrawButton {...row} />,
    },
  ];
  return (
    <Panel flush title="Invitations" count={invitations.length}>
      <DataTable
        label="Open invitations"
        rows={invitations}
        rowKey={({ id }) => id}
        columns={columns}
        empty={
          <EmptyHint
            icon={Link2}
            title="No open invitations"
            hint="Invite someone, and they are listed here until they join."
          />
        }
      />
    </Panel>
  );
}
