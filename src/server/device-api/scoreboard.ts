import { nothingSchema } from "@houselights/core/common/schemas";
import { scoreboardSchema } from "@houselights/core/leagues/match-schemas";
import { readScoreboard } from "@/lib/leagues/seasons";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import { type Route, route } from "../http/route";

export const scoreboardServices = { readScoreboard };

export function scoreboardRoutes(services: typeof scoreboardServices): Route<ScreenActor>[] {
  return [
    route({
      method: "get",
      path: "/scoreboard",
      summary: "Read the matches and tables of this screen's leagues",
      permission: "screen.scoreboard",
      input: nothingSchema,
      reply: scoreboardSchema,
      run: services.readScoreboard,
    }),
  ];
}
