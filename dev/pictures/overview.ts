import type { Browser } from "@playwright/test";
import { readFile } from "node:fs/promises";
import type { Pictures } from "./scenes";

const CAPTIONS = {
  kiosk: "Check-in kiosk",
  kitchen: "Kitchen display",
  scoreboard: "Scoreboard",
  reports: "Dashboard",
};

const STYLES = `
  body { margin: 0; padding: 48px 48px 36px; display: grid; grid-template-columns: 1fr 1fr; gap: 32px 48px; background: #e2edfc; }
  figure { margin: 0; font: 26px Pretendard; color: #1a1c20; text-align: center; }
  img { display: block; box-sizing: border-box; width: 100%; margin-bottom: 14px; padding: 14px; border-radius: 26px; background: #2a3038; }
`;

/** Four of the pictures side by side, each in a tablet's frame. */
export async function overviewOf(browser: Browser, pictures: Pictures): Promise<Buffer> {
  const font = await readFile("node_modules/pretendard/dist/web/static/woff2/Pretendard-Bold.woff2", "base64");
  const figures = Object.entries(CAPTIONS).map(
    ([name, caption]) =>
      `<figure><img src="data:image/png;base64,${pictures[name]?.toString("base64")}">${caption}</figure>`,
  );
  const page = await browser.newPage({ viewport: { width: 1600, height: 900 } });
  await page.setContent(`<!doctype html>
    <style>@font-face { font-family: Pretendard; src: url(data:font/woff2;base64,${font}); } ${STYLES}</style>
    ${figures.join("")}`);
  return page.screenshot({ fullPage: true });
}
