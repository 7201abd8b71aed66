import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { createSigner, type Signer } from "@/lib/updates/signing";
import { requireSetting } from "../command";
import { TABLET_FOLDER } from "./expo-cli";

/** The same file that apps/tablet/app.config.ts builds into the app. */
export function certificatePath(): string {
  return resolve(TABLET_FOLDER, process.env.UPDATES_CERTIFICATE || "update-certificate.pem");
}

export function privateKeyPath(): string {
  return resolve(requireSetting("UPDATES_PRIVATE_KEY"));
}

export async function loadSigner(): Promise<Signer> {
  return createSigner(await readFile(privateKeyPath(), "utf8"), await readFile(certificatePath(), "utf8"), new Date());
}
