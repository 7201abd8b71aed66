import { Children, type ReactNode, useState } from "react";
import { KeyboardAvoidingView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { FieldScroller } from "./field-scroller";
import { Text } from "./text";
import { radius, space, usePalette } from "./theme";
import { RoomContext, useShape } from "./use-shape";

/** For a page with one card, whose lines would otherwise run too long. */
export const NARROW: ViewStyle = { width: "100%", maxWidth: 780, alignSelf: "center" };

/** For a card's buttons that fill their row, two at most to a row. */
export const GROW: ViewStyle = { flexGrow: 1, flexBasis: "40%" };

/** The ground of a screen. Its content stays clear of the system's bars and of the keyboard. */
export function Page({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const { bg } = usePalette();
  const [room, setRoom] = useState(Infinity);
  const gutter = useShape().isShort ? space.x4 : space.x6;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: bg.layerBasement }]}>
      <SafeAreaView style={styles.fill}>
        <View
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height || Infinity)}
          style={[styles.fill, { padding: gutter, gap: gutter }, style]}
        >
          <RoomContext value={room}>{children}</RoomContext>
        </View>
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

interface CardProps {
  title?: string;
  /** Takes the smaller share beside another card. */
  aside?: boolean;
  buttons?: ReactNode;
  children: ReactNode;
}

/** A card that fills its place. Its content scrolls above its buttons, or with them when the keyboard leaves no room. */
export function Card({ title, aside, buttons, children }: CardProps): ReactNode {
  const { bg } = usePalette();
  const { isPortrait, isShort, isCramped } = useShape();
  const [padding, gap] = isShort ? [space.x5, space.x3] : [space.x8, space.x5];
  return (
    <View style={[styles.card, { backgroundColor: bg.layerDefault }, aside && { flex: isPortrait ? 0.55 : 0.7 }]}>
      <FieldScroller style={{ padding, gap }}>
        {title !== undefined && (
          <Text role="heading" kind={isShort ? "heading" : "title"}>
            {title}
          </Text>
        )}
        {children}
        {buttons && isCramped && <View style={styles.buttons}>{buttons}</View>}
      </FieldScroller>
      {buttons && !isCramped && (
        <View style={[styles.buttons, { paddingHorizontal: padding, paddingBottom: padding }]}>{buttons}</View>
      )}
    </View>
  );
}

/** A grey inset for the figure that a card is about. */
export function Well({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.well, { backgroundColor: usePalette().bg.layerFill }]}>{children}</View>;
}

/** Two fields side by side, where there is room. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={styles.half}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flex: 1, borderRadius: radius.r4, overflow: "hidden" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.x3, paddingTop: space.x2 },
  well: { alignSelf: "stretch", marginTop: space.x2, padding: space.x3, borderRadius: radius.r4 },
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.x5 },
  half: { flexGrow: 1, flexBasis: 280 },
});
