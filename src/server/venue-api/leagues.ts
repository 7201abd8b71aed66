import type { Route } from "../http/route";

export const leagueRoutes: Route[] = [];
