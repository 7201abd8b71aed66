import { rolesInTheGiftOf } from "@houselights/core/staff/authority";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { PageHeading } from "@/components/ui/page-heading";
import { InvitationsPanel } from "./_components/invitations-panel";
import { InviteButton } from "./_components/link-buttons";
import { TeamPanel } from "./_components/team-panel";

export const metadata: Metadata = { title: "Staff" };

export default async function StaffPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("staff.manage");
  return (
    <>
      <PageHeading title="Staff" description="Who can sign in to this venue, and what each of them can do.">
        <InviteButton roles={rolesInTheGiftOf(staff.role)} />
      </PageHeading>
      <div className="grid gap-x5">
        <TeamPanel staff={staff} />
        <InvitationsPanel staff={staff} />
      </div>
    </>
  );
}
