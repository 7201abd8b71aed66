"use server";

import {
  newProductSchema,
  productArchivingSchema,
  productArrangementSchema,
  productChangeSchema,
} from "@houselights/core/sales/product-schemas";
import { archiveProduct, arrangeProducts, changeProduct, createProduct } from "@/lib/sales/products";
import { action } from "./support/define";

export const createProductAction = action("products.manage", newProductSchema, createProduct);
export const changeProductAction = action("products.manage", productChangeSchema, changeProduct);
export const archiveProductAction = action("products.manage", productArchivingSchema, archiveProduct);
export const arrangeProductsAction = action("products.manage", productArrangementSchema, arrangeProducts);
