import { RECALL_WINDOW } from "@houselights/core/kitchen/taps";
import type { TicketItem } from "@houselights/core/kitchen/ticket-schemas";
import { qtyToMake, wantedQty } from "@houselights/core/kitchen/ticket-state";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "~/design/text";
import { dark, radius, space, TOUCH_TARGET } from "~/design/theme";
import { useKitchen } from "../use-kitchen";
import { useBoardTime } from "./board-clock";

function BumpedMark({ bumpedAt }: { bumpedAt: string }): ReactNode {
  const canUndo = useBoardTime().now - Date.parse(bumpedAt) <= RECALL_WINDOW;
  return (
    <View style={styles.mark}>
      <Check size={18} strokeWidth={3} color={dark.fg.positive} />
      <Text kind="caption" ink="positive">
        {canUndo ? "Bumped · hold to undo" : "Bumped"}
      </Text>
    </View>
  );
}

/** A tap bumps it. Undoing takes a long press, so that a double tap can't. */
export function ItemRow({ ticketId, item }: { ticketId: string; item: TicketItem }): ReactNode {
  const { bump, recall } = useKitchen();
  const { name, voidedQty, options, note, bumpedAt } = item;
  const isToMake = qtyToMake(item) > 0;
  return (
    <Pressable
      role="button"
      accessibilityHint={bumpedAt ? undefined : "Bumps this item"}
      onPress={() => bump(ticketId, item.id)}
      onLongPress={bumpedAt ? (): void => recall(ticketId, item.id) : undefined}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      {wantedQty(item) > 0 && (
        <Text kind="heading" ink={isToMake ? "neutral" : "placeholder"} style={!isToMake && styles.struck}>
          {wantedQty(item)} × {name}
        </Text>
      )}
      {voidedQty > 0 && (
        <View style={styles.mark}>
          <Text kind="action" ink="critical" style={[styles.struck, styles.voided]}>
            {item.qty} × {name}
          </Text>
          <Text kind="action" ink="critical">
            {wantedQty(item) > 0 ? `${voidedQty} void` : "Void"}
          </Text>
        </View>
      )}
      {options.map((option, index) => (
        <Text key={index} ink={isToMake ? "neutralMuted" : "placeholder"} style={styles.option}>
          {option}
        </Text>
      ))}
      {note !== null && (
        <View style={[styles.note, isToMake && styles.liveNote]}>
          <Text kind="action" ink={isToMake ? "warningContrast" : "placeholder"}>
            {note}
          </Text>
        </View>
      )}
      {bumpedAt !== null && <BumpedMark bumpedAt={bumpedAt} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.x3_5,
    paddingVertical: space.x3,
    borderBottomWidth: 1,
    borderColor: dark.stroke.neutralWeak,
    userSelect: "none",
  },
  pressed: { backgroundColor: dark.bg.layerDefaultPressed },
  struck: { textDecorationLine: "line-through" },
  voided: { flex: 1 },
  mark: { flexDirection: "row", alignItems: "center", gap: space.x1 },
  option: { paddingLeft: space.x3, fontSize: 22 },
  note: { marginTop: space.x1_5, paddingHorizontal: space.x3, paddingVertical: space.x1_5, borderRadius: radius.r2 },
  liveNote: { backgroundColor: dark.bg.warningWeakPressed },
});
