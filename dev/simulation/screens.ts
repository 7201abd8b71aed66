import { MINUTE } from "@houselights/core/common/time";
import type { DeviceParts } from "~/lib/device/device";
import { now } from "@/lib/runtime/runtime";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import type { Dice } from "../dice";
import type { Relay } from "../relay";
import { type HeadlessTablet, until } from "../testing/headless-tablet";
import type { Assignment, TestVenue } from "../testing/venue";
import type { World } from "./world";

export interface Screen<Tablet extends HeadlessTablet = HeadlessTablet> {
  id: string;
  tablet: Tablet;
  network: Relay;
  /** Sets the tablet's own clock up to an hour wrong. */
  upsetClock: (dice: Dice) => void;
  /** Whether it shows what the database holds. A kiosk has nothing to compare. */
  agreesWith?: (stored: ScreenActor) => Promise<boolean>;
}

/** Pairs a tablet, whose clock is wrong from the start, and waits until it has taken up its role. */
export async function installScreen<Tablet extends HeadlessTablet>(
  world: World,
  venue: TestVenue,
  assignment: Assignment,
  createTablet: (parts: Pick<DeviceParts, "serverUrl" | "localNow">) => Tablet,
): Promise<Screen<Tablet>> {
  let clockError = 0;
  const upsetClock = (dice: Dice): void => void (clockError = dice.between(-60, 60) * MINUTE);
  upsetClock(world.newDice());

  const network = await world.openNetwork();
  const tablet = createTablet({
    serverUrl: `http://localhost:${network.port}`,
    localNow: () => now().getTime() + clockError,
  });
  const { device } = tablet;
  world.onClose(device.wipe);

  await device.start();
  const reply = await device.pair(await venue.newPairingCode());
  const id = device.store.getState().config?.deviceId;
  if (!id) throw new Error(`Pairing failed: ${JSON.stringify(reply)}`);
  await venue.api.patch(`/screens/${id}`, assignment);
  await until(device.store, ({ config }) => config?.role === assignment.role);
  return { id, tablet, network, upsetClock };
}
