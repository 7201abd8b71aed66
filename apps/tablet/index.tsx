import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { expoUpdater } from "~/lib/native/expo-updater";
import { secureStore } from "~/lib/native/secure-store";
import { onUncaughtError } from "~/lib/native/uncaught-errors";
import type { Platform } from "~/lib/platform";
import { Root } from "~/root";

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address.");

const platform: Platform = { serverUrl, secrets: secureStore, updater: expoUpdater, onUncaughtError };

registerRootComponent((): ReactNode => <Root platform={platform} />);
