import type { Actor } from "@/lib/venues/actor";
import { authenticateApiKey } from "@/lib/venues/api-keys";
import type { RouteSet } from "../http/serve-routes";
import { doorRoutes } from "./door";
import { guestRoutes } from "./guests";
import { importRoutes } from "./imports";
import { kitchenRoutes } from "./kitchen";
import { leagueRoutes } from "./leagues";
import { screenRoutes } from "./screens";

export const venueApi: RouteSet<Actor> = {
  basePath: "/api/v1",
  authenticate: authenticateApiKey,
  routes: [...screenRoutes, ...guestRoutes, ...doorRoutes, ...kitchenRoutes, ...leagueRoutes, ...importRoutes],
};
