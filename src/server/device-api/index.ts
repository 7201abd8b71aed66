import type { ScreenActor } from "@/lib/screens/screen-actor";
import type { RouteSet } from "../http/serve-routes";
import { doorRoutes } from "./door";
import { kitchenRoutes } from "./kitchen";
import { scoreboardRoutes } from "./scoreboard";
import { screenRoutes } from "./screen";
import type { DeviceServices } from "./services";

export function createDeviceApi(services: DeviceServices): RouteSet<ScreenActor> {
  return {
    basePath: "",
    authenticate: services.screen.authenticateScreen,
    routes: [
      ...screenRoutes(services.screen),
      ...doorRoutes(services.door),
      ...kitchenRoutes(services.kitchen),
      ...scoreboardRoutes(services.scoreboard),
    ],
  };
}
