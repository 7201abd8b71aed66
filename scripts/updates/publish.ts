import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { publishRelease } from "@/lib/updates/releases";
import { checkDatabase } from "@/lib/upkeep/health";
import { requireSetting } from "../command";
import { runDatabaseCommand } from "../database-command";
import { TABLET_FOLDER } from "./expo-cli";
import { exportApp } from "./export-app";
import { loadSigner } from "./signing-files";

await runDatabaseCommand(async () => {
  const { values } = parseArgs({
    options: {
      note: { type: "string", default: "" },
      "keep-in": { type: "string", default: join(TABLET_FOLDER, ".expo", "releases") },
      "no-bytecode": { type: "boolean" },
    },
  });
  const serverUrl = requireSetting("EXPO_PUBLIC_API_URL");
  const sign = await loadSigner();
  await checkDatabase();

  const archive = resolve(values["keep-in"]);
  await mkdir(archive, { recursive: true });
  const folder = await mkdtemp(join(archive, "unpublished-"));
  try {
    console.log(`Bundling the app for ${serverUrl}. This takes a few minutes.`);
    const exported = await exportApp(serverUrl, folder, !values["no-bytecode"]);
    const { id, runtimeVersion } = await publishRelease(exported, sign, values.note);
    console.log(`Published release ${id} for runtime version ${runtimeVersion}.`);
    await rename(folder, join(archive, id));
    console.log(`Its source maps are in ${join(archive, id)}.`);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
});
