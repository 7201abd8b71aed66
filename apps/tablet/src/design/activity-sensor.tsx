import { createContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** The on-screen keyboard's touches never reach the app's views, so a text field reports typing through this. */
export const ActivityContext = createContext<() => void>(() => undefined);

/** Notices every touch inside it, without taking any. */
export function ActivitySensor({ onActivity, children }: { onActivity: () => void; children: ReactNode }): ReactNode {
  function notice(): boolean {
    onActivity();
    return false;
  }
  return (
    <View style={StyleSheet.absoluteFill} onStartShouldSetResponderCapture={notice}>
      <ActivityContext value={onActivity}>{children}</ActivityContext>
    </View>
  );
}
