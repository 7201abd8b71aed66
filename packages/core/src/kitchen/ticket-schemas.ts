import { z } from "zod";
import { idSchema, instantSchema } from "../common/schemas";

export const ticketItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  qty: z.int(),
  voidedQty: z.int(),
  options: z.array(z.string()),
  note: z.string().nullable(),
  bumpedAt: instantSchema.nullable(),
});
export type TicketItem = z.output<typeof ticketItemSchema>;

export const ticketSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    orderNumber: z.string(),
    stationId: idSchema,
    label: z.string(),
    isAddition: z.boolean().describe("It was added to an order that had already been sent."),
    receivedAt: instantSchema,
    status: z.enum(["open", "bumped", "recalled"]),
    items: z.array(ticketItemSchema),
    bumpedAt: instantSchema.nullable(),
    turnedAt: instantSchema.nullable().describe("The `at` of the latest closing bump or recall."),
    closedItemIds: z.array(idSchema).describe("The items that a recall would reopen."),
    tapIds: z.array(idSchema).describe("The bumps and recalls that have been applied."),
    version: z.int(),
  })
  .meta({ id: "Ticket" });
export type Ticket = z.output<typeof ticketSchema>;

/** Without an `itemId`, a bump or a recall is of the whole ticket. */
export const recallSchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  itemId: idSchema.nullish(),
  at: instantSchema,
});
export type Recall = z.output<typeof recallSchema>;

export const bumpSchema = recallSchema.extend({ id: idSchema.optional() });
export type Bump = z.output<typeof bumpSchema>;

export type Tap = Bump & { kind: "bump" | "recall" };

export interface TapReceipt {
  result: "applied" | "ignored";
}
