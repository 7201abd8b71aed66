import { writeFile } from "node:fs/promises";
import QRCode from "qrcode";
import sharp from "sharp";

/** Writes a film of a QR code, and gives the Chromium argument that plays it through the camera. */
export async function filmOfCode(code: string, path: `${string}.mjpeg`): Promise<string> {
  const picture = sharp(await QRCode.toBuffer(code, { width: 280 }));
  await writeFile(
    path,
    await picture.extend({ top: 100, bottom: 100, left: 180, right: 180, background: "#555d6d" }).jpeg().toBuffer(),
  );
  return `--use-file-for-fake-video-capture=${path}`;
}
