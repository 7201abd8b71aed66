import { doorServices } from "./door";
import { kitchenServices } from "./kitchen";
import { scoreboardServices } from "./scoreboard";
import { screenServices } from "./screen";

/** What the device routes and sockets call. They are handed it, so that they can run on other storage too. */
export const deviceServices = {
  screen: screenServices,
  door: doorServices,
  kitchen: kitchenServices,
  scoreboard: scoreboardServices,
};

export type DeviceServices = typeof deviceServices;
