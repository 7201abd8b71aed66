import { readFile } from "node:fs/promises";
import { db } from "@/lib/runtime/runtime";
import { expectAccessible } from "./support/accessibility";
import { expect, openPage, test } from "./support/fixtures";

const choose = (page, ...lines) =>
  page
    .getByLabel("File to import")
    .setInputFiles({ name: "list.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) });

async function downloadFrom(control) {
  const [download] = await Promise.all([control.page().waitForEvent("download"), control.click()]);
  return readFile(await download.path(), "utf8");
}

test("an owner maps a column, settles the dates, previews, imports and exports", async ({ dashboard, venue }) => {
  await openPage(dashboard, "/dashboard/data");
  await choose(dashboard, "");
  await expect(dashboard.getByText("That file is empty.")).toBeVisible();

  await choose(
    dashboard,
    "Client list",
    "Client ID;First name;Surname;Cell;Tariff;Expiry",
    "0071;Inês;Araújo;07700 900411;Gold;03/04/2090",
    "0072;Kofi;Mensah;4.47701E+11;Gold;05/06/2090",
  );
  await expect(dashboard.getByText("“03/04/2090” in row 3")).toBeVisible();
  await expect(dashboard.getByRole("button", { name: /^Import \d/ })).toBeHidden();
  await dashboard.getByLabel("Day first").check();
  await dashboard.getByLabel("Membership or pass").selectOption("Tariff");
  await expect(dashboard.getByRole("row", { name: /Inês Araújo/ })).toContainText(/Gold.*Until 3 Apr 2090/);
  const problems = dashboard.getByRole("region", { name: "Rows with problems" });
  await expect(problems).toContainText(/Row 4.*scientific notation/);
  await expectAccessible(dashboard, "the preview");
  expect((await venue.api.get("/guests")).body.items).toEqual([]);

  await dashboard.route("**/import/apply*", (route) => route.abort(), { times: 1 });
  await dashboard.getByRole("button", { name: "Import 1 guest" }).click();
  await expect(dashboard.getByText("It is safe to try again")).toBeVisible();

  const held = new Promise((resolve) => dashboard.route("**/import/apply*", resolve));
  await dashboard.getByRole("button", { name: "Import 1 guest" }).click();
  await expect(dashboard.getByRole("progressbar", { name: "Import" })).toBeVisible();
  await (await held).continue();
  await expect(dashboard.getByRole("region", { name: "Import finished" })).toContainText(/New1.*Rows left out1/);
  expect(await downloadFrom(problems.getByRole("button", { name: "Download the list" }))).toContain("4,Cell is");

  await dashboard.getByRole("button", { name: "Import another file" }).click();
  const exported = await downloadFrom(dashboard.getByRole("link", { name: "Download guests" }));
  expect(exported).toMatch(/^\uFEFFMember number,Name/);
  expect(exported).toMatch(/'0071",Inês Araújo,.*Gold,Membership,Active,.*2090-04-03/);
});

test("a link from a league imports its results", async ({ dashboard, venue }) => {
  const { id } = (await venue.api.post("/leagues", { name: "Tuesday fives" })).body;
  await openPage(dashboard, `/dashboard/data?league=${id}`);
  await expect(dashboard.getByRole("button", { name: "Tuesday fives", pressed: true })).toBeVisible();
  await choose(dashboard, "Date,Home,Score,Away", "15/09/2026,Otters,2 - 1,Herons", "22/09/2026,Herons,,Otters");
  await expect(dashboard.getByRole("row", { name: /22 Sep/ })).toContainText("Not played");
  await dashboard.getByRole("button", { name: "Import 2 matches" }).click();
  await dashboard.getByRole("button", { name: "Import another file" }).click();
  const table = await downloadFrom(dashboard.getByRole("link", { name: "Download league tables" }));
  expect(table).toContain("Tuesday fives,1,Otters,1,1,0,0,2,1,1,3");
});

test("files go in and out only for a manager on the dashboard's own pages", async ({ server, venue }) => {
  const send = async (headers, body = "Member number,Name\n1,Ada Obi") =>
    (await fetch(`${server.url}/dashboard/data/import/apply`, { method: "POST", headers, body })).status;
  const take = async (headers) =>
    (await fetch(`${server.url}/dashboard/data/export/guests`, { headers, redirect: "manual" })).headers.get(
      "location",
    );
  const own = { cookie: venue.cookie, origin: server.url };

  expect(await send({ origin: server.url })).toBe(401);
  expect(await send({ ...own, origin: "https://elsewhere.example" })).toBe(403);
  expect(await send(own, Buffer.alloc(30 * 2 ** 20 + 1))).toBe(413);
  expect(await take({})).toBe("/sign-in");

  await db().staffMember.updateMany({ where: { userId: venue.owner.id }, data: { role: "front_desk" } });
  expect(await send(own)).toBe(403);
  expect(await take(own)).toBe("/dashboard/not-allowed");
  expect((await venue.api.get("/guests")).body.items).toEqual([]);
});
