import { z } from "zod";
import { byIdSchema, idSchema, instantSchema, pageQuerySchema, text } from "../common/schemas";
import { emailSchema, guestNameSchema, phoneSchema } from "../guests/schemas";
import { MAX_FRIENDS } from "./totals";

const CONTACT_NEEDED = "Enter an email or a phone number.";
const statusSchema = z.enum(["unpaid", "paid", "cancelled"]);

const friendSchema = z.object({
  name: guestNameSchema,
  contact: text(254, CONTACT_NEEDED)
    .toLowerCase()
    .refine((contact) => z.union([emailSchema, phoneSchema]).safeParse(contact).success, CONTACT_NEEDED),
});

export const counterOrderSchema = z
  .object({
    id: idSchema,
    number: z.int(),
    guestId: idSchema,
    productId: idSchema,
    productName: z.string(),
    friends: z.array(z.object({ name: z.string(), contact: z.string() })),
    totalMinor: z.int(),
    status: statusSchema,
    createdAt: instantSchema,
  })
  .meta({ id: "CounterOrder" });
export type CounterOrder = z.output<typeof counterOrderSchema>;

/** What a guest picks on the Buy screen. */
export const basketSchema = z.object({
  productId: idSchema,
  friends: z.array(friendSchema).max(MAX_FRIENDS, `Add at most ${MAX_FRIENDS} friends.`),
});
export type Basket = z.output<typeof basketSchema>;

export const newOrderSchema = basketSchema.extend({
  id: idSchema,
  guestId: idSchema,
  friends: basketSchema.shape.friends.default([]),
});
export type NewOrder = z.output<typeof newOrderSchema>;

export const paymentSchema = byIdSchema.extend({
  checkIn: z
    .union([z.boolean(), z.array(z.boolean()).max(1 + MAX_FRIENDS)], "Use true or false.")
    .describe("Whether everyone is here now, or one answer each for the buyer and their friends in order."),
});
export type Payment = z.output<typeof paymentSchema>;

export const deskSaleSchema = z.object({ id: idSchema, guestId: idSchema, productId: idSchema, checkIn: z.boolean() });
export type DeskSale = z.output<typeof deskSaleSchema>;

export const orderQuerySchema = pageQuerySchema.extend({ status: statusSchema.optional() });
export type OrderQuery = z.output<typeof orderQuerySchema>;
