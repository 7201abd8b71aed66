import type { ExpoConfig } from "expo/config";
import { withAndroidManifest } from "expo/config-plugins";

const OPTIONAL = ["camera", "camera.autofocus", "wifi"].map((feature) => `android.hardware.${feature}`);

/** Google Play reads a permission as a need for its hardware, but a wired kitchen display with no camera works well. */
export default function withOptionalHardware(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const features = (mod.modResults.manifest["uses-feature"] ??= []);
    for (const name of OPTIONAL) {
      if (features.some(({ $ }) => $["android:name"] === name)) continue;
      features.push({ $: { "android:name": name, "android:required": "false" } });
    }
    return mod;
  });
}
