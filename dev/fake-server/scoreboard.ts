import type { DeviceServices } from "@/server/device-api/services";
import type { FakeWorld } from "./world";

export interface FakeScoreboard {
  services: DeviceServices["scoreboard"];
  /** Puts something on the scoreboard, for someone trying the fake server by hand. */
  addSamples: () => void;
}

export function createFakeScoreboard(_world: FakeWorld): FakeScoreboard {
  return { services: {}, addSamples: () => undefined };
}
