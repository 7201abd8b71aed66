import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./text";
import { radius, space, type Tint, tintColours, usePalette } from "./theme";

/** A status, always in words as well as colour. */
export function Tag({ label, tint, icon: Icon }: { label: string; tint: Tint; icon?: LucideIcon }): ReactNode {
  const { fill, ink } = tintColours(usePalette(), tint);
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      {Icon && <Icon size={20} color={ink} />}
      <Text kind="label" tabular style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.x2,
    paddingHorizontal: space.x3,
    paddingVertical: space.x1_5,
    borderRadius: radius.r2_5,
  },
  label: { flexShrink: 1 },
});
