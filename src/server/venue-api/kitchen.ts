import { byIdSchema, listOf, nothingSchema } from "@houselights/core/common/schemas";
import {
  itemVoidSchema,
  kitchenOrderSchema,
  newKitchenOrderSchema,
  orderAdditionSchema,
} from "@houselights/core/kitchen/order-schemas";
import { newStationSchema, stationChangeSchema, stationSchema } from "@houselights/core/kitchen/station-schemas";
import { ticketItemSchema } from "@houselights/core/kitchen/ticket-schemas";
import { readKitchenOrder } from "@/lib/kitchen/open-orders";
import { sendKitchenOrder } from "@/lib/kitchen/send-order";
import { changeStation, createStation, listStations, removeStation } from "@/lib/kitchen/stations";
import { voidTicketItem, voidWholeOrder } from "@/lib/kitchen/voids";
import { type Route, route } from "../http/route";

const STATIONS = { permission: "kitchen.manage", reply: stationSchema } as const;
const ORDERS = { permission: "till.operate", reply: kitchenOrderSchema } as const;

export const kitchenRoutes: Route[] = [
  route({
    ...STATIONS,
    method: "get",
    path: "/stations",
    summary: "List the kitchen's stations",
    input: nothingSchema,
    reply: listOf(stationSchema),
    run: listStations,
  }),
  route({
    ...STATIONS,
    method: "post",
    path: "/stations",
    summary: "Add a station",
    input: newStationSchema,
    run: createStation,
  }),
  route({
    ...STATIONS,
    method: "patch",
    path: "/stations/:id",
    summary: "Rename a station, or change when its tickets turn amber and red",
    input: stationChangeSchema,
    run: changeStation,
  }),
  route({
    ...STATIONS,
    method: "delete",
    path: "/stations/:id",
    summary: "Remove a station that has no open tickets or menu items",
    input: byIdSchema,
    run: removeStation,
  }),
  route({
    ...ORDERS,
    method: "post",
    path: "/kitchen-orders",
    summary: "Send an order to the kitchen, as one ticket for each station",
    input: newKitchenOrderSchema,
    run: sendKitchenOrder,
  }),
  route({
    ...ORDERS,
    method: "get",
    path: "/kitchen-orders/:id",
    summary: "Read an order with all of its tickets",
    input: byIdSchema,
    run: readKitchenOrder,
  }),
  route({
    ...ORDERS,
    method: "post",
    path: "/kitchen-orders/:orderId/additions",
    summary: "Add to an order, as new tickets under the same number",
    input: orderAdditionSchema,
    run: sendKitchenOrder,
  }),
  route({
    ...ORDERS,
    method: "delete",
    path: "/kitchen-orders/:id",
    summary: "Void every line of an order",
    input: byIdSchema,
    run: voidWholeOrder,
  }),
  route({
    ...ORDERS,
    method: "patch",
    path: "/ticket-items/:id",
    summary: "Set how many of a line are voided",
    input: itemVoidSchema,
    reply: ticketItemSchema,
    run: voidTicketItem,
  }),
];
