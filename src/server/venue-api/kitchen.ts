import type { Route } from "../http/route";

export const kitchenRoutes: Route[] = [];
