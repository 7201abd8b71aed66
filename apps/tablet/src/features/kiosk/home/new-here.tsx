import ChevronRight from "lucide-react-native/icons/chevron-right";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Emblem } from "~/design/emblem";
import { OptionRow } from "~/design/option-row";
import { Text } from "~/design/text";
import { light, radius, space } from "~/design/theme";
import { useShape } from "~/design/use-shape";

const WORDS = { title: "New here?", detail: "Register, and buy a visit or a pack." };

/** The other way in. It takes the room that the keyboard will, so the field above it stays put. */
export function NewHere({ onPress }: { onPress: () => void }): ReactNode {
  const { isShort, isCramped } = useShape();
  if (isCramped) return <OptionRow icon={UserPlus} {...WORDS} onPress={onPress} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <Emblem icon={UserPlus} tint="brand" size={isShort ? 56 : 96} />
      <View style={styles.title}>
        <Text kind={isShort ? "heading" : "title"}>{WORDS.title}</Text>
        <ChevronRight size={28} color={light.fg.neutralSubtle} />
      </View>
      <Text ink="neutralMuted" centred>
        {WORDS.detail}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    marginTop: space.x3,
    padding: space.x4,
    borderWidth: 1,
    borderRadius: radius.r4,
    borderColor: light.stroke.neutralWeak,
  },
  pressed: { backgroundColor: light.bg.neutralWeak },
  title: { flexDirection: "row", alignItems: "center", marginTop: space.x3, paddingLeft: space.x6 },
});
