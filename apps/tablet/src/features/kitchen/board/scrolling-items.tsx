import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "~/design/button";
import { TOUCH_TARGET } from "~/design/theme";

/** A ticket's lines. When they don't all fit, a bar says so and turns the page. */
export function ScrollingItems({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [room, setRoom] = useState(Infinity);
  const [height, setHeight] = useState(0);
  const [offset, setOffset] = useState(0);

  const inView = room - TOUCH_TARGET;
  const hasMoreBelow = offset + inView < height - 2;
  const turnPage = (): void =>
    scroller.current?.scrollTo({ y: hasMoreBelow ? offset + inView * 0.8 : 0, animated: false });

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, measured) => setHeight(measured)}
      >
        {children}
      </ScrollView>
      {height > room + 1 && (
        <Button
          look={hasMoreBelow ? "contrast" : "grey"}
          icon={hasMoreBelow ? ChevronDown : ChevronUp}
          label={hasMoreBelow ? "More below" : "More above"}
          onPress={turnPage}
          style={styles.bar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, bar: { minHeight: TOUCH_TARGET, borderRadius: 0 } });
