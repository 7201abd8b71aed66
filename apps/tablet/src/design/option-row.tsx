import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Emblem } from "./emblem";
import { Text } from "./text";
import { radius, space, usePalette } from "./theme";

interface OptionRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** One answer to the screen's question. */
export function OptionRow({ icon, title, detail, disabled, onPress }: OptionRowProps): ReactNode {
  const { bg, fg, stroke } = usePalette();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        { borderColor: stroke.neutralWeak },
        (pressed || disabled) && { backgroundColor: bg.neutralWeak },
      ]}
    >
      <Emblem icon={icon} tint="brand" size={48} />
      <View style={styles.words}>
        <Text kind="action">{title}</Text>
        {detail !== undefined && (
          <Text kind="label" ink="neutralMuted">
            {detail}
          </Text>
        )}
      </View>
      <ChevronRight size={28} color={fg.neutralSubtle} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.x4,
    padding: space.x3,
    borderWidth: 1,
    borderRadius: radius.r4,
  },
  words: { flex: 1 },
});
