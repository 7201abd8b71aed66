import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { NARROW, Page, Panes } from "~/design/surfaces";
import { HandheldScanner } from "~/features/scanner/handheld-scanner";
import { ScannerCard } from "~/features/scanner/scanner-card";
import { useCameraAccess } from "~/features/scanner/use-camera-access";
import { VenueBanner } from "~/features/venue/venue-banner";
import { NewcomerCode } from "./newcomer-code";
import { useVisit, useVisitState } from "./use-visit";
import { routeOf } from "./visit/steps";

/** The camera stays up beside Home and every result, so the next guest never waits for the last one's to go. */
export function KioskFrame({ children }: { children: ReactNode }): ReactNode {
  const visit = useVisit();
  const camera = useCameraAccess();
  const route = useVisitState(({ step }) => routeOf(step));
  const turn = useVisitState(({ serial, step }) => `${serial} ${step.name}`);
  const newcomer = useVisitState((state) => (route === "result" ? state.newcomer : undefined));

  const isScanning = route === "home" || route === "result";
  const showsCamera = isScanning && !newcomer && camera.state !== "unavailable";
  const hasOneCard = route === "terms" || (isScanning && !showsCamera && !newcomer);
  const scan = (qrCode: string): void => void visit.identify({ qrCode });
  return (
    <Page style={hasOneCard && NARROW}>
      <VenueBanner />
      <Panes>
        {showsCamera && <ScannerCard title="Scan your code" camera={camera} onScan={scan} />}
        {newcomer && <NewcomerCode {...newcomer} />}
        <View style={styles.route}>{children}</View>
      </Panes>
      {isScanning && <HandheldScanner turn={turn} onScan={scan} />}
    </Page>
  );
}

const styles = StyleSheet.create({ route: { flex: 1 } });
