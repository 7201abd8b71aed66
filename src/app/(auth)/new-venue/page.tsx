import { DoorClosed } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { currentStaff, signedInAccount } from "@/actions/support/current-staff";
import { createVenueAction } from "@/actions/venues";
import { VenueFields } from "@/app/_components/venue-fields";
import { CentredCard } from "@/components/layout/centred-card";
import { SignOutButton } from "@/components/layout/sign-out-button";
import { TextLink } from "@/components/ui/link";
import { mayCreateVenue } from "@/lib/venues/create-venue";
import { ClosedDoor } from "../_components/closed-door";
import { EntryForm } from "../_components/entry-form";

export const metadata: Metadata = { title: "Set up your venue" };

const HOW_TO_JOIN = "To join one, ask its owner or a manager for an invitation link.";

export default async function NewVenuePage(): Promise<ReactNode> {
  const account = await signedInAccount();
  const hasVenue = Boolean(await currentStaff());
  if (!(await mayCreateVenue(account))) {
    return hasVenue ? (
      <ClosedDoor icon={DoorClosed} title="You can't add a venue" hint="On this server, only owners can." />
    ) : (
      <ClosedDoor icon={DoorClosed} title="You aren't on any venue's staff" hint={HOW_TO_JOIN}>
        <SignOutButton />
      </ClosedDoor>
    );
  }
  return (
    <CentredCard
      title="Set up your venue"
      description="These decide how dates, phone numbers and prices are read."
      footer={
        hasVenue ? (
          <TextLink href="/dashboard">Back to the dashboard</TextLink>
        ) : (
          <>
            <p className="mb-x2">You aren&apos;t on any venue&apos;s staff. {HOW_TO_JOIN}</p>
            <SignOutButton />
          </>
        )
      }
    >
      <EntryForm
        action={createVenueAction}
        defaults={{ name: "", country: "", timeZone: "", currency: "" }}
        submitLabel="Create venue"
        leadsTo="/dashboard"
      >
        <VenueFields />
      </EntryForm>
    </CentredCard>
  );
}
