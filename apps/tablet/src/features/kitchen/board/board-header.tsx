import { lastBumped } from "@houselights/core/kitchen/taps";
import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { isCancelled } from "@houselights/core/kitchen/ticket-state";
import Flame from "lucide-react-native/icons/flame";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Tag } from "~/design/tag";
import { Text } from "~/design/text";
import { dark, radius, space } from "~/design/theme";
import { useConfig } from "~/lib/tablet";
import { useBoard } from "../use-kitchen";
import { useBoardTime } from "./board-clock";

interface BoardHeaderProps {
  onRecall: (ticket: Ticket) => void;
}

function Workload(): ReactNode {
  const open = useBoard((board) => board.open);
  const { colourOf } = useBoardTime();
  const late = open.filter((ticket) => colourOf(ticket) === "red" && !isCancelled(ticket)).length;
  return (
    <View style={styles.workload}>
      {open.length > 0 && <Tag tint="neutral" label={`${open.length} open`} />}
      {late > 0 && <Tag tint="critical" icon={Flame} label={`${late} late`} />}
    </View>
  );
}

function RecallButton({ onRecall }: BoardHeaderProps): ReactNode {
  const bumped = useBoard((board) => board.bumped);
  const last = lastBumped(bumped, useBoardTime().now);
  const ink = last ? "neutral" : "placeholder";
  return (
    <Pressable
      role="button"
      disabled={!last}
      onPress={() => last && onRecall(last)}
      style={({ pressed }) => [styles.recall, !last && styles.idle, pressed && styles.pressed]}
    >
      <Undo2 size={28} color={dark.fg[ink]} />
      <View style={styles.shrinking}>
        <Text kind="action" ink={ink}>
          Recall last
        </Text>
        <Text kind="caption" ink={ink} numberOfLines={1}>
          {last ? `#${last.orderNumber} ${last.label}` : "Nothing to recall"}
        </Text>
      </View>
    </Pressable>
  );
}

export function BoardHeader({ onRecall }: BoardHeaderProps): ReactNode {
  const { station } = useConfig();
  return (
    <View style={styles.header}>
      <Text role="heading" kind="title" numberOfLines={1} style={styles.shrinking}>
        {station?.name}
      </Text>
      <Workload />
      <RecallButton onRecall={onRecall} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: space.x4, paddingLeft: space.x2 },
  workload: { flexGrow: 1, flexDirection: "row", gap: space.x2 },
  shrinking: { flexShrink: 1 },
  recall: {
    width: 232,
    minHeight: space.x16,
    paddingHorizontal: space.x4,
    flexDirection: "row",
    alignItems: "center",
    gap: space.x3,
    borderRadius: radius.r3_5,
    backgroundColor: dark.bg.neutralWeak,
  },
  idle: { backgroundColor: dark.bg.layerDefault },
  pressed: { backgroundColor: dark.bg.neutralWeakPressed },
});
