import { Lock } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { ButtonLink } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";

export const metadata: Metadata = { title: "Not allowed" };

export default async function NotAllowedPage(): Promise<ReactNode> {
  await staffWhoMay("dashboard.open");
  return (
    <EmptyHint
      icon={Lock}
      level="h1"
      title="Your role can't open that page"
      hint="An owner or manager can change your role."
    >
      <ButtonLink href="/dashboard">Go to the dashboard</ButtonLink>
    </EmptyHint>
  );
}
