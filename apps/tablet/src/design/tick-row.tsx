import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { ROW_FRAME, RowWords } from "./option-row";
import { Text } from "./text";
import { radius, usePalette } from "./theme";

interface TickRowProps {
  role: "checkbox" | "radio";
  title: string;
  detail?: string;
  /** Sits at the end of the row, such as a price. */
  figure?: string;
  checked: boolean;
  onPress: () => void;
}

export function TickRow({ role, figure, checked, onPress, ...words }: TickRowProps): ReactNode {
  const { bg, fg, stroke } = usePalette();
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={({ pressed }) => [
        ROW_FRAME,
        checked
          ? { borderColor: stroke.brandWeak, backgroundColor: bg.brandWeak }
          : { borderColor: stroke.neutralWeak },
        pressed && { backgroundColor: bg.brandWeakPressed },
      ]}
    >
      <View
        style={[
          styles.box,
          { borderRadius: role === "radio" ? radius.full : radius.r2 },
          checked ? { borderColor: bg.brandSolid, backgroundColor: bg.brandSolid } : { borderColor: fg.neutralSubtle },
        ]}
      >
        {checked && <Check size={20} strokeWidth={3} color={fg.neutralInverted} />}
      </View>
      <RowWords {...words} />
      {figure !== undefined && (
        <Text kind="action" tabular>
          {figure}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: { width: 32, height: 32, borderWidth: 2, alignItems: "center", justifyContent: "center" },
});
