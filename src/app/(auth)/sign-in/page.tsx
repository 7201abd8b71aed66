import type { Metadata } from "next";
import { redirect } from "next/navigation";
import type { ReactNode } from "react";
import { currentAccount } from "@/actions/support/current-staff";
import { CentredCard } from "@/components/layout/centred-card";
import { TextLink } from "@/components/ui/link";
import { isSignUpOpen } from "@/lib/runtime/auth";
import { runtime } from "@/lib/runtime/runtime";
import { SignInForm } from "../_components/sign-in-form";

export const metadata: Metadata = { title: "Sign in" };

export default async function SignInPage(): Promise<ReactNode> {
  if (await currentAccount()) redirect("/dashboard");
  return (
    <CentredCard
      title="Sign in"
      description="Run your door, kitchen and scoreboards."
      footer={
        isSignUpOpen(runtime().auth) ? (
          <>
            New to Houselights? <TextLink href="/sign-up">Create a business account</TextLink>
          </>
        ) : (
          "New here? Ask your venue for an invitation link."
        )
      }
    >
      <SignInForm leadsTo="/dashboard" />
    </CentredCard>
  );
}
