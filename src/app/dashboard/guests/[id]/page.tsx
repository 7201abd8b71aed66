import { byIdSchema, pageQuerySchema } from "@houselights/core/common/schemas";
import { formatDate } from "@houselights/core/venues/formats";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { orNotFound, type PageInput, readPageInput } from "@/actions/support/page-input";
import { RefreshOn } from "@/components/live/live-topics";
import { PageHeading } from "@/components/ui/page-heading";
import { readGuest } from "@/lib/guests/guests";
import { CardPanel } from "./_components/card-panel";
import { DetailsPanel } from "./_components/details-panel";
import { AddEntitlement } from "./_components/entitlement-forms";
import { EntitlementsPanel } from "./_components/entitlements-panel";
import { PrivacyPanel } from "./_components/privacy-panel";
import { VisitsPanel } from "./_components/visits-panel";

export const metadata: Metadata = { title: "Guest" };

const addressSchema = byIdSchema.extend(pageQuerySchema.shape);

export default async function GuestPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("guests.manage");
  const { id, cursor } = await readPageInput(addressSchema, page);
  const guest = await orNotFound(readGuest(staff, { id }));
  return (
    <>
      <RefreshOn topics={["arrivals", "referrals"]} />
      <PageHeading
        title={guest.name}
        description={`Added on ${formatDate(guest.createdAt, staff.venue)}`}
        back={{ href: "/dashboard/guests", label: "Guests" }}
      >
        <AddEntitlement guestId={id} region={staff.venue} />
      </PageHeading>
      <div className="grid items-start gap-x5 xl:grid-cols-[minmax(0,1fr)_23rem]">
        <div className="grid min-w-0 gap-x5">
          <EntitlementsPanel entitlements={guest.entitlements} region={staff.venue} />
          <VisitsPanel staff={staff} guestId={id} cursor={cursor} />
        </div>
        <div className="grid min-w-0 gap-x5">
          <DetailsPanel guest={guest} venue={staff.venue} />
          <CardPanel guest={guest} />
          <PrivacyPanel guest={guest} role={staff.role} />
        </div>
      </div>
    </>
  );
}
