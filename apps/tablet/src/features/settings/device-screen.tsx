import { formatDateTime } from "@houselights/core/venues/formats";
import { SCREEN_ROLE_NAMES } from "@houselights/core/venues/permissions";
import { useNetworkState } from "expo-network";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "~/design/button";
import { Card } from "~/design/surfaces";
import { Tag } from "~/design/tag";
import { Text } from "~/design/text";
import { light, space } from "~/design/theme";
import { deviceInfo } from "~/lib/device-info";
import { useConfig, useIsOffline, useTablet } from "~/lib/tablet";
import { useNow } from "~/lib/use-now";

function ConnectionTag(): ReactNode {
  const { isConnected } = useNetworkState();
  if (!useIsOffline()) return <Tag tint="positive" label="Connected" />;
  return <Tag tint="critical" label={isConnected === false ? "No network" : "Can't reach the server"} />;
}

export function DeviceScreen(): ReactNode {
  const { platform } = useTablet();
  const { name, venueName, role, station, region } = useConfig();
  const { model, os, appVersion } = deviceInfo();
  const facts = {
    Connection: <ConnectionTag />,
    Name: name,
    Role: [SCREEN_ROLE_NAMES[role], station?.name].filter(Boolean).join(", "),
    Venue: venueName,
    "Venue's time": formatDateTime(useNow(), region),
    Server: platform.serverUrl,
    Tablet: `${model}, ${os}`,
    "App version": appVersion,
  };
  return (
    <Card
      title="This screen"
      buttons={<Button icon={RotateCw} label="Restart the app" onPress={platform.updater.restart} />}
    >
      <View>
        {Object.entries(facts).map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Text ink="neutralMuted">{label}</Text>
            {typeof value === "string" ? <Text style={styles.value}>{value}</Text> : value}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.x6,
    paddingVertical: space.x3_5,
    borderTopWidth: 1,
    borderColor: light.stroke.neutralMuted,
  },
  value: { flex: 1, textAlign: "right" },
});
