import { listOf, nothingSchema } from "@houselights/core/common/schemas";
import { bumpSchema, recallSchema, type TapReceipt, ticketSchema } from "@houselights/core/kitchen/ticket-schemas";
import { listStationTickets, takeTap } from "@/lib/kitchen/board";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import { type Route, route } from "../http/route";
import type { SocketEvent } from "../sockets/socket-event";

export const kitchenServices = { listStationTickets, takeTap };

export function kitchenRoutes(services: typeof kitchenServices): Route<ScreenActor>[] {
  return [
    route({
      method: "get",
      path: "/tickets",
      summary: "List this station's open tickets, and those bumped in the last five minutes",
      permission: "screen.kitchen",
      input: nothingSchema,
      reply: listOf(ticketSchema),
      run: services.listStationTickets,
    }),
  ];
}

const TAP_SCHEMAS = { bump: bumpSchema, recall: recallSchema };

export function kitchenSocketEvents(services: typeof kitchenServices): SocketEvent[] {
  return (["bump", "recall"] as const).map((kind) => ({
    name: kind,
    // A screen's queue still drains after it has been given another role.
    permission: "screen.self",
    async run(screen, payload): Promise<TapReceipt> {
      const tap = TAP_SCHEMAS[kind].safeParse(payload);
      // An error would have the screen send it again for ever, and hold up the taps behind it.
      return tap.success ? services.takeTap(screen, { ...tap.data, kind }) : { result: "ignored" };
    },
  }));
}
