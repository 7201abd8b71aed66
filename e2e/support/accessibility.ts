import axe from "axe-core";
import { expect } from "./fixtures";

const WCAG_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Runs axe on what is showing. A failure doesn't stop the test, so one run lists them all. */
export async function expectAccessible(page, name, within = "html") {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async ([selector, runOnly]) => {
      const results = await window.axe.run(selector, { runOnly, resultTypes: ["violations"], preload: false });
      return results.violations.flatMap(({ nodes }) => nodes.map((node) => `${node.html}\n${node.failureSummary}`));
    },
    [within, WCAG_AA],
  );
  expect.soft(violations, name).toEqual([]);
}

export async function expectNoSidewaysScroll(page, name, within = "html") {
  const excess = await page.locator(within).evaluate((element) => element.scrollWidth - element.clientWidth);
  expect.soft(excess, `Pixels by which ${name} is too wide`).toBe(0);
}
