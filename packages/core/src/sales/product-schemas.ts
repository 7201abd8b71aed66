import { z } from "zod";
import { amountSchema, byIdSchema, idSchema, requiredText, wholeNumber } from "../common/schemas";

export const productSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: z.enum(["visit", "pack"]),
    visits: z.int(),
    priceMinor: z.int(),
    currency: z.string(),
    validDays: z.int(),
  })
  .meta({ id: "Product" });
export type Product = z.output<typeof productSchema>;

/** With an `id`, sending the request twice makes one product. */
export const newProductSchema = z
  .object({
    id: idSchema.optional(),
    name: requiredText(80, "Enter a name."),
    kind: productSchema.shape.kind,
    visits: wholeNumber(1, 1000).default(1),
    priceMinor: amountSchema,
    validDays: wholeNumber(1, 3660).default(365),
  })
  .refine(({ kind, visits }) => kind === "pack" || visits === 1, {
    path: ["visits"],
    error: "For more than 1 visit, make it a pack.",
  });
export type NewProduct = z.output<typeof newProductSchema>;

export const productChangeSchema = newProductSchema.safeExtend({ id: idSchema });
export type ProductChange = z.output<typeof productChangeSchema>;

export const productArchivingSchema = byIdSchema.extend({ archived: z.boolean() });
export type ProductArchiving = z.output<typeof productArchivingSchema>;

export const productArrangementSchema = z.object({ ids: z.array(idSchema).max(500) });
export type ProductArrangement = z.output<typeof productArrangementSchema>;
