import { onTestFinished } from "vitest";
import { startRelay } from "@dev/relay";
import { createHeadlessKitchen, memoryTaps } from "@dev/testing/headless-kitchen";
import { memoryStore, until } from "@dev/testing/headless-tablet";

/** A kitchen display's logic, paired with the real server through a network that can be broken. */
export async function startCook(server, venue, station, parts = {}) {
  const network = await startRelay(server.port);
  const start = async (stored) => {
    const screen = createHeadlessKitchen({ serverUrl: `http://localhost:${network.port}`, ...parts, ...stored });
    await screen.device.start();
    return screen;
  };
  const linkIs = (wanted) => until(cook.screen.device.link.store, ({ state }) => state === wanted);

  const cook = {
    network,
    screen: await start(),
    board: () => cook.screen.store.getState(),
    sees: (test) => until(cook.screen.store, test),
    assign: (assignment) =>
      venue.api.patch(`/screens/${cook.screen.device.store.getState().config.deviceId}`, assignment),
    async goOffline() {
      network.set("cut");
      await linkIs("offline");
    },
    async goOnline() {
      network.set("open");
      cook.screen.device.link.redial();
      await linkIs("online");
    },
    /** A power cut: only what had been stored by now comes back. */
    async restart() {
      const old = cook.screen;
      old.device.link.close();
      const [cache, taps] = [memoryStore(), memoryTaps()];
      old.cache.items.forEach((value, key) => cache.items.set(key, value));
      (await old.taps.load()).forEach(taps.add);
      cook.screen = await start({ secrets: old.secrets, cache, taps });
      await cook.sees(({ isLoaded }) => isLoaded);
    },
    async stop() {
      cook.screen.device.link.close();
      await network.close();
    },
  };
  onTestFinished(cook.stop);

  await cook.screen.device.pair(await venue.newPairingCode());
  await linkIs("online");
  await cook.assign(station.assignment);
  await cook.sees(({ isLoaded }) => isLoaded);
  return cook;
}
