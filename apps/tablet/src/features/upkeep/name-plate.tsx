import { SECOND } from "@houselights/core/common/time";
import type { ScreenCommand } from "@houselights/core/device/socket";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Text } from "~/design/text";
import { light, radius, space } from "~/design/theme";
import { useTablet } from "~/lib/tablet";

const SHOWN_FOR = 10 * SECOND;

/** Shows the screen's name when the dashboard asks. Touches pass through it, so it interrupts nobody. */
export function NamePlate(): ReactNode {
  const { device, play } = useTablet();
  const name = useStore(device.store, ({ config }) => config?.name);
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function hear(command: ScreenCommand): void {
      if (command !== "identify") return;
      play("success");
      setShown(true);
      clearTimeout(timer);
      timer = setTimeout(() => setShown(false), SHOWN_FOR);
    }
    device.link.socket.on("command", hear);
    return (): void => {
      clearTimeout(timer);
      device.link.socket.off("command", hear);
    };
  }, [device, play]);

  if (!isShown || !name) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View role="alert" style={styles.plate}>
        <Text kind="lead" ink="neutralInverted" centred>
          This screen is
        </Text>
        <Text kind="hero" ink="neutralInverted" centred>
          {name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none", alignItems: "center", borderWidth: space.x4, borderColor: light.bg.brandSolid },
  plate: {
    minWidth: "50%",
    maxWidth: "90%",
    paddingHorizontal: space.x8,
    paddingTop: space.x4,
    paddingBottom: space.x8,
    borderBottomLeftRadius: radius.r4,
    borderBottomRightRadius: radius.r4,
    backgroundColor: light.bg.brandSolid,
  },
});
