import { TABLET_PLATFORMS } from "@houselights/core/updates/schemas";
import { lookup } from "mrmime";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import type { ExportedFile, PlatformFiles } from "@/lib/updates/manifest";
import type { AppExport } from "@/lib/updates/releases";
import { runExpo } from "./expo-cli";

const listingSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string(), ext: z.string() })),
});
const metadataSchema = z.object({ fileMetadata: z.record(z.enum(TABLET_PLATFORMS), listingSchema) });
const appConfigSchema = z.looseObject({ runtimeVersion: z.string() });

async function readListed(folder: string, { bundle, assets }: z.output<typeof listingSchema>): Promise<PlatformFiles> {
  const read = async (path: string, extension: string, type: string | undefined): Promise<ExportedFile> => ({
    bytes: await readFile(join(folder, path)),
    extension,
    contentType: type ?? "application/octet-stream",
  });
  return {
    bundle: await read(bundle, "bundle", "application/javascript"),
    assets: await Promise.all(assets.map(({ path, ext }) => read(path, ext, lookup(ext)))),
  };
}

/** Bundles the app for both platforms into a folder, with its source maps, and reads the result. */
export async function exportApp(serverUrl: string, folder: string, bytecode: boolean): Promise<AppExport> {
  const settings = { EXPO_PUBLIC_API_URL: serverUrl };
  const appConfig = appConfigSchema.parse(JSON.parse(await runExpo(["config", "--type=public", "--json"], settings)));
  // Without --clear, Metro's cache could hold another server's address.
  await runExpo(
    ["export", "--clear", "--source-maps", "--output-dir", folder, ...(bytecode ? [] : ["--no-bytecode"])],
    settings,
  );

  const { fileMetadata } = metadataSchema.parse(JSON.parse(await readFile(join(folder, "metadata.json"), "utf8")));
  return {
    serverUrl,
    appConfig,
    files: { ios: await readListed(folder, fileMetadata.ios), android: await readListed(folder, fileMetadata.android) },
  };
}
