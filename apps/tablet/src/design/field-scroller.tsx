import { createContext, type ReactNode, useRef } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { space } from "./theme";

/** A text field names itself through this while it is being typed in, and gives null afterwards. */
export const KeepInViewContext = createContext<(field: View | null) => void>(() => undefined);

/** A scrolling area that keeps the field being typed in, with its label and problem, above the keyboard. */
export function FieldScroller({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const typedIn = useRef<View>(null);
  const inView = useRef({ top: 0, height: Infinity });

  function reveal(): void {
    if (!content.current) return;
    typedIn.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const showsFoot = top + height + space.x3 - inView.current.height;
      const showsHead = top - space.x3;
      scroller.current?.scrollTo({ y: Math.min(Math.max(inView.current.top, showsFoot), showsHead), animated: false });
    });
  }

  function keepInView(field: View | null): void {
    typedIn.current = field;
    reveal();
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="always"
      persistentScrollbar
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (inView.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        inView.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, style]}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
