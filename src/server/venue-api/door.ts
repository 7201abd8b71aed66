import { checkInQuerySchema, checkInSchema, decidedCheckInSchema } from "@houselights/core/checkins/schemas";
import { byIdSchema, listOf, nothingSchema } from "@houselights/core/common/schemas";
import { counterOrderSchema, orderQuerySchema, paymentSchema } from "@houselights/core/sales/order-schemas";
import { newProductSchema, productSchema } from "@houselights/core/sales/product-schemas";
import { listCheckIns } from "@/lib/checkins/log";
import { undoCheckIn } from "@/lib/checkins/undo";
import { listOrders } from "@/lib/sales/order-history";
import { createProduct, listProducts } from "@/lib/sales/products";
import { cancelOrder, payOrder } from "@/lib/sales/settle-order";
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
  route({
    method: "post",
    path: "/checkins/:id/undo",
    summary: "Undo a check-in and give its visit back",
    permission: "desk.operate",
    input: byIdSchema,
    reply: decidedCheckInSchema,
    run: undoCheckIn,
  }),
  route({
    method: "get",
    path: "/products",
    summary: "List the visits and packs on sale",
    permission: "products.manage",
    input: nothingSchema,
    reply: listOf(productSchema),
    run: listProducts,
  }),
  route({
    method: "post",
    path: "/products",
    summary: "Put a visit or pack on sale",
    permission: "products.manage",
    input: newProductSchema,
    reply: productSchema,
    run: createProduct,
  }),
  route({
    method: "get",
    path: "/orders",
    summary: "List orders for visits and packs, newest first",
    permission: "desk.operate",
    input: orderQuerySchema,
    reply: listOf(counterOrderSchema),
    run: listOrders,
  }),
  route({
    method: "post",
    path: "/orders/:id/payment",
    summary: "Mark an order paid, which gives everyone on it their pass",
    permission: "desk.operate",
    input: paymentSchema,
    reply: counterOrderSchema,
    run: payOrder,
  }),
  route({
    method: "post",
    path: "/orders/:id/cancellation",
    summary: "Cancel an unpaid order",
    permission: "desk.operate",
    input: byIdSchema,
    reply: counterOrderSchema,
    run: cancelOrder,
  }),
];
