import { referralExpiresAt } from "@houselights/core/checkins/decision";
import { REFERRAL_REASON_NAMES } from "@houselights/core/checkins/reasons";
import type { DecidedCheckIn, Referral, Ruling } from "@houselights/core/checkins/schemas";
import { formatStopwatch } from "@houselights/core/common/time";
import CheckCheck from "lucide-react-native/icons/check-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "~/design/button";
import { ROW_FRAME, Rows } from "~/design/option-row";
import { Problem } from "~/design/problem";
import { Statement } from "~/design/statement";
import { Card } from "~/design/surfaces";
import { Tag } from "~/design/tag";
import { Text } from "~/design/text";
import { light, space } from "~/design/theme";
import { useVisit } from "~/features/kiosk/use-visit";
import { useIsOffline, useTablet } from "~/lib/tablet";
import { useNow } from "~/lib/use-now";
import { useReferrals } from "./use-referrals";
import { useStaffAccess } from "./use-staff-access";

interface ReferralRowProps {
  referral: Referral;
  onDecide: (ruling: Ruling) => Promise<void>;
}

function ReferralRow({ referral, onDecide }: ReferralRowProps): ReactNode {
  const timeLeft = referralExpiresAt(referral).getTime() - useNow();
  const [sending, setSending] = useState<Ruling["decision"]>();

  async function decide(decision: Ruling["decision"]): Promise<void> {
    setSending(decision);
    await onDecide({ id: referral.id, decision });
    setSending(undefined);
  }

  return (
    <View style={[ROW_FRAME, styles.row]}>
      <View style={styles.about}>
        <Text kind="heading">{referral.displayName}</Text>
        <View style={styles.line}>
          {referral.reason && <Tag tint="warning" label={REFERRAL_REASON_NAMES[referral.reason]} />}
          <Text kind="label" ink="neutralMuted" tabular>
            {formatStopwatch(timeLeft)} left
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        <Button label="Reject" busy={sending === "rejected"} onPress={() => decide("rejected")} />
        <Button look="contrast" label="Approve" busy={sending === "approved"} onPress={() => decide("approved")} />
      </View>
    </View>
  );
}

function NothingToDecide({ isLoading }: { isLoading: boolean }): ReactNode {
  if (useIsOffline())
    return <Statement icon={WifiOff} tint="warning" title="Offline" detail="Approvals need the network." />;
  if (isLoading) return <Statement icon="spinner" tint="neutral" title="Loading" />;
  return (
    <Statement
      icon={CheckCheck}
      tint="positive"
      title="Nobody is waiting"
      detail="Guests who need a decision appear here."
    />
  );
}

export function ApprovalsScreen(): ReactNode {
  const { api } = useTablet().device;
  const visit = useVisit();
  const access = useStaffAccess();
  const { waiting, markDecided } = useReferrals();
  const [problem, setProblem] = useState<string>();

  async function decide({ id, decision }: Ruling): Promise<void> {
    const reply = await api<DecidedCheckIn>("post", `/checkins/${id}/decision`, { decision });
    setProblem(reply.ok ? undefined : reply.failure.message);
    if (!reply.ok) return;
    markDecided({ id });
    if (visit.hearDecision(reply.value.checkIn)) access.close();
  }

  return (
    <Card title="Approvals">
      <Problem message={problem} />
      {waiting?.length ? (
        <Rows>
          {waiting.map((referral) => (
            <ReferralRow key={referral.id} referral={referral} onDecide={decide} />
          ))}
        </Rows>
      ) : (
        <NothingToDecide isLoading={!waiting} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", justifyContent: "flex-end", borderColor: light.stroke.neutralWeak },
  about: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: space.x1_5 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.x3 },
});
