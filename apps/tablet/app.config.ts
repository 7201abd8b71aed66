/// <reference types="node" />
import type { ConfigContext, ExpoConfig } from "expo/config";
import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { relative, resolve } from "node:path";

function readServerUrl(): URL {
  const address = process.env.EXPO_PUBLIC_API_URL ?? "";
  // Socket.IO would take a path for a namespace.
  if (!/^https?:\/\/[^\s/?#]+\/?$/.test(address)) {
    throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, with no path, such as https://example.com.");
  }
  return new URL(address);
}

/** With no certificate to check them against, the app takes no updates at all. */
function updatesFrom(server: URL, projectRoot: string): ExpoConfig["updates"] {
  const named = process.env.UPDATES_CERTIFICATE;
  const certificate = resolve(projectRoot, named ?? "update-certificate.pem");
  const hasCertificate = named === undefined ? existsSync(certificate) : named !== "";
  if (!hasCertificate) return { enabled: false };
  return {
    url: new URL("/updates/manifest", server).href,
    // The app looks for updates itself, so that starting never waits on the network.
    checkAutomatically: "ON_ERROR_RECOVERY",
    codeSigningCertificate: relative(projectRoot, certificate),
    codeSigningMetadata: { keyid: "root", alg: "rsa-v1_5-sha256" },
  };
}

/** Changes with any native library, so that an update never reaches a build that lacks the native code that it needs. */
function nativeLibrariesHash(projectRoot: string): string {
  const load = createRequire(resolve(projectRoot, "package.json"));
  const hasNativeCode = (name: string): boolean =>
    (load.resolve.paths(name) ?? []).some((modules) => existsSync(resolve(modules, name, "android")));
  const added = Object.keys(load("./package.json").dependencies).filter(hasNativeCode);
  const libraries = ["react-native", "expo-modules-core", ...added].sort();
  return hash("sha1", libraries.map((name) => `${name}@${load(`${name}/package.json`).version}`).join()).slice(0, 8);
}

/** Adds to app.json whatever depends on the server that the app is built for. */
export default function configure({ config, projectRoot }: ConfigContext): Partial<ExpoConfig> {
  // Expo's command line loads this file itself, but the step that expo-updates adds to Xcode and Gradle doesn't.
  const settingsFile = resolve(projectRoot, ".env.local");
  if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);

  const server = readServerUrl();
  const isPlainHttp = server.protocol === "http:";
  return {
    ...config,
    runtimeVersion: `${config.version}-${nativeLibrariesHash(projectRoot)}`,
    updates: updatesFrom(server, projectRoot),
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios?.infoPlist,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: isPlainHttp },
        // Such a server is on the venue's own network, which iPadOS asks about by itself.
        ...(isPlainHttp && { NSLocalNetworkUsageDescription: "Your venue's Houselights server is on this network." }),
      },
    },
    plugins: [...(config.plugins ?? []), ["expo-build-properties", { android: { usesCleartextTraffic: isPlainHttp } }]],
  };
}
