import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

/** Tells Android's manifest merger to leave out one of the libraries' components. */
function removalOf(component: string): { $: { "android:name": string; "tools:node": "remove" } } {
  return { $: { "android:name": `com.google.android.datatransport.runtime.${component}`, "tools:node": "remove" } };
}

/**
 * On Android the camera reads codes with ML Kit, which reports its use to Google and has no switch for that.
 * Without these three components it has no destination for a report and nothing to schedule one with.
 */
export default function withoutUsageReporting(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const isOurs = ({ $ }: { $: { "android:name": string } }): boolean =>
      !$["android:name"].includes(".datatransport.");
    application.service = [
      ...(application.service ?? []).filter(isOurs),
      removalOf("backends.TransportBackendDiscovery"),
      removalOf("scheduling.jobscheduling.JobInfoSchedulerService"),
    ];
    application.receiver = [
      ...(application.receiver ?? []).filter(isOurs),
      removalOf("scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"),
    ];
    return mod;
  });
}
