import { generateKeyPairSync, X509Certificate } from "node:crypto";
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import logins from "@dev/logins.json";
import { startTestServer } from "@dev/testing/server";
import { askForUpdate, CLIENT_TIME, downloadAsset } from "@/lib/updates/__tests__/update-client";
import { createSigner } from "@/lib/updates/signing";
import app from "../../apps/tablet/app.json";
import { runScript } from "./run-script";

const { version } = app.expo;
// Hermes's compiler isn't built for Linux on Arm.
const BYTECODE = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

let server, folder, settings, certificate, releaseId, runtimeVersion;

const run = (name, args = [], change = {}) => runScript(`updates/${name}`, args, { ...settings, ...change });
const ask = (asking) => askForUpdate(server.url, { runtimeVersion, certificate, ...asking });
const readExported = (path) => readFile(join(folder, "kept", releaseId, path));
const listingFor = async (platform) => JSON.parse(await readExported("metadata.json")).fileMetadata[platform];

// This is the one time that the tests bundle the app for iOS and Android.
beforeAll(async () => {
  server = await startTestServer();
  folder = await mkdtemp(join(tmpdir(), "houselights-updates-"));
  settings = {
    DATABASE_URL: server.databaseUrl,
    EXPO_PUBLIC_API_URL: server.url,
    UPDATES_PRIVATE_KEY: join(folder, "private-key.pem"),
    UPDATES_CERTIFICATE: join(folder, "certificate.pem"),
    // Metro's cache goes here, so that this server's address can't reach a real build.
    TMPDIR: folder,
  };
  await run("key");
  certificate = await readFile(settings.UPDATES_CERTIFICATE, "utf8");
  const printed = await run("publish", ["--note", "First night", "--keep-in", join(folder, "kept"), ...BYTECODE]);
  [, releaseId, runtimeVersion] = /Published release (\S+) for runtime version (\S+)\./.exec(printed);
}, 600_000);

afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

describe.each(["ios", "android"])("on %s", (platform) => {
  test("the published export arrives signed, and every file matches its hash", async () => {
    const { manifest } = await ask({ platform });
    const listing = await listingFor(platform);

    expect(manifest).toMatchObject({
      id: releaseId,
      createdAt: expect.stringMatching(CLIENT_TIME),
      runtimeVersion,
      extra: { expoClient: { name: "Houselights", version, scheme: "houselights" } },
    });
    expect((await downloadAsset(manifest.launchAsset)).equals(await readExported(listing.bundle))).toBe(true);
    await Promise.all(manifest.assets.map((asset) => downloadAsset(asset)));
    expect(manifest.assets.map(({ key, fileExtension }) => key + fileExtension)).toEqual(
      listing.assets.map(({ path, ext }) => `${basename(path)}.${ext}`),
    );
    expect(manifest.assets.map(({ contentType }) => contentType)).toEqual(
      expect.arrayContaining(["font/otf", "audio/wav"]),
    );
    expect(JSON.stringify(manifest)).not.toContain(basename(folder));
  });

  test("there is no update for a tablet that has it, or for another runtime version", async () => {
    expect(await ask({ platform, runningId: releaseId })).toBeNull();
    expect(await ask({ platform, runtimeVersion: `${version}-other` })).toBeNull();
  });

  test("the production bundle has the server's address and nothing from dev/", async () => {
    const { bundle } = await listingFor(platform);
    const { sources } = JSON.parse(await readExported(`${bundle}.map`));
    const code = await readExported(bundle);
    const ours = sources.filter((source) => !source.includes("node_modules"));
    const devStrings = ["dev.update", ...logins.venues.flatMap(({ owner, apiKey }) => [owner.email, apiKey])];

    expect(ours).toContainEqual(expect.stringContaining("lib/native/expo-updater.ts"));
    expect(ours.filter((source) => /(^|\/)(dev|e2e|__tests__|__mocks__)\//.test(source))).toEqual([]);
    expect(code.includes(server.url)).toBe(true);
    expect(devStrings.filter((text) => code.includes(text))).toEqual([]);
  });
});

test("the key is private, is for signing code, and is never overwritten", async () => {
  expect((await stat(settings.UPDATES_PRIVATE_KEY)).mode & 0o777).toBe(0o600);
  expect(new X509Certificate(certificate).keyUsage).toContain("1.3.6.1.5.5.7.3.3");

  await expect(run("key")).rejects.toThrow("already exists");
  expect(await readFile(settings.UPDATES_CERTIFICATE, "utf8")).toBe(certificate);
});

test("nothing is published with another key, an expired certificate or a failed export", async () => {
  const otherKey = join(folder, "other-key.pem");
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  await writeFile(otherKey, privateKey.export({ type: "pkcs1", format: "pem" }));
  const ownKey = await readFile(settings.UPDATES_PRIVATE_KEY, "utf8");
  const publish = (change) => run("publish", ["--keep-in", join(folder, "kept")], change);

  await expect(publish({ UPDATES_PRIVATE_KEY: otherKey })).rejects.toThrow("doesn't belong");
  await expect(publish({ EXPO_PUBLIC_API_URL: "example.com" })).rejects.toThrow("Set EXPO_PUBLIC_API_URL");
  expect(() => createSigner(ownKey, certificate, new Date("2200-01-01"))).toThrow("expired");

  expect((await ask()).manifest.id).toBe(releaseId);
  expect(await readdir(join(folder, "kept"))).toEqual([releaseId]);
}, 90_000);

test("a rollback is a signed order to run the built-in code, or an earlier release made newest", async () => {
  const original = (await ask()).manifest;

  await run("rollback", ["--to-built-in", runtimeVersion]);
  const { directive } = await ask({ runningId: releaseId });
  expect(directive).toEqual({
    type: "rollBackToEmbedded",
    parameters: { commitTime: expect.stringMatching(CLIENT_TIME) },
  });
  expect(directive.parameters.commitTime > original.createdAt).toBe(true);
  expect(await ask({ platform: "android" })).toEqual({ directive });

  await run("rollback", ["--to", releaseId]);
  const { manifest } = await ask();
  expect(manifest).toEqual({ ...original, id: manifest.id, createdAt: manifest.createdAt });
  expect(manifest.createdAt > directive.parameters.commitTime).toBe(true);
  expect((await ask({ platform: "android" })).manifest.launchAsset).not.toEqual(manifest.launchAsset);

  expect((await run("list")).trim().split("\n")).toEqual([
    expect.stringMatching(`^${manifest.id} .* live  Back to ${releaseId}$`),
    expect.stringMatching("past  Back to the built-in code$"),
    expect.stringMatching(`^${releaseId} .* past  First night$`),
  ]);
}, 90_000);
