import { createDeviceApi } from "@/server/device-api";
import { deviceServices } from "@/server/device-api/services";
import { venueApi } from "@/server/venue-api";

/** The routes that the OpenAPI document describes, by their names in the table. */
export const DECLARED_ROUTES = new Map(
  [createDeviceApi(deviceServices), venueApi].flatMap(({ basePath, routes }) =>
    routes.map((route) => [`${route.method.toUpperCase()} ${basePath}${route.path}`, route]),
  ),
);
