import { counted } from "../common/wording";
import type { Product } from "./product-schemas";

/** "10 visits · Valid for 180 days" */
export function describeProduct({ visits, validDays }: Pick<Product, "visits" | "validDays">): string {
  return `${counted(visits, "visit")} · ${validDays === 1 ? "Valid on the day" : `Valid for ${validDays} days`}`;
}
