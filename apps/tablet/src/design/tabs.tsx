import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "./text";
import { radius, space, TOUCH_TARGET, usePalette } from "./theme";

interface TabsProps<Tab> {
  tabs: readonly Tab[];
  chosen: Tab;
  onChoose: (tab: Tab) => void;
}

export function Tabs<Tab extends { label: string }>({ tabs, chosen, onChoose }: TabsProps<Tab>): ReactNode {
  const { bg } = usePalette();
  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: bg.neutralWeak }]}>
      {tabs.map((tab) => (
        <Pressable
          key={tab.label}
          role="tab"
          aria-selected={tab === chosen}
          onPress={() => onChoose(tab)}
          style={({ pressed }) => [
            styles.tab,
            pressed && { backgroundColor: bg.neutralWeakAlphaPressed },
            tab === chosen && { backgroundColor: bg.neutralInverted },
          ]}
        >
          <Text kind="label" ink={tab === chosen ? "neutralInverted" : "neutralMuted"} centred>
            {tab.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", padding: space.x1, borderRadius: radius.r4 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: space.x3,
    borderRadius: radius.r3,
  },
});
