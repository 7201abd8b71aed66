"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import {
  categoryOrderSchema,
  menuCategorySchema,
  menuItemSchema,
  soldOutSchema,
} from "@houselights/core/kitchen/menu-schemas";
import {
  orderCategories,
  removeCategory,
  removeMenuItem,
  saveCategory,
  saveMenuItem,
  setSoldOut,
} from "@/lib/kitchen/menu";
import { action } from "./support/define";

export const saveCategoryAction = action("kitchen.manage", menuCategorySchema, saveCategory);
export const orderCategoriesAction = action("kitchen.manage", categoryOrderSchema, orderCategories);
export const removeCategoryAction = action("kitchen.manage", byIdSchema, removeCategory);
export const saveMenuItemAction = action("kitchen.manage", menuItemSchema, saveMenuItem);
export const removeMenuItemAction = action("kitchen.manage", byIdSchema, removeMenuItem);
// Whoever is on the till is the first to hear that something has run out.
export const setSoldOutAction = action("till.operate", soldOutSchema, setSoldOut);
