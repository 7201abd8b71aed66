import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { currentAccount } from "@/actions/support/current-staff";
import { CentredCard } from "@/components/layout/centred-card";
import { ButtonLink } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";

interface ClosedDoorProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  /** The way on, in place of the usual one. */
  children?: ReactNode;
}

/** A way in that isn't open, and what to do about it. */
export async function ClosedDoor({ children, ...wording }: ClosedDoorProps): Promise<ReactNode> {
  const onward = (await currentAccount()) ? "Go to the dashboard" : "Sign in";
  return (
    <CentredCard>
      <EmptyHint level="h1" {...wording}>
        {children ?? <ButtonLink href="/sign-in">{onward}</ButtonLink>}
      </EmptyHint>
    </CentredCard>
  );
}
