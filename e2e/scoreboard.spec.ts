import { DAY, SECOND } from "@houselights/core/common/time";
import { createTestLeague } from "@dev/testing/leagues";
import { expect, openPage, test } from "./support/fixtures";

const lastWeek = () => ({ startAt: new Date(Date.now() - 7 * DAY).toISOString() });
const panel = (tablet, name) => tablet.getByRole("heading", { name, exact: true });

test("Results and Table rotate every 15 s, until a match started at the pitch side takes over", async ({
  venue,
  dashboard: phone,
  pairTablet,
}) => {
  const league = await createTestLeague(venue);
  await league.addResult("Cedar 3-2 Dale", lastWeek());
  await league.addMatch({ pitch: "North pitch", startAt: new Date(Date.now() + 2 * DAY).toISOString() });
  const tablet = await pairTablet(league.onScreen, { time: new Date() });

  await expect(panel(tablet, "Results")).toBeVisible();
  await expect(tablet.getByText("3–2")).toBeVisible();
  for (const next of ["Table", "Results"]) {
    const secondsShown = Number(await tablet.getByRole("progressbar").getAttribute("aria-valuenow"));
    await tablet.clock.runFor((15 - secondsShown) * SECOND);
    await expect(panel(tablet, next)).toBeVisible({ timeout: 5 * SECOND });
  }

  await phone.setViewportSize({ width: 390, height: 844 });
  await openPage(phone, "/dashboard/scoring");
  await phone.getByRole("link", { name: /Ash/ }).click();
  await phone.getByRole("button", { name: "Start match" }).click();

  await expect(tablet.getByRole("group", { name: "Ash 0, Birch 0" })).toContainText("North pitch");
  await expect(panel(tablet, "Results")).toBeHidden();
  const clock = tablet.getByRole("timer");
  await expect(clock).not.toHaveText(await clock.textContent());

  await phone.getByRole("button", { name: "Goal for Birch" }).click();
  await expect(tablet.getByRole("group", { name: "Ash 0, Birch 1" })).toBeVisible();

  await phone.getByRole("button", { name: "Pause" }).click();
  await phone.getByRole("button", { name: "Set clock" }).click();
  await phone.getByLabel("Minutes").fill("20");
  await phone.getByLabel("Seconds").fill("0");
  await phone.getByRole("button", { name: "Set", exact: true }).click();
  await expect(clock).toHaveText("20:00");
  await expect(tablet.getByText("Paused")).toBeVisible();

  await phone.getByRole("button", { name: "Full time" }).click();
  await phone.getByRole("button", { name: "End match" }).click();
  await expect(tablet.getByText("Full time")).toBeVisible();
  await expect(async () => {
    await tablet.clock.runFor(5 * SECOND);
    expect(await tablet.getByText("0–1").isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});

test("with the network down the score stays up, the clock runs on, and a restart loses neither", async ({
  venue,
  pairTablet,
}) => {
  const league = await createTestLeague(venue);
  const { id } = await league.addMatch({ status: "live", homeScore: 2 });
  const tablet = await pairTablet(league.onScreen, { time: new Date() });
  await expect(tablet.getByRole("group", { name: "Ash 2, Birch 0" })).toBeVisible();

  tablet.network.set("cut");
  await tablet.clock.fastForward("10:00");
  await expect(tablet.getByText("Reconnecting")).toBeVisible();
  await tablet.reload();
  await expect(tablet.getByRole("group", { name: "Ash 2, Birch 0" })).toBeVisible();
  await expect(tablet.getByRole("timer")).toHaveText(/^1[01]:/);
  await expect(tablet.getByText("Reconnecting")).toBeVisible();

  await venue.api.patch(`/matches/${id}`, { awayScore: 1 });
  tablet.network.set("open");
  await expect(tablet.getByRole("group", { name: "Ash 2, Birch 1" })).toBeVisible();
  await expect(tablet.getByText("Reconnecting")).toBeHidden();
});

test("long names fit, from a small tablet to a television", async ({ venue, pairTablet }) => {
  const names = [
    "The Worshipful Company of Wednesday Night Wanderers Reserves",
    "東京都世田谷区社会人フットボールクラブ",
  ];
  const league = await createTestLeague(venue);
  await league.addResult(`${names[0]} 10-12 ${names[1]}`, lastWeek());
  const tablet = await pairTablet(league.onScreen, { time: new Date() });

  const isWhole = (text) => {
    const [own, room] = [text, text.parentElement].map((element) => element.getBoundingClientRect());
    const isClipped = text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4;
    return !isClipped && own.bottom <= room.bottom + 1 && own.right <= room.right + 1;
  };
  async function expectNamesToFit(title) {
    await expect(panel(tablet, title)).toBeVisible();
    for (const [width, height] of [
      [960, 600],
      [820, 1180],
      [1920, 1080],
    ]) {
      await tablet.setViewportSize({ width, height });
      for (const name of names) await expect.poll(() => tablet.getByText(name).first().evaluate(isWhole)).toBe(true);
    }
  }

  await expectNamesToFit("Results");
  await tablet.clock.runFor(15 * SECOND);
  await expectNamesToFit("Table");
  for (const pitch of "1234") await league.addMatch({ home: names[0], away: names[1], pitch, status: "live" });
  await expect(tablet.getByRole("timer")).toHaveCount(4);
  await expectNamesToFit("Live scores");
});
