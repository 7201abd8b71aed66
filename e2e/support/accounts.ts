import { startTestServer } from "@dev/testing/server";
import { prepareDashboard } from "@/server/dashboard";
import { expect, test } from "./fixtures";

export function press(within, name) {
  return within.getByRole("button", { name, exact: true }).click();
}

/** Fills a form's fields by their labels and sends it. */
export async function fillIn(page, fields, submitLabel) {
  await expect(page.getByRole("button", { name: submitLabel, exact: true })).toBeEnabled();
  for (const [label, value] of Object.entries(fields)) await page.getByLabel(label, { exact: true }).fill(value);
  await press(page, submitLabel);
}

/** Someone else's browser, opened at a link. */
export async function newVisitor(browser, watch, link) {
  const page = await browser.newPage();
  watch(page.context());
  await page.goto(link);
  return page;
}

/** `test`, on a server and an empty database that no other file shares. */
export function testOnOwnServer(environment) {
  async function ownServer({}, provide) {
    const server = await startTestServer(environment, await prepareDashboard("built"));
    await provide(server).finally(server.close);
  }
  return test.extend({ server: [ownServer, { scope: "worker" }] });
}
