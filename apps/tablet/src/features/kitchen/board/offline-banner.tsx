import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Text } from "~/design/text";
import { dark, radius, space } from "~/design/theme";
import { useIsOffline } from "~/lib/tablet";
import { useBoard } from "../use-kitchen";

const ADVICE = "Keep bumping. Ask the till about new orders.";

/** It sits below the cards, so that none moves from under a finger when the network comes and goes. */
export function OfflineBanner(): ReactNode {
  const isOffline = useIsOffline();
  const { queuedTaps, isSaving, isStalled } = useBoard((board) => board);
  const isShown = isOffline || isStalled;
  useEffect(() => {
    if (isShown) AccessibilityInfo.announceForAccessibility(`Offline. ${ADVICE}`);
  }, [isShown]);
  if (!isShown) return null;
  return (
    <View role="alert" aria-busy={isSaving} style={styles.banner}>
      <WifiOff size={28} color={dark.fg.warningContrast} />
      <Text kind="heading" ink="warningContrast" tabular>
        Offline · {queuedTaps} queued
      </Text>
      <Text kind="label" ink="warningContrast" style={styles.advice}>
        {ADVICE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.x3,
    paddingHorizontal: space.x4,
    paddingVertical: space.x2,
    borderRadius: radius.r3_5,
    borderWidth: 2,
    borderColor: dark.stroke.warningSolid,
    backgroundColor: dark.bg.warningWeak,
  },
  advice: { flex: 1, textAlign: "right" },
});
