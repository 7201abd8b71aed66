import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { radius, space, usePalette } from "./theme";
import { useShape } from "./use-shape";

interface SurfaceProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The ground of a screen. Its content stays clear of the system's bars and of the keyboard. */
export function Page({ style, children }: SurfaceProps): ReactNode {
  const { bg } = usePalette();
  const gutter = useShape().isShort ? space.x4 : space.x6;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: bg.layerBasement }]}>
      <SafeAreaView style={styles.fill}>
        <View style={[styles.fill, { padding: gutter, gap: gutter }, style]}>{children}</View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** Cards side by side, or one above the other in portrait. */
export function Panes({ children }: { children: ReactNode }): ReactNode {
  const { isPortrait, isShort } = useShape();
  return (
    <View style={[styles.fill, { flexDirection: isPortrait ? "column" : "row", gap: isShort ? space.x4 : space.x6 }]}>
      {children}
    </View>
  );
}

/** A card that fills its place. Its content scrolls when it has to, while its buttons stay in reach below. */
export function Card({ buttons, style, children }: SurfaceProps & { buttons?: ReactNode }): ReactNode {
  const { bg } = usePalette();
  const padding = useShape().isShort ? space.x5 : space.x8;
  return (
    <View style={[styles.card, { backgroundColor: bg.layerDefault }, style]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { padding }]}>
        {children}
      </ScrollView>
      {buttons && (
        <View style={[styles.buttons, { paddingHorizontal: padding, paddingBottom: padding }]}>{buttons}</View>
      )}
    </View>
  );
}

/** For a page with one card, whose lines would otherwise run too long. */
export const NARROW: ViewStyle = { width: "100%", maxWidth: 780, alignSelf: "center" };

/** For a button that takes a share of its row. */
export const GROW: ViewStyle = { flexGrow: 1, flexShrink: 1 };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flex: 1, borderRadius: radius.r4, overflow: "hidden" },
  content: { flexGrow: 1, gap: space.x5 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.x3, paddingTop: space.x2 },
});
