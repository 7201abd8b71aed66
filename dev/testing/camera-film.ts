import QRCode from "qrcode";
import sharp from "sharp";

type FilmPath = `${string}.mjpeg`;

/** Writes a still picture as a film, and gives the Chromium argument that plays it through the camera. */
export async function filmOfPicture(picture: Buffer, path: FilmPath): Promise<string> {
  await sharp(picture).jpeg({ quality: 95 }).toFile(path);
  return `--use-file-for-fake-video-capture=${path}`;
}

export async function filmOfCode(code: string, path: FilmPath): Promise<string> {
  const surround = { top: 100, bottom: 100, left: 180, right: 180, background: "#555d6d" };
  const picture = sharp(await QRCode.toBuffer(code, { width: 280 })).extend(surround);
  return filmOfPicture(await picture.toBuffer(), path);
}
