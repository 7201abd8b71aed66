import { z } from "zod";
import { idSchema } from "../common/schemas";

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
