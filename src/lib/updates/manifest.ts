import { hash } from "node:crypto";

export const ASSETS_PATH = "/updates/assets";

export interface ExportedFile {
  bytes: Buffer;
  /** Without the dot. */
  extension: string;
  contentType: string;
}

export interface PlatformFiles {
  bundle: ExportedFile;
  assets: ExportedFile[];
}

/** What a tablet checks a download against, and so also what a file is stored under. */
export const hashOf = ({ bytes }: ExportedFile): string => hash("sha256", bytes, "base64url");

function describeFile(file: ExportedFile, serverUrl: string): object {
  return {
    // The bundle asks for an asset by its MD5, and a tablet skips the keys that it already has.
    key: hash("md5", file.bytes),
    hash: hashOf(file),
    url: new URL(`${ASSETS_PATH}/${hashOf(file)}`, serverUrl).href,
    contentType: file.contentType,
    fileExtension: `.${file.extension}`,
  };
}

/** A manifest of the Expo Updates protocol, less the id, time and runtime version that its release gives it. */
export function describeFiles({ bundle, assets }: PlatformFiles, serverUrl: string, appConfig: object): object {
  return {
    launchAsset: describeFile(bundle, serverUrl),
    assets: assets.map((asset) => describeFile(asset, serverUrl)),
    metadata: {},
    // Without this, `Constants.expoConfig` is null in the updated app.
    extra: { expoClient: appConfig },
  };
}
