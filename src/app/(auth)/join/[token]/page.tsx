import { linkTokenSchema } from "@houselights/core/staff/schemas";
import { STAFF_ROLE_NAMES } from "@houselights/core/venues/permissions";
import { Link2Off, UserCheck } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { z } from "zod";
import { acceptInvitationAction } from "@/actions/account";
import { currentAccount } from "@/actions/support/current-staff";
import { type PageInput, readPageInput } from "@/actions/support/page-input";
import { CentredCard } from "@/components/layout/centred-card";
import { SignOutButton } from "@/components/layout/sign-out-button";
import { Facts } from "@/components/ui/facts";
import { TextLink } from "@/components/ui/link";
import { findOffer } from "@/lib/staff/joining";
import { worksAt } from "@/lib/staff/workplaces";
import { ClosedDoor } from "../../_components/closed-door";
import { EntryForm } from "../../_components/entry-form";
import { SignInForm } from "../../_components/sign-in-form";
import { SignUpForm } from "../../_components/sign-up-form";

export const metadata: Metadata = { title: "Join a venue", robots: { index: false } };

const addressSchema = linkTokenSchema.extend({ by: z.literal("sign-in").optional() });

export default async function JoinPage(page: PageInput): Promise<ReactNode> {
  const { token, by } = await readPageInput(addressSchema, page);
  const [offer, account] = await Promise.all([findOffer({ token }), currentAccount()]);
  if (!offer) {
    return (
      <ClosedDoor
        icon={Link2Off}
        title="This invitation no longer works"
        hint="It has been used, withdrawn or has expired. Ask whoever sent it for a new link."
      />
    );
  }
  if (account && (await worksAt(account, offer.venue.id))) {
    return (
      <ClosedDoor
        icon={UserCheck}
        title={`You already work at ${offer.venue.name}`}
        hint="The link is unused, and still works for the person it was made for."
      />
    );
  }

  const here = `/join/${token}`;
  const heading = {
    title: `Join ${offer.venue.name}`,
    description: `Your role will be ${STAFF_ROLE_NAMES[offer.role]}.`,
  };
  if (account) {
    return (
      <CentredCard {...heading} footer={<SignOutButton />}>
        <EntryForm action={acceptInvitationAction} defaults={{ token }} submitLabel="Join" leadsTo="/dashboard">
          <Facts facts={{ "Signed in as": account.name, Email: account.email }} />
        </EntryForm>
      </CentredCard>
    );
  }
  return by === "sign-in" ? (
    <CentredCard {...heading} footer={<TextLink href={here}>Create an account instead</TextLink>}>
      <SignInForm leadsTo={here} />
    </CentredCard>
  ) : (
    <CentredCard {...heading} footer={<TextLink href={`${here}?by=sign-in`}>I already have an account</TextLink>}>
      <SignUpForm token={token} />
    </CentredCard>
  );
}
