import { SearchX } from "lucide-react";
import type { ReactNode } from "react";
import { ButtonLink } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";

export default function DashboardNotFound(): ReactNode {
  return (
    <EmptyHint
      icon={SearchX}
      level="h1"
      title="Page not found"
      hint="It may have been removed, or it belongs to another venue."
    >
      <ButtonLink href="/dashboard">Go to the dashboard</ButtonLink>
    </EmptyHint>
  );
}
