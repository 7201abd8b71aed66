import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { Emblem } from "./emblem";
import { Text } from "./text";
import { radius, space, usePalette } from "./theme";
import { useShape } from "./use-shape";

export const ROW_FRAME: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: space.x4,
  paddingVertical: space.x3,
  paddingHorizontal: space.x4,
  borderWidth: 1,
  borderRadius: radius.r4,
};

interface Words {
  title: string;
  detail?: string;
}

export function RowWords({ title, detail }: Words): ReactNode {
  return (
    <View style={styles.words}>
      <Text kind="action">{title}</Text>
      {detail !== undefined && (
        <Text kind="label" ink="neutralMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

interface OptionRowProps extends Words {
  icon: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

/** One answer to the screen's question. */
export function OptionRow({ icon, disabled, onPress, ...words }: OptionRowProps): ReactNode {
  const { bg, fg, stroke } = usePalette();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        ROW_FRAME,
        { borderColor: stroke.neutralWeak },
        (pressed || disabled) && { backgroundColor: bg.neutralWeak },
      ]}
    >
      <Emblem icon={icon} tint="brand" size={useShape().isShort ? 36 : 48} />
      <RowWords {...words} />
      <ChevronRight size={28} color={fg.neutralSubtle} />
    </Pressable>
  );
}

/** Rows that belong together. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({ words: { flex: 1 }, rows: { gap: space.x3 } });
