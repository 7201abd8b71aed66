import { existsSync } from "node:fs";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { beforeAll, expect, onTestFinished, test, vi } from "vitest";
import configure from "../../apps/tablet/app.config";
import { runExpo, TABLET_FOLDER } from "../updates/expo-cli";

const CERTIFICATE = "the certificate's text";

/** What `expo prebuild` would write into the two native projects. */
async function introspect(settings) {
  const config = JSON.parse(await runExpo(["config", "--type=introspect", "--json"], settings));
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const metaData = application["meta-data"].map(({ $ }) => [$["android:name"].split(".").at(-1), $["android:value"]]);
  const styles = android.styles.resources.style.flatMap(({ item }) => item.map(({ $, _ }) => [$.name, _]));
  return {
    config,
    ...ios,
    manifest,
    application,
    metaData: Object.fromEntries(metaData),
    styles: Object.fromEntries(styles),
  };
}

const namesOf = (elements, { removed }) =>
  elements
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].split(".").at(-1))
    .sort();

let secure, plain;

beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), "houselights-config-"));
  const certificate = join(folder, "certificate.pem");
  await writeFile(certificate, CERTIFICATE);
  secure = await introspect({ EXPO_PUBLIC_API_URL: "https://venue.example", UPDATES_CERTIFICATE: certificate });
  plain = await introspect({ EXPO_PUBLIC_API_URL: "http://192.168.1.20:3000", UPDATES_CERTIFICATE: "" });
  return () => rm(folder, { recursive: true });
});

test("the app has its own identifiers, icons and splash", () => {
  const { config, infoPlist, styles } = secure;
  expect(config.ios).toMatchObject({ bundleIdentifier: "app.houselights.screen", supportsTablet: true });
  expect(config.android.package).toBe("app.houselights.screen");
  expect(infoPlist).toMatchObject({ CFBundleDisplayName: "Houselights", UILaunchStoryboardName: "SplashScreen" });
  expect(styles.windowSplashScreenAnimatedIcon).toBe("@drawable/splashscreen_logo");
  for (const image of [config.icon, config.android.adaptiveIcon.foregroundImage]) {
    expect(existsSync(join(TABLET_FOLDER, image))).toBe(true);
  }
});

test("it fills the screen, and Android hands it the back button", () => {
  expect(secure.infoPlist).toMatchObject({ UIRequiresFullScreen: true, UIStatusBarHidden: true });
  expect(secure.styles).toMatchObject({ expoStatusBarHidden: "true", expoNavigationBarHidden: "true" });
  expect(secure.application.$["android:enableOnBackInvokedCallback"]).toBe("false");
});

test("the camera is the only permission that it asks for", () => {
  const { infoPlist, manifest, application } = secure;
  const permissions = manifest["uses-permission"];
  expect(Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([
    "NSCameraUsageDescription",
  ]);
  // Android grants the other two at install, without asking.
  expect(namesOf(permissions, { removed: false })).toEqual(["CAMERA", "INTERNET", "MODIFY_AUDIO_SETTINGS"]);
  expect(namesOf(permissions, { removed: true })).toEqual(
    expect.arrayContaining(["READ_EXTERNAL_STORAGE", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "WRITE_EXTERNAL_STORAGE"]),
  );
  expect(namesOf(application.service, { removed: false })).toEqual([]);
  expect(application.$["android:allowBackup"]).toBe("false");
});

test("plain HTTP is allowed only in a build for a plain HTTP server", () => {
  expect(secure.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(secure.application.$["android:usesCleartextTraffic"]).toBe("false");
  expect(plain.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  expect(plain.application.$["android:usesCleartextTraffic"]).toBe("true");
});

test("ML Kit's usage reporting is removed", () => {
  const { service, receiver } = secure.application;
  expect(secure.manifest.$["xmlns:tools"]).toBe("http://schemas.android.com/tools");
  expect(namesOf([...service, ...receiver], { removed: true })).toEqual([
    "AlarmManagerSchedulerBroadcastReceiver",
    "JobInfoSchedulerService",
    "TransportBackendDiscovery",
  ]);
});

test("updates come from the build's own server, and have to be signed", () => {
  const signing = { keyid: "root", alg: "rsa-v1_5-sha256" };
  expect(secure.expoPlist).toMatchObject({
    EXUpdatesEnabled: true,
    EXUpdatesURL: "https://venue.example/updates/manifest",
    EXUpdatesRuntimeVersion: secure.config.runtimeVersion,
    EXUpdatesCheckOnLaunch: "ERROR_RECOVERY_ONLY",
    EXUpdatesCodeSigningCertificate: CERTIFICATE,
    EXUpdatesCodeSigningMetadata: signing,
  });
  expect(secure.metaData).toMatchObject({
    ENABLED: "true",
    EXPO_UPDATE_URL: "https://venue.example/updates/manifest",
    EXPO_UPDATES_CHECK_ON_LAUNCH: "ERROR_RECOVERY_ONLY",
    CODE_SIGNING_CERTIFICATE: CERTIFICATE,
    CODE_SIGNING_METADATA: JSON.stringify(signing),
  });
});

test("a build with no certificate takes no updates", () => {
  expect(plain.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(plain.metaData.ENABLED).toBe("false");
});

/** Reads the config as a native build does, with no command line around it, in a made-up project. */
async function configureProject(upgrade) {
  vi.stubEnv("EXPO_PUBLIC_API_URL", undefined);
  const projectRoot = await mkdtemp(join(tmpdir(), "houselights-project-"));
  onTestFinished(() => rm(projectRoot, { recursive: true }));
  const dependencies = { "react-native": "1", "expo-modules-core": "1", native: "1", plain: "1", ...upgrade };
  await writeFile(join(projectRoot, "package.json"), JSON.stringify({ dependencies }));
  await writeFile(join(projectRoot, ".env.local"), "EXPO_PUBLIC_API_URL=https://from-the-file.example");
  await writeFile(join(projectRoot, "update-certificate.pem"), CERTIFICATE);
  for (const [name, version] of Object.entries(dependencies)) {
    const library = join(projectRoot, "node_modules", name);
    await mkdir(join(library, name === "native" ? "android" : "lib"), { recursive: true });
    await writeFile(join(library, "package.json"), JSON.stringify({ version }));
  }
  return configure({ config: { version: "2.0.0" }, projectRoot });
}

test("a native build finds the server's address and the certificate with no shell settings", async () => {
  expect((await configureProject()).updates).toMatchObject({
    url: "https://from-the-file.example/updates/manifest",
    codeSigningCertificate: "update-certificate.pem",
  });
});

test("the runtime version changes with a native library, and not with any other", async () => {
  const { runtimeVersion } = await configureProject();
  expect(runtimeVersion).toMatch(/^2\.0\.0-/);
  expect((await configureProject({ plain: "2" })).runtimeVersion).toBe(runtimeVersion);
  expect((await configureProject({ native: "2" })).runtimeVersion).not.toBe(runtimeVersion);
});
