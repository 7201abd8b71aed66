import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { NARROW, Page, Panes } from "~/design/surfaces";
import { ScannerCard } from "~/features/scanner/scanner-card";
import { useCameraAccess } from "~/features/scanner/use-camera-access";
import { VenueBanner } from "~/features/venue/venue-banner";
import { useVisit } from "./use-visit";

/** The camera stays up beside Home and every result, so the next guest never waits for the last one's to go. */
export function KioskFrame({ children }: { children: ReactNode }): ReactNode {
  const visit = useVisit();
  const camera = useCameraAccess();
  const hasCamera = camera.state !== "unavailable";
  return (
    <Page style={!hasCamera && NARROW}>
      <VenueBanner />
      <Panes>
        {hasCamera && (
          <ScannerCard title="Scan your code" camera={camera} onScan={(qrCode) => visit.identify({ qrCode })} />
        )}
        <View style={styles.route}>{children}</View>
      </Panes>
    </Page>
  );
}

const styles = StyleSheet.create({ route: { flex: 1 } });
