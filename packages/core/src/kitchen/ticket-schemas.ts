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
    orderNumber: z.string(),
    stationId: idSchema,
    label: z.string(),
    receivedAt: instantSchema,
    status: z.enum(["open", "bumped", "recalled"]),
    items: z.array(ticketItemSchema),
    version: z.int(),
  })
  .meta({ id: "Ticket" });
export type Ticket = z.output<typeof ticketSchema>;

export const recallSchema = z.object({ id: idSchema, ticketId: idSchema, at: instantSchema });
export type Recall = z.output<typeof recallSchema>;

export const bumpSchema = recallSchema.extend({ id: idSchema.optional(), itemId: idSchema.nullish() });
export type Bump = z.output<typeof bumpSchema>;

export interface TapReceipt {
  result: "applied" | "ignored";
}
