import { MINUTE } from "@houselights/core/common/time";
import { expect, onTestFinished, vi } from "vitest";
import { startFakeServer } from "@dev/fake-server";
import { startRelay } from "@dev/relay";
import { nextEvent } from "@dev/testing/clients";
import { test } from "@dev/testing/fixtures";
import { createHeadlessTablet, memoryStore, until } from "@dev/testing/headless-tablet";
import { runtime } from "@/lib/runtime/runtime";

const online = ({ link }) => until(link.store, ({ state }) => state === "online");

async function startTablet(parts, code) {
  const tablet = createHeadlessTablet(parts);
  onTestFinished(tablet.device.link.close);
  await tablet.device.start();
  if (code) {
    await tablet.device.pair(code);
    await online(tablet.device);
  }
  return tablet;
}

test("restarted offline with a wrong clock, a tablet has its role and the server's time, and catches up later", async ({
  server,
  venue,
}) => {
  const network = await startRelay(server.port);
  onTestFinished(network.close);
  const parts = {
    serverUrl: `http://127.0.0.1:${network.port}`,
    secrets: memoryStore(),
    cache: memoryStore(),
    localNow: () => Date.now() + 10 * MINUTE,
  };
  const first = await startTablet(parts, await venue.newPairingCode());
  const assign = (role) => venue.api.patch(`/screens/${first.device.store.getState().config.deviceId}`, { role });
  await assign("kiosk");
  await until(first.device.store, ({ config }) => config.role === "kiosk");
  first.device.link.close();

  network.set("cut");
  await assign("scoreboard");
  const { device } = await startTablet(parts);
  expect(device.store.getState().config.role).toBe("kiosk");
  expect(Math.abs(device.clock.now() - Date.now())).toBeLessThan(5000);

  network.set("open");
  await until(device.store, ({ config }) => config.role === "scoreboard");
});

test("a server fault unpairs nobody, over HTTP or on the socket", async ({ server, venue }) => {
  const { device } = await startTablet({ serverUrl: server.url }, await venue.newPairingCode());
  vi.spyOn(runtime().log, "error").mockReturnValue();
  const outage = vi.spyOn(runtime().pool, "query").mockRejectedValue(new Error("The database is down"));

  expect(await device.api("get", "/config")).toMatchObject({ failure: { code: "unavailable" } });
  device.link.redial();
  await nextEvent(device.link.socket.io, "close");
  outage.mockRestore();

  await online(device);
  expect(device.store.getState().phase).toBe("paired");
});

test("a 401 wipes the token, the config and what features keep", async ({ server, venue }) => {
  const { device, secrets, cache } = await startTablet({ serverUrl: server.url }, await venue.newPairingCode());
  const forget = vi.fn();
  device.onWipe(forget);
  device.link.close();
  await venue.api.delete(`/screens/${device.store.getState().config.deviceId}`);

  await device.api("get", "/config");

  expect(device.store.getState()).toEqual({ phase: "unpaired", config: undefined });
  expect([secrets.items.size, cache.items.size, forget.mock.calls.length]).toEqual([0, 0, 1]);
});

test("a late 401 for an earlier token leaves a newer pairing alone", async () => {
  const fake = await startFakeServer();
  onTestFinished(fake.close);
  const { device } = await startTablet({ serverUrl: fake.url }, fake.screens.newPairingCode());
  // The sync that follows connecting has to be out of the way, so that it is this request that gets held.
  await device.api("get", "/config");
  let late;
  const refuse = await new Promise((held) => {
    vi.spyOn(fake.screens.services, "authenticateScreen").mockImplementationOnce(() => new Promise(held));
    late = device.api("get", "/config");
  });
  await device.wipe();
  await device.pair(fake.screens.newPairingCode("kiosk"));

  refuse();

  expect(await late).toMatchObject({ failure: { code: "unauthorised" } });
  expect(device.store.getState().config.role).toBe("kiosk");
});

test("a token that outlived a reinstall, with no config beside it, is dropped", async ({ server, venue }) => {
  const { secrets } = await startTablet({ serverUrl: server.url }, await venue.newPairingCode());
  const { device } = await startTablet({ serverUrl: server.url, secrets });
  expect([device.store.getState().phase, secrets.items.size]).toEqual(["unpaired", 0]);
});

test("a config that arrives on the socket after REST has brought it makes the tablet read its state again", async ({
  server,
  venue,
}) => {
  const { device } = await startTablet({ serverUrl: server.url }, await venue.newPairingCode());
  const readAgain = vi.fn();
  device.link.onSync(readAgain);

  for (const hear of device.link.socket.listeners("config")) hear(device.store.getState().config);

  expect(readAgain).toHaveBeenCalledOnce();
});
