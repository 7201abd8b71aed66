import type { NewProduct } from "@houselights/core/sales/product-schemas";

export const DAY_PASS: NewProduct = { name: "Day pass", kind: "visit", visits: 1, priceMinor: 1250, validDays: 1 };
export const FIVE_PACK: NewProduct = { name: "5-visit pack", kind: "pack", visits: 5, priceMinor: 5500, validDays: 90 };

export const PRODUCTS: NewProduct[] = [
  DAY_PASS,
  FIVE_PACK,
  { name: "10-visit pack", kind: "pack", visits: 10, priceMinor: 9900, validDays: 180 },
];
