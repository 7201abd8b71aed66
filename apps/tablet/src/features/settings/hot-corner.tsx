import { SECOND } from "@houselights/core/common/time";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Keyboard, Pressable, StyleSheet } from "react-native";
import { useStaffAccess, useStaffPlace } from "./use-staff-access";

const HOLD_TIME = 3 * SECOND;

/** The unmarked corner that staff hold to reach Settings. */
export function HotCorner(): ReactNode {
  const { askForPin } = useStaffAccess();
  const isOpen = useStaffPlace() !== undefined;

  // Settings goes on top of the role's route, which keeps its state. Closing it removes its route.
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    router.push("/pin");
  }, [isOpen]);

  if (isOpen) return null;
  return (
    <Pressable
      role="button"
      aria-label="Staff settings"
      accessibilityHint="Hold for three seconds"
      accessibilityActions={[{ name: "longpress", label: "Enter the staff PIN" }]}
      onAccessibilityAction={askForPin}
      delayLongPress={HOLD_TIME}
      onLongPress={askForPin}
      style={styles.corner}
    />
  );
}

const styles = StyleSheet.create({ corner: { position: "absolute", top: 0, left: 0, width: 64, height: 64 } });
