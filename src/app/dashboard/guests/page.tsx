import { standingOf } from "@houselights/core/guests/entitlement-standing";
import { type GuestRecord, guestSearchSchema } from "@houselights/core/guests/schemas";
import { SearchX, Users } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { type PageInput, readPageInput } from "@/actions/support/page-input";
import { Aside, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { RowLink } from "@/components/ui/link";
import { ListToolbar, PageLinks, SearchBox } from "@/components/ui/list-controls";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { searchGuests } from "@/lib/guests/search";
import { now } from "@/lib/runtime/runtime";
import { StandingTag } from "../_components/standing-tag";
import { AddGuest } from "./_components/add-guest";
import { CONTACT_COLUMN, MEMBER_NUMBER_COLUMN } from "./_components/guest-columns";

export const metadata: Metadata = { title: "Guests" };

/** What would let the guest in now, or else the entitlement that ends last. */
function MainEntitlement({ entitlements }: Pick<GuestRecord, "entitlements">): ReactNode {
  const main = entitlements.find((held) => standingOf(held, now()) === "usable") ?? entitlements[0];
  if (!main) return <Aside>None</Aside>;
  return (
    <div className="flex flex-wrap items-center gap-x-x2 gap-y-x1">
      {main.label} <StandingTag entitlement={main} at={now()} />
    </div>
  );
}

export default async function GuestsPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("guests.manage");
  const search = await readPageInput(guestSearchSchema, page);
  const guests = await searchGuests(staff, search);
  return (
    <>
      <PageHeading title="Guests" description="Everyone who can check in, with their bookings, memberships and passes.">
        <AddGuest />
      </PageHeading>
      <ListToolbar>
        <SearchBox label="Name, email, phone or member number" />
      </ListToolbar>
      <Panel flush>
        <DataTable
          label="Guests"
          rows={guests.items}
          rowKey={({ id }) => id}
          empty={
            search.q ? (
              <EmptyHint
                icon={SearchX}
                title="Nobody matches that"
                hint="Try part of a name, or a whole phone or member number."
              />
            ) : (
              <EmptyHint
                icon={Users}
                title="No guests yet"
                hint="Add one here, import your list, or let people register at the kiosk."
              />
            )
          }
          columns={[
            { heading: "Name", cell: ({ id, name }) => <RowLink href={`/dashboard/guests/${id}`}>{name}</RowLink> },
            CONTACT_COLUMN,
            {
              heading: "Booking, membership or pass",
              cell: ({ entitlements }) => <MainEntitlement entitlements={entitlements} />,
            },
            MEMBER_NUMBER_COLUMN,
          ]}
        />
        <PageLinks nextCursor={guests.nextCursor} />
      </Panel>
    </>
  );
}
