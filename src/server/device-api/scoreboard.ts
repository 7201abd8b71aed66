import type { ScreenActor } from "@/lib/screens/screen-actor";
import type { Route } from "../http/route";

export const scoreboardServices = {};

export function scoreboardRoutes(_services: typeof scoreboardServices): Route<ScreenActor>[] {
  return [];
}
