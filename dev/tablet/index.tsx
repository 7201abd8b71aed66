import "@expo/metro-runtime";
import { prepareZXingModule } from "barcode-detector";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import barcodeReader from "zxing-wasm/reader/zxing_reader.wasm";
import type { Platform } from "~/lib/platform";
import { Root } from "~/root";
import { createBrowserUpdater } from "./browser-updater";

// Left alone, the barcode reader would fetch itself from a CDN.
prepareZXingModule({ overrides: { locateFile: () => barcodeReader } });

/** A setting from the page's query, which holds for this tablet until it is told otherwise. */
function rememberedSetting(name: string): string | null {
  const asked = new URLSearchParams(window.location.search).get(name);
  if (asked) localStorage.setItem(`dev.${name}`, asked);
  return localStorage.getItem(`dev.${name}`);
}

// `?server=` points at another server, such as the fake one. `?runtime=` asks for that version's updates.
const serverUrl = rememberedSetting("server") ?? process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000";

const platform: Platform = {
  serverUrl,
  // A browser has no keychain.
  secrets: {
    getItem: async (key) => localStorage.getItem(`secret.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secret.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secret.${key}`),
  },
  updater: createBrowserUpdater(serverUrl, rememberedSetting("runtime")),
  onUncaughtError(listener) {
    // The browser's own warnings come the same way, with no error attached.
    const hear = ({ error }: ErrorEvent): void => error && listener(error);
    window.addEventListener("error", hear);
    return (): void => window.removeEventListener("error", hear);
  },
};

registerRootComponent((): ReactNode => <Root platform={platform} />);
