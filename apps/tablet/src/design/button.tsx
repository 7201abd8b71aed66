import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Text, type TextProps } from "./text";
import { radius, space, TOUCH_TARGET, usePalette } from "./theme";

const LOOKS = {
  brand: { fill: "brandSolid", ink: "neutralInverted" },
  contrast: { fill: "neutralInverted", ink: "neutralInverted" },
  grey: { fill: "neutralWeak", ink: "neutral" },
  plain: { fill: "transparent", ink: "neutralMuted" },
  danger: { fill: "criticalWeak", ink: "criticalContrast" },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One "brand" button in a view: its main action. */
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** Shows only the icon. The label is still read out. */
  iconOnly?: boolean;
  textKind?: TextProps["kind"];
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = "grey",
  icon: Icon,
  iconOnly,
  textKind = "action",
  disabled,
  busy,
  style,
}: ButtonProps): ReactNode {
  const { bg, fg } = usePalette();
  const { fill } = LOOKS[look];
  const ink = disabled ? "neutralSubtle" : LOOKS[look].ink;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        !iconOnly && styles.worded,
        { backgroundColor: disabled ? bg.disabled : bg[pressed ? (`${fill}Pressed` as const) : fill] },
        pressed && styles.pressed,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={fg[ink]} /> : Icon && <Icon size={24} color={fg[ink]} />}
      {!iconOnly && (
        <Text kind={textKind} ink={ink} centred style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET + space.x2,
    minWidth: TOUCH_TARGET + space.x2,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.x2_5,
    borderRadius: radius.r3_5,
  },
  worded: { paddingHorizontal: space.x6, paddingVertical: space.x2 },
  pressed: { transform: [{ scale: 0.98 }] },
  label: { flexShrink: 1 },
});
