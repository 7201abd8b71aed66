import "@expo/metro-runtime";
import { prepareZXingModule } from "barcode-detector";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import barcodeReader from "zxing-wasm/reader/zxing_reader.wasm";
import type { Platform } from "~/lib/platform";
import { Root } from "~/root";
import { browserUpdater } from "./browser-updater";

// Left alone, the barcode reader would fetch itself from a CDN.
prepareZXingModule({ overrides: { locateFile: () => barcodeReader } });

/** `?server=` points this tablet at another server, such as the fake one, until it is told otherwise. */
function chooseServer(): string {
  const asked = new URLSearchParams(window.location.search).get("server");
  if (asked) localStorage.setItem("dev.server", asked);
  return localStorage.getItem("dev.server") ?? process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000";
}

const platform: Platform = {
  serverUrl: chooseServer(),
  // A browser has no keychain.
  secrets: {
    getItem: async (key) => localStorage.getItem(`secret.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secret.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secret.${key}`),
  },
  updater: browserUpdater,
};

registerRootComponent((): ReactNode => <Root platform={platform} />);
