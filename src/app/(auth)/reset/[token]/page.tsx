import { linkTokenSchema } from "@houselights/core/staff/schemas";
import { Link2Off } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { type PageInput, readPageInput } from "@/actions/support/page-input";
import { CentredCard } from "@/components/layout/centred-card";
import { findResetHolder } from "@/lib/staff/reset-links";
import { ClosedDoor } from "../../_components/closed-door";
import { ResetForm } from "../../_components/reset-form";

export const metadata: Metadata = { title: "Choose a new password", robots: { index: false } };

export default async function ResetPage(page: PageInput): Promise<ReactNode> {
  const { token } = await readPageInput(linkTokenSchema, page);
  const holder = await findResetHolder({ token });
  return holder ? (
    <CentredCard title="Choose a new password" description={holder.email}>
      <ResetForm token={token} email={holder.email} />
    </CentredCard>
  ) : (
    <ClosedDoor
      icon={Link2Off}
      title="This link no longer works"
      hint="It has been used, replaced or has expired. Ask whoever sent it for a new one."
    />
  );
}
