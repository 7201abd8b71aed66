import type { RegisteredGuest } from "@houselights/core/guests/registration-schemas";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Card } from "~/design/surfaces";
import { Text } from "~/design/text";
import { space } from "~/design/theme";
import { useShape } from "~/design/use-shape";

export function NewcomerCode({ qrCode, memberNumber }: RegisteredGuest): ReactNode {
  const { isPortrait, isShort } = useShape();
  return (
    <Card title="Your code" aside>
      <View style={[styles.card, isPortrait && styles.sideBySide]}>
        <View accessible role="img" aria-label="Your QR code">
          <QRCode value={qrCode} size={isPortrait || isShort ? 190 : 280} quietZone={space.x2} />
        </View>
        <View style={styles.words}>
          <Text kind="label" ink="neutralMuted" centred>
            Member number
          </Text>
          <Text kind="title" centred tabular>
            {memberNumber}
          </Text>
          <Text ink="neutralMuted" centred>
            Take a photo, and scan it next time.
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.x6 },
  sideBySide: { flexDirection: "row" },
  words: { flexShrink: 1, gap: space.x1 },
});
