import { useKeepAwake } from "expo-keep-awake";
import { addNetworkStateListener } from "expo-network";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useTransition } from "react";
import { useStore } from "zustand";
import { ActivitySensor } from "~/design/activity-sensor";
import { useAppFonts } from "~/design/use-app-fonts";
import { KitchenKeeper } from "~/features/kitchen/kitchen-keeper";
import { ScoreboardKeeper } from "~/features/scoreboard/scoreboard-keeper";
import { Upkeep } from "~/features/upkeep/upkeep";
import { useTablet } from "~/lib/tablet";

/** Starts the tablet, and holds whatever goes on in every role. */
export function Shell({ children }: { children: ReactNode }): ReactNode {
  const { device, activity } = useTablet();
  const hasFonts = useAppFonts();
  const isReady = useStore(device.store, ({ phase }) => phase !== "starting") && hasFonts;
  const [, startTransition] = useTransition();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    // In a transition, storage that can't be read reaches the crash guard, which restarts with the pairing intact.
    startTransition(device.start);
    // The system's word on the network only prompts a new try. The socket says what is true.
    const watching = addNetworkStateListener(({ isConnected }) => {
      if (isConnected !== device.link.socket.connected) device.link.redial();
    });
    return (): void => {
      watching.remove();
      device.link.close();
    };
  }, [device]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <ActivitySensor onActivity={activity.touch}>
      <StatusBar hidden />
      {isReady && children}
      <KitchenKeeper />
      <ScoreboardKeeper />
      <Upkeep />
    </ActivitySensor>
  );
}
