"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import { orderVoidsSchema, tillOrderSchema } from "@houselights/core/kitchen/order-schemas";
import { markOrderServed } from "@/lib/kitchen/open-orders";
import { ringUpOrder } from "@/lib/kitchen/ring-up";
import { voidOrderItems, voidWholeOrder } from "@/lib/kitchen/voids";
import { action } from "./support/define";

export const ringUpOrderAction = action("till.operate", tillOrderSchema, ringUpOrder);
export const voidOrderItemsAction = action("till.operate", orderVoidsSchema, voidOrderItems);
export const voidWholeOrderAction = action("till.operate", byIdSchema, voidWholeOrder);
export const markOrderServedAction = action("till.operate", byIdSchema, markOrderServed);
