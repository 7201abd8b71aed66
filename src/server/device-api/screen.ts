import { nothingSchema } from "@houselights/core/common/schemas";
import { deviceConfigSchema, pairedDeviceSchema } from "@houselights/core/device/config";
import { errorReportSchema } from "@houselights/core/diagnostics/error-report";
import { screenHealthSchema } from "@houselights/core/diagnostics/health";
import { pairRequestSchema } from "@houselights/core/screens/schemas";
import { pairDevice, readDeviceConfig } from "@/lib/device/config";
import { takeErrorReport } from "@/lib/diagnostics/error-reports";
import { recordHealth } from "@/lib/screens/health";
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
  recordHealth,
  takeErrorReport,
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
    route({
      method: "post",
      path: "/health",
      summary: "Say what tablet this is and how it is doing",
      permission: "screen.self",
      input: screenHealthSchema,
      reply: nothingSchema,
      run: services.recordHealth,
    }),
    openRoute({
      method: "post",
      path: "/error-reports",
      summary: "Report a crash. It takes no token, so that nothing ties a report to a screen",
      input: errorReportSchema,
      reply: nothingSchema,
      run: services.takeErrorReport,
    }),
  ];
}
