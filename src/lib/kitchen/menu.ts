import { notFound } from "@houselights/core/common/refusal";
import type { ById } from "@houselights/core/common/schemas";
import type {
  CategoryOrder,
  MenuCategory,
  MenuCategoryDetails,
  MenuItemDetails,
  OptionGroup,
  SoldOut,
} from "@houselights/core/kitchen/menu-schemas";
import { db } from "@/lib/runtime/runtime";
import { type Transaction, transaction } from "@/lib/runtime/transaction";
import type { Actor } from "@/lib/venues/actor";
import { lockStation } from "./stations";

export async function readMenu({ venue }: Actor): Promise<MenuCategory[]> {
  const categories = await db().menuCategory.findMany({
    where: { venueId: venue.id },
    orderBy: [{ position: "asc" }, { name: "asc" }],
    select: { id: true, name: true, items: { omit: { venueId: true }, orderBy: [{ name: "asc" }, { id: "asc" }] } },
  });
  return categories.map((category) => ({
    ...category,
    items: category.items.map((item) => ({ ...item, optionGroups: item.optionGroups as OptionGroup[] })),
  }));
}

/** `edit` counts the rows that it reached. None means that the thing isn't this venue's. */
function editMenu(venue: ById, thing: string, edit: (tx: Transaction) => Promise<{ count: number }>): Promise<void> {
  return transaction(async (tx) => {
    if ((await edit(tx)).count === 0) throw notFound(thing);
    tx.record({ type: "menu.changed", venueId: venue.id });
  });
}

export function saveCategory({ venue }: Actor, { id, name }: MenuCategoryDetails): Promise<void> {
  return editMenu(venue, "category", async ({ db: { menuCategory } }) => {
    const { _max: last } = await menuCategory.aggregate({ where: { venueId: venue.id }, _max: { position: true } });
    const where = { id, venueId: venue.id };
    await menuCategory.createMany({
      data: { ...where, name, position: (last.position ?? 0) + 1 },
      skipDuplicates: true,
    });
    return menuCategory.updateMany({ where, data: { name } });
  });
}

export function orderCategories({ venue }: Actor, { ids }: CategoryOrder): Promise<void> {
  return editMenu(venue, "category", async ({ db: { menuCategory } }) => {
    for (const id of ids.toSorted()) {
      const moved = await menuCategory.updateMany({
        where: { id, venueId: venue.id },
        data: { position: ids.indexOf(id) },
      });
      if (moved.count === 0) return moved;
    }
    return { count: ids.length };
  });
}

export function removeCategory({ venue }: Actor, { id }: ById): Promise<void> {
  return editMenu(venue, "category", (tx) => tx.db.menuCategory.deleteMany({ where: { id, venueId: venue.id } }));
}

export function saveMenuItem({ venue }: Actor, { id, ...details }: MenuItemDetails): Promise<void> {
  return editMenu(venue, "menu item", async (tx) => {
    await lockStation(tx, venue, details.stationId);
    const category = await tx.db.menuCategory.findUnique({ where: { id: details.categoryId, venueId: venue.id } });
    if (!category) throw notFound("category");

    const where = { id, venueId: venue.id };
    await tx.db.menuItem.createMany({ data: { ...where, ...details }, skipDuplicates: true });
    return tx.db.menuItem.updateMany({ where, data: details });
  });
}

export function setSoldOut({ venue }: Actor, { id, soldOut }: SoldOut): Promise<void> {
  return editMenu(venue, "menu item", (tx) =>
    tx.db.menuItem.updateMany({ where: { id, venueId: venue.id }, data: { soldOut } }),
  );
}

/** Tickets keep their own copy of an item's name and price. */
export function removeMenuItem({ venue }: Actor, { id }: ById): Promise<void> {
  return editMenu(venue, "menu item", (tx) => tx.db.menuItem.deleteMany({ where: { id, venueId: venue.id } }));
}
