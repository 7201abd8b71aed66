import { parseInput } from "@houselights/core/common/parse-input";
import { byIdSchema } from "@houselights/core/common/schemas";
import { runtime } from "@/lib/runtime/runtime";
import { checkDatabase } from "@/lib/upkeep/health";
import { readLogo } from "@/lib/venues/logo";
import { createDeviceApi } from "../device-api";
import { deviceServices } from "../device-api/services";
import type { Settings } from "../settings";
import { venueApi } from "../venue-api";
import { type Api, createApi } from "./api";
import { serveAuth } from "./auth-routes";
import { describeApis } from "./openapi";
import { serveRoutes } from "./serve-routes";
import { serveUpdates } from "./update-routes";

/** Everything that is served over HTTP, other than the dashboard's pages. */
export function createProductApi({ appUrl, trustedProxies }: Settings): Api {
  const api = createApi(runtime().log, trustedProxies);
  const deviceApi = createDeviceApi(deviceServices);
  serveRoutes(api, deviceApi);
  serveRoutes(api, venueApi);
  serveAuth(api);
  serveUpdates(api);

  let openApiDocument: object | undefined;
  api.get("/api/openapi.json", (context) => {
    openApiDocument ??= describeApis(appUrl, deviceApi, venueApi);
    return context.json(openApiDocument);
  });
  api.get("/healthz", async (context) => context.json(await checkDatabase()));
  api.get("/logos/:id/:hashedName", async (context) =>
    context.body(await readLogo(parseInput(byIdSchema, context.req.param())), 200, {
      "content-type": "image/png",
      "cache-control": "public, max-age=31536000, immutable",
    }),
  );
  return api;
}
