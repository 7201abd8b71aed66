import { chromium } from "@playwright/test";
import { mkdir, mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { prepareDashboard } from "@/server/dashboard";
import { filmOfPicture } from "../testing/camera-film";
import { chromiumOptions } from "../testing/chromium";
import { startTestServer } from "../testing/server";
import { startTabletHost } from "../testing/tablet-host";
import { stageBusyEvening } from "./busy-evening";
import { overviewOf } from "./overview";
import { dashboardPictures, type Pictures, tabletPictures } from "./scenes";

const FOLDER = "docs/pictures";

async function save(pictures: Pictures): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  for (const [name, picture] of Object.entries(pictures)) {
    const path = `${FOLDER}/${name}.png`;
    const { size } = await sharp(picture).png({ palette: true, dither: 0, effort: 10 }).toFile(path);
    console.log(`${path} (${Math.round(size / 1024)} KB)`);
  }
}

const scratch = await mkdtemp(join(tmpdir(), "houselights-pictures-"));
const cameraView = await readFile(new URL("camera-view.svg", import.meta.url));
const film = await filmOfPicture(cameraView, `${scratch}/camera.mjpeg`);
const browser = await chromium.launch(chromiumOptions(film, "--disable-lcd-text", "--font-render-hinting=none"));
const server = await startTestServer({}, await prepareDashboard("built"));
const tabletHost = await startTabletHost();

try {
  const evening = await stageBusyEvening(server);
  const pictures = {
    ...(await tabletPictures(browser, `${tabletHost.url}/?server=${server.url}`, evening)),
    ...(await dashboardPictures(browser, server.url, evening)),
  };
  await save({ ...pictures, overview: await overviewOf(browser, pictures) });
} finally {
  await browser.close();
  tabletHost.close();
  await Promise.all([server.close(), rm(scratch, { recursive: true })]);
}
