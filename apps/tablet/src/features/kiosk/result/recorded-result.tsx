import { isAdmitted } from "@houselights/core/checkins/decision";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { describeRemainder } from "@houselights/core/guests/entitlement-standing";
import Check from "lucide-react-native/icons/check";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { OptionRow } from "~/design/option-row";
import { Statement } from "~/design/statement";
import { Text } from "~/design/text";
import { light, radius, space } from "~/design/theme";
import { useConfig } from "~/lib/tablet";
import { useVisit, useVisitState } from "../use-visit";
import type { StepNamed } from "../visit/steps";
import { ResultCard } from "./result-card";

function Remainder({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { region } = useConfig();
  return (
    <View style={styles.remainder}>
      <Text kind="action" centred>
        {entitlement.label}
      </Text>
      <Text ink="neutralMuted" centred>
        {describeRemainder(entitlement, region)}
      </Text>
    </View>
  );
}

function Outcome({ guest, record: { checkIn, entitlement } }: StepNamed<"recorded">): ReactNode {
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
  if (!isAdmitted(checkIn))
    return <Statement icon={X} tint="critical" title="Not admitted" detail="Please see the front desk." />;
  return (
    <Statement icon={Check} tint="positive" title="Checked in" detail={`Welcome, ${guest.displayName}`}>
      {entitlement && <Remainder entitlement={entitlement} />}
    </Statement>
  );
}

export function RecordedResult(step: StepNamed<"recorded">): ReactNode {
  const visit = useVisit();
  const family = useVisitState((state) => state.family);
  return (
    <ResultCard leaveLabel={step.record.checkIn.status === "pending_staff" ? "Next guest" : "Done"}>
      <Outcome {...step} />
      {family.length > 0 && (
        <OptionRow icon={Users} title="Check in someone else with you" onPress={visit.offerFamily} />
      )}
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  remainder: { alignSelf: "stretch", padding: space.x3, borderRadius: radius.r4, backgroundColor: light.bg.layerFill },
});
