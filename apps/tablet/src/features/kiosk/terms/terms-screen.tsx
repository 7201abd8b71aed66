import type { ReactNode } from "react";
import { useVisit, useVisitState } from "../use-visit";
import { TermsCard } from "./terms-card";

export function TermsScreen(): ReactNode {
  const visit = useVisit();
  const step = useVisitState((state) => state.step);
  if (step.name !== "terms") return null;
  return (
    <TermsCard
      backLabel="Not now"
      onBack={() => visit.returnTo(step.from)}
      sendLabel="Accept"
      onAccept={(version) => visit.acceptTerms(step.from, version)}
    />
  );
}
