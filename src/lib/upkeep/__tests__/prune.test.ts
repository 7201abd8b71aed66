import { DAY } from "@houselights/core/common/time";
import { expect, vi } from "vitest";
import { test } from "@dev/testing/fixtures";
import { tinyExport } from "@dev/testing/releases";
import { db } from "@/lib/runtime/runtime";
import { askForUpdate, downloadAsset } from "@/lib/updates/__tests__/update-client";
import { publishRelease, rollBackTo } from "@/lib/updates/releases";
import { contentsOf, fillEveryTable } from "./filled-database";

vi.setConfig({ testTimeout: 120_000 });

const SHORT_LIVED = [
  "ErrorTally",
  "Invitation",
  "PairingCode",
  "Registration",
  "ResetLink",
  "Session",
  "Verification",
  "rate_limits",
];

test("what is only needed for a while goes in the end, and nothing else does", async ({ server, venue }) => {
  const contents = await fillEveryTable(server, venue);
  await server.runChores();
  expect(await contentsOf(server.databaseUrl)).toEqual(contents);

  server.clock.advance(400 * DAY);
  await server.runChores();
  const emptied = Object.fromEntries(SHORT_LIVED.map((table) => [table, []]));
  expect(await contentsOf(server.databaseUrl)).toEqual({ ...contents, ...emptied });
});

test("after 90 days only the ten newest releases are kept, with every file that they use", async ({ server }) => {
  const [runtimeVersion, sign] = ["2", () => "c2lnbmVk"];
  const releases = [];
  for (let n = 0; n < 11; n += 1) {
    releases.push(await publishRelease(tinyExport(server.url, runtimeVersion, `release(${n})`), sign, ""));
  }
  await rollBackTo(releases[0], sign);
  const files = await db().releaseAsset.count();
  async function keptAfter(days) {
    server.clock.advance(days * DAY);
    await server.runChores();
    return [await db().release.count({ where: { runtimeVersion } }), await db().releaseAsset.count()];
  }

  expect(await keptAfter(89)).toEqual([12, files]);
  // The second release's two bundles go. The first one's are live again.
  expect(await keptAfter(2)).toEqual([10, files - 2]);
  const { manifest } = await askForUpdate(server.url, { runtimeVersion, platform: "ios" });
  expect(String(await downloadAsset(manifest.launchAsset))).toBe("release(0) // ios");
});
