import { formatMoney } from "@houselights/core/venues/formats";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Statement } from "~/design/statement";
import { Well } from "~/design/surfaces";
import { Text } from "~/design/text";
import { useConfig } from "~/lib/tablet";
import type { StepNamed } from "../visit/steps";
import { ResultCard } from "./result-card";

export function OrderResult({ order }: StepNamed<"ordered">): ReactNode {
  const total = formatMoney(order.totalMinor, useConfig().region);
  return (
    <ResultCard leaveLabel="Done">
      <Statement
        icon={Wallet}
        tint="brand"
        title="Pay at the counter"
        detail={`${1 + order.friends.length} × ${order.productName} · ${total}`}
      >
        <Well>
          <Text kind="label" ink="neutralMuted" centred>
            Your order number
          </Text>
          <Text kind="hero" centred tabular maxFontSizeMultiplier={1} style={styles.number}>
            {order.number}
          </Text>
        </Well>
      </Statement>
    </ResultCard>
  );
}

const styles = StyleSheet.create({ number: { fontSize: 112, lineHeight: 124 } });
