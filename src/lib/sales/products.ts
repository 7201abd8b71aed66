import { notFound } from "@houselights/core/common/refusal";
import type { List } from "@houselights/core/common/schemas";
import type {
  NewProduct,
  Product,
  ProductArchiving,
  ProductArrangement,
  ProductChange,
} from "@houselights/core/sales/product-schemas";
import { randomUUID } from "node:crypto";
import type { Product as ProductRow } from "@/generated/prisma/client";
import { db, now } from "@/lib/runtime/runtime";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import type { ActingVenue, Actor } from "@/lib/venues/actor";
import { reconfigureScreens } from "@/lib/venues/settings";

function toProduct({ id, name, kind, visits, priceMinor, validDays }: ProductRow, { currency }: ActingVenue): Product {
  return { id, name, kind, visits, priceMinor, validDays, currency };
}

async function findProducts(venue: ActingVenue, archivedAt: null | { not: null }): Promise<List<Product>> {
  const products = await db().product.findMany({
    where: { venueId: venue.id, archivedAt },
    orderBy: [{ position: "asc" }, { name: "asc" }],
  });
  return { items: products.map((product) => toProduct(product, venue)) };
}

/** What is on sale, in the order that the kiosk shows it. */
export function listProducts({ venue }: Actor): Promise<List<Product>> {
  return findProducts(venue, null);
}

export function listArchivedProducts({ venue }: Actor): Promise<List<Product>> {
  return findProducts(venue, { not: null });
}

/** Runs a change to one product, tells the kiosks, and gives the product as it then is. */
function saving(
  venue: ActingVenue,
  id: string,
  change: (products: Transaction["db"]["product"]) => Promise<unknown>,
): Promise<Product> {
  return transaction(async (tx) => {
    await reconfigureScreens(tx, venue.id);
    await change(tx.db.product);
    const product = await tx.db.product.findUnique({ where: { id, venueId: venue.id } });
    if (!product) throw notFound("product");
    return toProduct(product, venue);
  });
}

export function createProduct({ venue }: Actor, { id = randomUUID(), ...details }: NewProduct): Promise<Product> {
  return saving(venue, id, async (products) => {
    const position = await products.count({ where: { venueId: venue.id } });
    return products.createMany({ data: { ...details, id, venueId: venue.id, position }, skipDuplicates: true });
  });
}

export function changeProduct({ venue }: Actor, { id, ...data }: ProductChange): Promise<Product> {
  return saving(venue, id, (products) => products.updateMany({ where: { id, venueId: venue.id }, data }));
}

export function archiveProduct({ venue }: Actor, { id, archived }: ProductArchiving): Promise<Product> {
  const data = { archivedAt: archived ? now() : null };
  return saving(venue, id, (products) => products.updateMany({ where: { id, venueId: venue.id }, data }));
}

export function arrangeProducts({ venue }: Actor, { ids }: ProductArrangement): Promise<void> {
  return transaction(async (tx) => {
    await reconfigureScreens(tx, venue.id);
    for (const [position, id] of ids.entries()) {
      const { count } = await tx.db.product.updateMany({ where: { id, venueId: venue.id }, data: { position } });
      if (count === 0) throw notFound("product");
    }
  });
}
