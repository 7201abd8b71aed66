import { isAdmitted } from "@houselights/core/checkins/decision";
import { describeRemainder } from "@houselights/core/guests/entitlement-standing";
import Check from "lucide-react-native/icons/check";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Ticket from "lucide-react-native/icons/ticket";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Button } from "~/design/button";
import { Statement } from "~/design/statement";
import { GROW, Well } from "~/design/surfaces";
import { Text } from "~/design/text";
import { useConfig } from "~/lib/tablet";
import { useProducts, useVisit, useVisitState } from "../use-visit";
import type { StepNamed } from "../visit/steps";
import { ResultCard } from "./result-card";

function Outcome({ guest, record: { checkIn, entitlement } }: StepNamed<"recorded">): ReactNode {
  const { region } = useConfig();
  if (checkIn.status === "pending_staff") {
    return (
      <Statement
        icon="spinner"
        tint="warning"
        title="Waiting for staff"
        detail={`${guest.displayName}, someone will be with you shortly.`}
      />
    );
  }
  if (!isAdmitted(checkIn)) {
    return <Statement icon={X} tint="critical" title="Not admitted" detail="Please see the front desk." />;
  }
  return (
    <Statement icon={Check} tint="positive" title="Checked in" detail={`Welcome, ${guest.displayName}`}>
      {entitlement && (
        <Well>
          <Text kind="action" centred>
            {entitlement.label}
          </Text>
          <Text ink="neutralMuted" centred>
            {describeRemainder(entitlement, region)}
          </Text>
        </Well>
      )}
    </Statement>
  );
}

export function RecordedResult(step: StepNamed<"recorded">): ReactNode {
  const visit = useVisit();
  const hasFamily = useVisitState(({ family }) => family.length > 0);
  const busy = useVisitState((state) => state.busy);
  const canBuy = useProducts().length > 0;
  const offers = (
    <>
      {step.record.needsTerms && (
        <Button
          icon={ScrollText}
          label="Read our terms"
          disabled={busy}
          onPress={() => visit.readTerms(step)}
          style={GROW}
        />
      )}
      {canBuy && (
        <Button
          icon={Ticket}
          label="Buy a visit"
          busy={busy}
          onPress={() => visit.startBuying({ guest: step.guest, from: step })}
          style={GROW}
        />
      )}
      {hasFamily && (
        <Button
          look="brand"
          icon={Users}
          label="Check in family"
          disabled={busy}
          onPress={visit.offerFamily}
          style={GROW}
        />
      )}
    </>
  );
  return (
    <ResultCard leaveLabel={step.record.checkIn.status === "pending_staff" ? "Next guest" : "Done"} offers={offers}>
      <Outcome {...step} />
    </ResultCard>
  );
}
