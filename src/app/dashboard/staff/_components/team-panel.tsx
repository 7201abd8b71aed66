import { rolesInTheGiftOf } from "@houselights/core/staff/authority";
import { formatDate } from "@houselights/core/venues/formats";
import { STAFF_ROLE_NAMES, type StaffRole } from "@houselights/core/venues/permissions";
import type { ReactNode } from "react";
import { changeRoleAction, removeStaffAction } from "@/actions/staff";
import { ActionButton } from "@/components/ui/action-button";
import { Aside, DataTable } from "@/components/ui/data-table";
import { FormDialog } from "@/components/ui/form-dialog";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { type Colleague, listStaff } from "@/lib/staff/members";
import type { StaffActor } from "@/lib/venues/staff-sessions";
import { ResetLinkButton } from "./link-buttons";
import { RoleField } from "./role-field";

function ColleagueActions({ colleague, roles }: { colleague: Colleague; roles: StaffRole[] }): ReactNode {
  const { id, name, role, isYou, mayChange, mayReset } = colleague;
  return (
    <>
      {mayReset && <ResetLinkButton id={id} name={name} />}
      {mayChange && (
        <FormDialog
          button={{ size: "small", children: "Change role" }}
          title={isYou ? "Change your own role" : `Change the role of ${name}`}
          action={changeRoleAction}
          defaults={{ id, role }}
          submitLabel="Save"
          done="Role changed"
        >
          <RoleField roles={roles} />
        </FormDialog>
      )}
      {mayChange && !isYou && (
        <ActionButton
          size="small"
          action={removeStaffAction}
          input={{ id }}
          done={`${name} removed`}
          confirm={{
            title: `Remove ${name}?`,
            description:
              "They lose this venue's dashboard at once. If they know the staff PIN or an API key, replace it in Settings.",
            label: "Remove",
          }}
        >
          Remove
        </ActionButton>
      )}
    </>
  );
}

export async function TeamPanel({ staff }: { staff: StaffActor }): Promise<ReactNode> {
  const team = await listStaff(staff);
  return (
    <Panel flush title="Team" count={team.length}>
      <DataTable
        label="Team members"
        rows={team}
        rowKey={({ id }) => id}
        empty={null}
        onPhone={["Name", "Role", "Actions"]}
        columns={[
          {
            heading: "Name",
            cell: ({ name, email, isYou }) => (
              <div className="min-w-44 wrap-anywhere">
                <b className="mr-x1">{name}</b> {isYou && <Tag tint="brand">You</Tag>}
                <Aside>{email}</Aside>
              </div>
            ),
          },
          { heading: "Role", cell: ({ role }) => <Tag>{STAFF_ROLE_NAMES[role]}</Tag> },
          { heading: "Joined", minor: true, cell: ({ joinedAt }) => formatDate(joinedAt, staff.venue) },
          {
            heading: "Actions",
            kind: "actions",
            cell: (colleague) => <ColleagueActions colleague={colleague} roles={rolesInTheGiftOf(staff.role)} />,
          },
        ]}
      />
    </Panel>
  );
}
