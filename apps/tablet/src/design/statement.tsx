import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Emblem, type EmblemProps } from "./emblem";
import { Text } from "./text";
import { space } from "./theme";
import { useShape } from "./use-shape";

interface StatementProps extends Omit<EmblemProps, "size"> {
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** The one thing that a card has to say, large, centred and read out. */
export function Statement({ title, detail, children, ...emblem }: StatementProps): ReactNode {
  const { isShort } = useShape();
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${detail ?? ""}`), [title, detail]);
  return (
    <View style={styles.statement}>
      <Emblem {...emblem} size={isShort ? 72 : 112} />
      <Text role="heading" kind={isShort ? "title" : "hero"} centred>
        {title}
      </Text>
      {detail !== undefined && (
        <Text kind={isShort ? "body" : "lead"} ink="neutralMuted" centred>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.x3 },
});
