import { checkInQuerySchema, checkInSchema } from "@houselights/core/checkins/schemas";
import { listOf } from "@houselights/core/common/schemas";
import { listCheckIns } from "@/lib/checkins/log";
import { type Route, route } from "../http/route";

export const doorRoutes: Route[] = [
  route({
    method: "get",
    path: "/checkins",
    summary: "List check-ins, newest first",
    permission: "desk.operate",
    input: checkInQuerySchema,
    reply: listOf(checkInSchema),
    run: listCheckIns,
  }),
];
