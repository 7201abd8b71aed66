import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { type Tint, tintColours, usePalette } from "./theme";

export interface EmblemProps {
  icon: LucideIcon | "spinner";
  tint: Tint;
  size?: number;
}

/** An icon in a soft tinted tile. */
export function Emblem({ icon: Icon, tint, size = 56 }: EmblemProps): ReactNode {
  const { fill, ink } = tintColours(usePalette(), tint);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor: fill }]}
    >
      {Icon === "spinner" ? <ActivityIndicator size="large" color={ink} /> : <Icon size={size / 2} color={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
