import type { PlatformFiles } from "@/lib/updates/manifest";
import type { AppExport } from "@/lib/updates/releases";

/** A few bytes in place of the app, for tests that don't need the minutes that bundling takes. */
export function tinyExport(serverUrl: string, runtimeVersion: string, code: string = "start()"): AppExport {
  const filesFor = (platform: string): PlatformFiles => ({
    bundle: {
      bytes: Buffer.from(`${code} // ${platform}`),
      extension: "bundle",
      contentType: "application/javascript",
    },
    assets: [{ bytes: Buffer.from("a font"), extension: "otf", contentType: "font/otf" }],
  });
  return { serverUrl, appConfig: { runtimeVersion }, files: { ios: filesFor("ios"), android: filesFor("android") } };
}
