import { z } from "zod";
import { amountSchema, byIdSchema, clearable, idSchema, requiredText, text, wholeNumber } from "../common/schemas";
import { ORDER_LIMITS } from "./order-limits";
import { ticketSchema } from "./ticket-schemas";

const nameSchema = requiredText(ORDER_LIMITS.name, "Enter a name.");
const lineSchema = z.object({ qty: wholeNumber(1, ORDER_LIMITS.qty), note: clearable(text(ORDER_LIMITS.note)) });

function lines<Line extends z.ZodType>(line: Line): z.ZodArray<Line> {
  return z
    .array(line, "Must be a list of items.")
    .min(1, "Add at least one item.")
    .max(ORDER_LIMITS.lines, `Send at most ${ORDER_LIMITS.lines} lines at a time.`);
}

function options<Option extends z.ZodType>(option: Option): z.ZodArray<Option> {
  return z.array(option).max(ORDER_LIMITS.options, `Choose at most ${ORDER_LIMITS.options} options.`);
}

const orderLineSchema = lineSchema.extend({
  stationId: idSchema,
  name: nameSchema,
  options: options(nameSchema).optional(),
});
export type OrderLine = z.output<typeof orderLineSchema>;

export const newKitchenOrderSchema = byIdSchema.extend({
  label: text(ORDER_LIMITS.label),
  items: lines(orderLineSchema),
});

export const orderAdditionSchema = newKitchenOrderSchema.omit({ label: true }).extend({ orderId: idSchema });

const choiceSchema = z.object({ group: nameSchema, option: nameSchema });
export type Choice = z.output<typeof choiceSchema>;

const tillLineSchema = lineSchema.extend({ menuItemId: idSchema, choices: options(choiceSchema) });
export type TillLine = z.output<typeof tillLineSchema>;

/** With an `orderId`, it adds to that order. */
export const tillOrderSchema = newKitchenOrderSchema.extend({
  orderId: idSchema.optional(),
  items: lines(tillLineSchema),
  /** What the till said to charge. The order is refused if the menu now says otherwise. */
  shownTotalMinor: amountSchema.optional(),
});
export type TillOrder = z.output<typeof tillOrderSchema>;

export const itemVoidSchema = byIdSchema.extend({ voidedQty: wholeNumber(0, ORDER_LIMITS.qty) });
export type ItemVoid = z.output<typeof itemVoidSchema>;

export const orderVoidsSchema = byIdSchema.extend({ items: lines(itemVoidSchema) });
export type OrderVoids = z.output<typeof orderVoidsSchema>;

export const kitchenOrderSchema = z
  .object({ id: idSchema, number: z.int(), label: z.string(), tickets: z.array(ticketSchema) })
  .meta({ id: "KitchenOrder" });
export type KitchenOrder = z.output<typeof kitchenOrderSchema>;
