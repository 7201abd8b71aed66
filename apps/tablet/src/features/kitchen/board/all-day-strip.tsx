import { allDayCounts } from "@houselights/core/kitchen/ticket-state";
import { memo, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "~/design/text";
import { dark, radius, space } from "~/design/theme";
import { useBoard } from "../use-kitchen";

const Count = memo(function Count({ name, qty }: { name: string; qty: number }): ReactNode {
  return (
    <View role="listitem" accessible style={styles.count}>
      <Text kind="heading" ink="brand" tabular>
        {qty}
      </Text>
      <Text>{name}</Text>
    </View>
  );
});

/** The total of each dish still to make, across every open ticket. */
export function AllDayStrip(): ReactNode {
  const counts = allDayCounts(useBoard((board) => board.open));
  return (
    <View style={styles.strip}>
      <Text kind="label" ink="neutralSubtle" style={styles.title}>
        {counts.length > 0 ? "All day" : "Nothing left to make"}
      </Text>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
        <View role="list" aria-label="All day" style={styles.counts}>
          {counts.map((count) => (
            <Count key={count.name} {...count} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.x4,
    paddingLeft: space.x4,
    borderRadius: radius.r3_5,
    backgroundColor: dark.bg.layerDefault,
  },
  title: { flexShrink: 0 },
  counts: { flexDirection: "row", paddingVertical: space.x4 },
  count: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.x2,
    paddingHorizontal: space.x4,
    borderLeftWidth: 1,
    borderColor: dark.stroke.neutralWeak,
  },
});
