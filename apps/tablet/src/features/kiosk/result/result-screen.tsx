import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { Button } from "~/design/button";
import { Statement } from "~/design/statement";
import { GROW } from "~/design/surfaces";
import { SeeDesk } from "../notices";
import { useVisit, useVisitState } from "../use-visit";
import { OrderResult } from "./order-result";
import { WhichPass, WhoIsCheckingIn } from "./questions";
import { RecordedResult } from "./recorded-result";
import { ResultCard } from "./result-card";

export function ResultScreen(): ReactNode {
  const { startRegistering } = useVisit();
  const step = useVisitState((visit) => visit.step);
  switch (step.name) {
    case "who":
      return <WhoIsCheckingIn {...step} />;
    case "choose":
      return <WhichPass {...step} />;
    case "recorded":
      return <RecordedResult {...step} />;
    case "ordered":
      return <OrderResult {...step} />;
    case "no_match":
      return (
        <ResultCard
          leaveLabel="Try again"
          offers={<Button look="brand" label="New here?" onPress={() => startRegistering(step.typed)} style={GROW} />}
        >
          <Statement icon={SearchX} tint="neutral" title="No match" detail="We couldn't find you with that." />
        </ResultCard>
      );
    case "see_desk":
      return (
        <ResultCard leaveLabel="Done">
          <SeeDesk />
        </ResultCard>
      );
    default:
      return null;
  }
}
