import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Shell } from "~/features/shell/shell";
import { FIXED_STACK } from "~/lib/fixed-stack";
import { useTablet } from "~/lib/tablet";

/** The pairing decides which routes exist, so no link or back step can lead out of a role. */
export default function RootLayout(): ReactNode {
  const role = useStore(useTablet().device.store, ({ config }) => config?.role);
  return (
    <Shell>
      <Stack screenOptions={FIXED_STACK}>
        <Stack.Protected guard={role === undefined}>
          <Stack.Screen name="index" />
        </Stack.Protected>
        <Stack.Protected guard={role === "unassigned"}>
          <Stack.Screen name="waiting" />
        </Stack.Protected>
        <Stack.Protected guard={role === "kiosk"}>
          <Stack.Screen name="(kiosk)" />
        </Stack.Protected>
        <Stack.Protected guard={role === "kitchen"}>
          <Stack.Screen name="(kitchen)/board" />
        </Stack.Protected>
        <Stack.Protected guard={role === "scoreboard"}>
          <Stack.Screen name="(scoreboard)/scores" />
        </Stack.Protected>
      </Stack>
    </Shell>
  );
}
