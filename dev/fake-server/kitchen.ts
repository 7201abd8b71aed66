import type { DeviceServices } from "@/server/device-api/services";
import type { FakeWorld } from "./world";

export interface FakeKitchen {
  services: DeviceServices["kitchen"];
  /** Puts something on the board, for someone trying the fake server by hand. */
  addSamples: () => void;
}

export function createFakeKitchen(_world: FakeWorld): FakeKitchen {
  return { services: {}, addSamples: () => undefined };
}
