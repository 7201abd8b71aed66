import { type BarcodeSettings, CameraView } from "expo-camera";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Card } from "~/design/surfaces";
import { dark, radius } from "~/design/theme";
import { createSightingFilter } from "./showings";
import type { CameraAccess } from "./use-camera-access";

// Cards from a venue's earlier system often carry a striped barcode.
const CODES: BarcodeSettings = { barcodeTypes: ["qr", "code128", "code39", "ean13", "codabar"] };
const CORNERS = "M20 36v-9a7 7 0 0 1 7-7h9M64 20h9a7 7 0 0 1 7 7v9M80 64v9a7 7 0 0 1-7 7h-9M36 80h-9a7 7 0 0 1-7-7v-9";

interface ScannerCardProps {
  title: string;
  camera: CameraAccess;
  /** Called once for each showing of a code. */
  onScan: (code: string) => void;
}

export function ScannerCard({ title, camera, onScan }: ScannerCardProps): ReactNode {
  const [isNewShowing] = useState(createSightingFilter);
  // The camera can hold on to the first callback that it was given.
  const latestOnScan = useRef(onScan);
  useEffect(() => {
    latestOnScan.current = onScan;
  });

  return (
    <Card title={title} aside>
      <View aria-hidden style={styles.viewfinder}>
        {camera.state === "ready" && (
          <CameraView
            facing="front"
            barcodeScannerSettings={CODES}
            onBarcodeScanned={(seen) => isNewShowing(seen, Date.now()) && latestOnScan.current(seen.data)}
            onCameraReady={camera.onStarted}
            onMountError={camera.onFailed}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={CORNERS} fill="none" stroke={dark.fg.neutral} strokeWidth={1.5} strokeLinecap="round" />
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: 120,
    borderRadius: radius.r3,
    overflow: "hidden",
    backgroundColor: dark.bg.layerFill,
  },
});
