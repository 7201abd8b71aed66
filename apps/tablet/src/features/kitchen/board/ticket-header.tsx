import { formatWait, isCancelled } from "@houselights/core/kitchen/ticket-state";
import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import Ban from "lucide-react-native/icons/ban";
import Clock from "lucide-react-native/icons/clock";
import Flame from "lucide-react-native/icons/flame";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "~/design/text";
import { dark, space } from "~/design/theme";
import { useKitchen } from "../use-kitchen";
import { useBoardTime } from "./board-clock";

/** Each has a word and a shape as well as its colour. */
const LOOKS = {
  green: { word: "On time", Icon: Clock, fill: dark.bg.positiveSolid, ink: "neutral" },
  amber: { word: "Due", Icon: Hourglass, fill: dark.bg.warningSolid, ink: "neutralInverted" },
  red: { word: "Late", Icon: Flame, fill: dark.bg.criticalSolid, ink: "neutralInverted" },
  cancelled: { word: "Cancelled", Icon: Ban, fill: dark.bg.neutralInverted, ink: "neutralInverted" },
} as const;

export function TicketHeader({ ticket }: { ticket: Ticket }): ReactNode {
  const { bump } = useKitchen();
  const { now, colourOf } = useBoardTime();
  const { word, Icon, fill, ink } = LOOKS[isCancelled(ticket) ? "cancelled" : colourOf(ticket)];
  return (
    <Pressable
      role="button"
      accessibilityHint="Bumps the whole ticket"
      onPress={() => bump(ticket.id)}
      style={({ pressed }) => [styles.header, { backgroundColor: fill }, pressed && styles.pressed]}
    >
      <View style={styles.row}>
        <Text kind="title" ink={ink} tabular>
          #{ticket.orderNumber}
        </Text>
        <Text kind="title" ink={ink} tabular>
          {formatWait(ticket, now)}
        </Text>
      </View>
      <View style={styles.row}>
        <Text kind="action" ink={ink} style={styles.label}>
          {ticket.label}
        </Text>
        <View style={styles.state}>
          <Icon size={20} strokeWidth={2.5} color={dark.fg[ink]} />
          <Text kind="action" ink={ink}>
            {word}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.x3_5, paddingVertical: space.x2_5 },
  pressed: { opacity: 0.8 },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.x2 },
  label: { flexShrink: 1 },
  state: { flexDirection: "row", alignItems: "center", gap: space.x1 },
});
