import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test as base } from "@dev/testing/fixtures";
import { tinyExport } from "@dev/testing/releases";
import { db } from "@/lib/runtime/runtime";
import { publishRelease, rollBackTo, rollBackToBuiltIn } from "../releases";
import { askForUpdate, downloadAsset } from "./update-client";

const sign = () => "c2lnbmVk";

const test = base.extend({
  app: ({ server }, provide) => {
    server.clock.reset();
    const runtimeVersion = randomUUID();
    return provide({
      runtimeVersion,
      publish: (code, signer = sign) => publishRelease(tinyExport(server.url, runtimeVersion, code), signer, ""),
      ask: (asking) => askForUpdate(server.url, { runtimeVersion, ...asking }),
    });
  },
});

test("each platform gets its own bundle of the newest release", async ({ app }) => {
  const first = await app.publish("first()");
  await app.publish("second()");

  for (const platform of ["ios", "android"]) {
    const { manifest } = await app.ask({ platform, runningId: first.id });
    expect(String(await downloadAsset(manifest.launchAsset))).toBe(`second() // ${platform}`);
  }
});

test("a release is newer than the last, even from a machine whose clock is behind", async ({ app, server }) => {
  const first = await app.publish("first()");
  server.clock.set("2020-01-01T00:00:00Z");
  const second = await app.publish("second()");

  const { manifest } = await app.ask();
  expect(manifest.id).toBe(second.id);
  expect(Date.parse(manifest.createdAt)).toBeGreaterThan(first.createdAt.getTime());
});

test("a publish that fails between the platforms changes nothing", async ({ app }) => {
  const { id } = await app.publish("good()");
  const countRows = () => Promise.all([db().release.count(), db().releasePart.count(), db().releaseAsset.count()]);
  const before = await countRows();
  let signed = 0;

  await expect(
    app.publish("half()", () => {
      if (++signed === 2) throw new Error("Lost the key");
      return sign();
    }),
  ).rejects.toThrow("Lost the key");

  expect(await countRows()).toEqual(before);
  expect((await app.ask()).manifest.id).toBe(id);
});

test("a rollback to something that isn't there is refused", async ({ app }) => {
  await expect(rollBackTo({ id: randomUUID() }, sign)).rejects.toThrow("doesn't exist");
  await expect(rollBackToBuiltIn(app.runtimeVersion, sign)).rejects.toThrow("Nothing has been published");
  expect(await app.ask()).toBeNull();

  await app.publish();
  await expect(rollBackTo(await rollBackToBuiltIn(app.runtimeVersion, sign), sign)).rejects.toThrow("no code");
});

test("a file is sent compressed only to a client that can take that", async ({ app }) => {
  await app.publish();
  const { launchAsset } = (await app.ask()).manifest;
  const encodingFor = async (accepted) =>
    (await fetch(launchAsset.url, { headers: { "accept-encoding": accepted } })).headers.get("content-encoding");

  expect(await encodingFor("zstd, br, gzip")).toBe("gzip");
  expect(await encodingFor("identity")).toBeNull();
  await downloadAsset(launchAsset, { "accept-encoding": "identity" });
});

test("a request that can't be answered says why", async ({ server }) => {
  const ask = (headers) => fetch(`${server.url}/updates/manifest`, { headers });

  const unknownPlatform = await ask({ "expo-platform": "web", "expo-runtime-version": "1" });
  expect(unknownPlatform.status).toBe(400);
  expect((await unknownPlatform.json()).error.message).toContain("expo-platform");
  expect((await ask({ "expo-platform": "ios" })).status).toBe(400);
  expect((await fetch(`${server.url}/updates/assets/unknown`)).status).toBe(404);
  expect((await fetch(`${server.url}/updates/assets/%00`)).status).toBe(404);
});

test("a venue's credentials can't publish", async ({ server, venue }) => {
  const headers = { authorization: `Bearer ${venue.apiKey}`, cookie: venue.cookie };
  for (const path of ["/updates/manifest", "/updates/assets/abc"]) {
    expect((await fetch(server.url + path, { method: "POST", headers, body: "{}" })).status).toBe(404);
  }
});
