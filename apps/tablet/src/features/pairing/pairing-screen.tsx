import { counted } from "@houselights/core/common/wording";
import { formatPairingCode, normalisePairingCode, PAIRING_CODE_LENGTH } from "@houselights/core/screens/pairing-code";
import CameraOff from "lucide-react-native/icons/camera-off";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Button } from "~/design/button";
import { Card, NARROW, Page, Panes } from "~/design/surfaces";
import { Tag } from "~/design/tag";
import { TextBox } from "~/design/text-box";
import { TEXT_STYLES } from "~/design/theme";
import { ScannerCard } from "~/features/scanner/scanner-card";
import { useCameraAccess } from "~/features/scanner/use-camera-access";
import { ProductBanner } from "~/features/venue/venue-banner";
import { oncePerTablet, useTablet } from "~/lib/tablet";
import { useLockedSeconds } from "~/lib/use-locked-seconds";
import { createPairingEntry, type PairingEntry } from "./pairing-entry";
import { PairingSteps } from "./pairing-steps";

const pairingEntryOf = oncePerTablet(createPairingEntry);

function CodeBox({ entry }: { entry: PairingEntry }): ReactNode {
  const { busy, problem } = useStore(entry.store);
  const lockedSeconds = useLockedSeconds(entry.limit);
  const [code, setCode] = useState("");
  const canSubmit = code.length === PAIRING_CODE_LENGTH && lockedSeconds === 0;
  const submit = (): void => void (canSubmit && entry.submit(code));
  return (
    <TextBox
      label="Pairing code"
      placeholder="XXXX-XXXX"
      value={formatPairingCode(code)}
      onChangeText={(typed) => setCode(normalisePairingCode(typed).slice(0, PAIRING_CODE_LENGTH))}
      onSubmitEditing={submit}
      autoCapitalize="characters"
      returnKeyType="go"
      readOnly={lockedSeconds > 0}
      problem={lockedSeconds > 0 ? `Too many wrong codes. Try again in ${counted(lockedSeconds, "second")}.` : problem}
      button={
        <Button look="brand" label="Pair" busy={busy} disabled={!canSubmit} onPress={submit} style={styles.pair} />
      }
      style={styles.code}
    />
  );
}

export function PairingScreen(): ReactNode {
  const entry = pairingEntryOf(useTablet());
  const camera = useCameraAccess();
  const hasCamera = camera.state !== "unavailable";
  return (
    <Page style={!hasCamera && NARROW}>
      <ProductBanner />
      <Panes>
        {hasCamera && <ScannerCard title="Scan the code" camera={camera} onScan={entry.submit} />}
        <Card title="Pair this screen">
          <CodeBox entry={entry} />
          {!hasCamera && (
            <Tag
              tint="neutral"
              icon={CameraOff}
              label="The camera is off. Type the code, or allow the camera in this tablet's settings."
            />
          )}
          <PairingSteps />
        </Card>
      </Panes>
    </Page>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: TEXT_STYLES.title.fontFamily, fontSize: TEXT_STYLES.title.fontSize, letterSpacing: 4 },
  pair: { minWidth: 128 },
});
