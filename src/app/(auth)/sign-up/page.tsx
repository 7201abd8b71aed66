import type { Metadata } from "next";
import { redirect } from "next/navigation";
import type { ReactNode } from "react";
import { currentAccount } from "@/actions/support/current-staff";
import { CentredCard } from "@/components/layout/centred-card";
import { TextLink } from "@/components/ui/link";
import { SignUpForm } from "../_components/sign-up-form";

export const metadata: Metadata = { title: "Create a business account" };

export default async function SignUpPage(): Promise<ReactNode> {
  if (await currentAccount()) redirect("/dashboard");
  return (
    <CentredCard
      title="Create a business account"
      description="You will name your venue next."
      footer={
        <>
          Already have an account? <TextLink href="/sign-in">Sign in</TextLink>
        </>
      }
    >
      <SignUpForm leadsTo="/new-venue" />
    </CentredCard>
  );
}
