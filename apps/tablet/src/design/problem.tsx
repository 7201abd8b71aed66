import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Text } from "./text";

/** What went wrong, in red and read out. With no message it takes no room. */
export function Problem({ message, centred }: { message: string | undefined; centred?: boolean }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" kind="label" ink="critical" centred={centred} style={{ width: "100%" }}>
      {message}
    </Text>
  );
}
