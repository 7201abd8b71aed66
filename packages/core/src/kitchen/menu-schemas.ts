import { z } from "zod";
import { amountSchema, byIdSchema, idSchema, requiredText } from "../common/schemas";

/** The till names the options that it chooses, so two of one name couldn't be told apart. */
function refuseRepeatedNames(entries: { name: string }[], context: z.RefinementCtx): void {
  const index = entries.findIndex(({ name }, at) => entries.findIndex((other) => other.name === name) < at);
  if (index >= 0) context.addIssue({ code: "custom", path: [index, "name"], message: "That name is used twice." });
}

const optionGroupSchema = z.object({
  name: requiredText(60, "Enter a name, such as Size."),
  pick: z.enum(["one", "several"]),
  options: z
    .array(z.object({ name: requiredText(60, "Enter a name."), priceMinor: amountSchema }))
    .min(1, "Give each group at least one option.")
    .max(20, { error: "A group has at most 20 options.", abort: true })
    .superRefine(refuseRepeatedNames),
});
export type OptionGroup = z.output<typeof optionGroupSchema>;

/** Saving is the same for a new item and a changed one: its sender makes the id. */
export const menuItemSchema = byIdSchema.extend({
  categoryId: idSchema,
  stationId: idSchema,
  name: requiredText(80, "Enter a name."),
  priceMinor: amountSchema,
  optionGroups: z
    .array(optionGroupSchema)
    .max(10, { error: "An item has at most 10 option groups.", abort: true })
    .superRefine(refuseRepeatedNames),
});
export type MenuItemDetails = z.output<typeof menuItemSchema>;
export type MenuItem = MenuItemDetails & { soldOut: boolean };

export const soldOutSchema = byIdSchema.extend({ soldOut: z.boolean() });
export type SoldOut = z.output<typeof soldOutSchema>;

export const menuCategorySchema = byIdSchema.extend({ name: requiredText(40, "Enter a name, such as Drinks.") });
export type MenuCategoryDetails = z.output<typeof menuCategorySchema>;
export type MenuCategory = MenuCategoryDetails & { items: MenuItem[] };

export const categoryOrderSchema = z.object({ ids: z.array(idSchema).max(500) });
export type CategoryOrder = z.output<typeof categoryOrderSchema>;
