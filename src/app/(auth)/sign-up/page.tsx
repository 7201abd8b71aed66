import { DoorClosed } from "lucide-react";
import type { Metadata } from "next";
import { redirect } from "next/navigation";
import type { ReactNode } from "react";
import { currentAccount } from "@/actions/support/current-staff";
import { CentredCard } from "@/components/layout/centred-card";
import { TextLink } from "@/components/ui/link";
import { isSignUpOpen } from "@/lib/runtime/auth";
import { runtime } from "@/lib/runtime/runtime";
import { ClosedDoor } from "../_components/closed-door";
import { SignUpForm } from "../_components/sign-up-form";

export const metadata: Metadata = { title: "Create a business account" };

export default async function SignUpPage(): Promise<ReactNode> {
  if (await currentAccount()) redirect("/dashboard");
  if (!isSignUpOpen(runtime().auth)) {
    return (
      <ClosedDoor
        icon={DoorClosed}
        title="Sign-up is closed"
        hint="This server isn't taking new businesses. To join a venue's staff, ask it for an invitation link."
      />
    );
  }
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
      <SignUpForm />
    </CentredCard>
  );
}
