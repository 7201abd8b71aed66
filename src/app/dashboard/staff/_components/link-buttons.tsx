"use client";

import { INVITATION_DAYS, type OneTimeLink, RESET_LINK_HOURS } from "@houselights/core/staff/links";
import type { StaffRole } from "@houselights/core/venues/permissions";
import { UserPlus } from "lucide-react";
import { type ReactNode, useState } from "react";
import { inviteStaffAction, issueResetLinkAction } from "@/actions/staff";
import { ActionButton } from "@/components/ui/action-button";
import { CopyBox } from "@/components/ui/copy-box";
import { TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";
import { Modal } from "@/components/ui/modal";
import { RoleField } from "./role-field";

/** The modal that hands a new link over, and the function that opens it. */
function useHandover(title: string, lifetime: string): [ReactNode, (link: OneTimeLink) => void] {
  const [link, setLink] = useState<OneTimeLink>();
  const modal = link && (
    <Modal
      title={title}
      description={`It works once, for ${lifetime}, for whoever has it, so send it privately. It won't be shown again.`}
      onClose={() => setLink(undefined)}
    >
      <CopyBox label="Link" value={link.url} />
    </Modal>
  );
  return [modal, setLink];
}

export function InviteButton({ roles }: { roles: StaffRole[] }): ReactNode {
  const [handover, handOver] = useHandover("Send them this link", `${INVITATION_DAYS} days`);
  return (
    <>
      <FormDialog
        button={{ look: "brand", icon: <UserPlus />, children: "Invite someone" }}
        title="Invite someone"
        description="You get a link to send to them yourself."
        action={inviteStaffAction}
        withNewId
        defaults={{ name: "", role: "front_desk" }}
        submitLabel="Make link"
        onDone={handOver}
      >
        <TextField name="name" label="Who is it for?" />
        <RoleField roles={roles} />
      </FormDialog>
      {handover}
    </>
  );
}

export function ResetLinkButton({ id, name }: { id: string; name: string }): ReactNode {
  const [handover, handOver] = useHandover(`A link for ${name} to choose a new password`, `${RESET_LINK_HOURS} hours`);
  return (
    <>
      <ActionButton size="small" action={issueResetLinkAction} input={{ id }} onDone={handOver}>
        Reset password
      </ActionButton>
      {handover}
    </>
  );
}
