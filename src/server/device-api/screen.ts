import { nothingSchema } from "@houselights/core/common/schemas";
import { deviceConfigSchema, pairedDeviceSchema } from "@houselights/core/device/config";
import { pairRequestSchema } from "@houselights/core/screens/schemas";
import { pairDevice, readDeviceConfig } from "@/lib/device/config";
import { recordConnected, recordDisconnected } from "@/lib/screens/presence";
import { authenticateScreen, findPairedScreens, type ScreenActor } from "@/lib/screens/screen-actor";
import { unpairScreen } from "@/lib/screens/screens";
import { openRoute, type Route, route } from "../http/route";

export const screenServices = {
  authenticateScreen,
  findPairedScreens,
  pairDevice,
  readDeviceConfig,
  recordConnected,
  recordDisconnected,
  async unpairSelf(screen: ScreenActor): Promise<Record<string, never>> {
    await unpairScreen(screen, screen);
    return {};
  },
};

export function screenRoutes(services: typeof screenServices): Route<ScreenActor>[] {
  return [
    openRoute({
      method: "post",
      path: "/pair",
      summary: "Exchange a pairing code for a device token",
      input: pairRequestSchema,
      reply: pairedDeviceSchema,
      run: services.pairDevice,
    }),
    route({
      method: "delete",
      path: "/pair",
      summary: "Unpair this screen",
      permission: "screen.self",
      input: nothingSchema,
      reply: nothingSchema,
      run: services.unpairSelf,
    }),
    route({
      method: "get",
      path: "/config",
      summary: "Read this screen's config and the server's time",
      permission: "screen.self",
      input: nothingSchema,
      reply: deviceConfigSchema,
      run: services.readDeviceConfig,
    }),
  ];
}
