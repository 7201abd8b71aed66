import type { Metadata } from "next";
import type { ReactNode } from "react";
import { currentStaff, signedInAccount } from "@/actions/support/current-staff";
import { createVenueAction } from "@/actions/venues";
import { VenueFields } from "@/app/_components/venue-fields";
import { CentredCard } from "@/components/layout/centred-card";
import { SignOutButton } from "@/components/layout/sign-out-button";
import { TextLink } from "@/components/ui/link";
import { EntryForm } from "../_components/entry-form";

export const metadata: Metadata = { title: "Set up your venue" };

export default async function NewVenuePage(): Promise<ReactNode> {
  await signedInAccount();
  return (
    <CentredCard
      title="Set up your venue"
      description="These decide how dates, phone numbers and prices are read."
      footer={(await currentStaff()) ? <TextLink href="/dashboard">Back to the dashboard</TextLink> : <SignOutButton />}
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
