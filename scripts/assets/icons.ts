import { readFile } from "node:fs/promises";
import sharp from "sharp";

/** Draws the tablet's icons from the dashboard's, which is the one drawing of the mark. */
export async function writeIcons(): Promise<void> {
  const mark = await readFile("src/app/icon.svg", "utf8");
  const icons = {
    mark: { svg: mark, size: 512 },
    // iOS rounds the corners itself.
    icon: { svg: mark.replace(/ rx="\d+"/, ""), size: 1024 },
    // Android supplies the ground, and may crop all but the middle two thirds.
    "adaptive-icon": { svg: mark.replace(/<rect.*\/>/, "").replace("0 0 64 64", "-16 -16 96 96"), size: 1024 },
  };
  for (const [name, { svg, size }] of Object.entries(icons)) {
    await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(`apps/tablet/assets/images/${name}.png`);
  }
}
