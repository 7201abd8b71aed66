import { STAFF_ROLE_NAMES } from "@houselights/core/venues/permissions";
import { Plus } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { ButtonLink } from "@/components/ui/button";
import { Aside } from "@/components/ui/data-table";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { listWorkplaces } from "@/lib/staff/workplaces";
import { mayCreateVenue } from "@/lib/venues/create-venue";
import { PasswordForm } from "./_components/password-form";
import { WorkplaceActions } from "./_components/workplace-actions";

export const metadata: Metadata = { title: "Your account" };

export default async function AccountPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("dashboard.open");
  const [workplaces, mayAdd] = await Promise.all([listWorkplaces(staff), mayCreateVenue(staff)]);
  return (
    <>
      <PageHeading title="Your account" description={`${staff.name} · ${staff.email}`} />
      <div className="grid items-start gap-x5 xl:grid-cols-2">
        <Panel
          flush
          title="Your venues"
          count={workplaces.length}
          actions={
            mayAdd && (
              <ButtonLink href="/new-venue">
                <Plus /> Add a venue
              </ButtonLink>
            )
          }
        >
          <ul>
            {workplaces.map((workplace) => (
              <li key={workplace.id} className="flex items-center gap-x2 border-t px-x5 py-x3">
                <div className="min-w-0 grow">
                  <b>{workplace.name}</b>
                  <Aside>{STAFF_ROLE_NAMES[workplace.role]}</Aside>
                </div>
                <WorkplaceActions {...workplace} isCurrent={workplace.id === staff.venue.id} />
              </li>
            ))}
          </ul>
        </Panel>
        <Panel title="Password" description="Changing it signs you out everywhere else.">
          <PasswordForm email={staff.email} venueId={staff.venue.id} />
        </Panel>
      </div>
    </>
  );
}
