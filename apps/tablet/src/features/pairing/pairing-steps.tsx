import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import QrCode from "lucide-react-native/icons/qr-code";
import TabletSmartphone from "lucide-react-native/icons/tablet-smartphone";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Emblem } from "~/design/emblem";
import { RowWords } from "~/design/option-row";
import { light, space } from "~/design/theme";

const STEPS = [
  { icon: LayoutDashboard, title: "Get a code", detail: "In the dashboard, open Screens and choose “Pair a screen”." },
  { icon: QrCode, title: "Enter it here", detail: "Show it to the camera, or type it above." },
  { icon: TabletSmartphone, title: "Give it a job", detail: "Check-in kiosk, kitchen display or scoreboard." },
];

export function PairingSteps(): ReactNode {
  return (
    <View style={styles.steps}>
      {STEPS.map(({ icon, ...words }) => (
        <View key={words.title} style={styles.step}>
          <Emblem icon={icon} tint="brand" />
          <RowWords {...words} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexGrow: 1, marginTop: space.x3 },
  step: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.x5,
    paddingVertical: space.x3,
    borderTopWidth: 1,
    borderColor: light.stroke.neutralMuted,
  },
});
