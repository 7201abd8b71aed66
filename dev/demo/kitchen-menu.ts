import type { MenuItem, OptionGroup } from "@houselights/core/kitchen/menu-schemas";
import { randomUUID } from "node:crypto";
import { readMenu, saveCategory, saveMenuItem } from "@/lib/kitchen/menu";
import { createStation } from "@/lib/kitchen/stations";
import type { Actor } from "@/lib/venues/actor";

function group(name: string, pick: OptionGroup["pick"], prices: Record<string, number>): OptionGroup {
  return { name, pick, options: Object.entries(prices).map(([option, priceMinor]) => ({ name: option, priceMinor })) };
}

const COOKED = group("Cooked", "one", { Medium: 0, "Well done": 0 });
const EXTRAS = group("Extras", "several", { Bacon: 150, "Extra cheese": 100, Jalapeños: 50, "No pickles": 0 });
const SIZE = group("Size", "one", { Regular: 0, Large: 80 });
const SAUCE = group("Sauce", "one", { Barbecue: 0, Buffalo: 0, "Honey and garlic": 0 });
const MILK = group("Milk", "one", { "Whole milk": 0, "Oat milk": 40 });

type Dish = [name: string, priceMinor: number, station: { id: string }, ...optionGroups: OptionGroup[]];

/** Three stations and what they make. */
export async function seedMenu(owner: Actor): Promise<MenuItem[]> {
  const grill = await createStation(owner, { name: "Grill" });
  const fryer = await createStation(owner, { name: "Fryer", amberAfterSeconds: 240, redAfterSeconds: 480 });
  const bar = await createStation(owner, { name: "Bar", amberAfterSeconds: 180, redAfterSeconds: 360 });
  const dishes: Record<string, Dish[]> = {
    Mains: [
      ["Cheeseburger", 950, grill, COOKED, EXTRAS],
      ["Chicken burger", 925, grill, EXTRAS],
      ["Halloumi wrap", 825, grill],
      ["Hot dog", 650, grill],
      ["Steak sandwich", 1175, grill, COOKED],
      ["Fish and chips", 1150, fryer],
    ],
    Sides: [
      ["Chips", 350, fryer, SIZE],
      ["Chicken wings", 675, fryer, SAUCE],
      ["Onion rings", 395, fryer],
      ["Corn on the cob", 325, grill],
    ],
    Drinks: [
      ["Flat white", 330, bar, MILK],
      ["Lemonade", 280, bar],
      ["Milkshake", 475, bar, group("Flavour", "one", { Vanilla: 0, Chocolate: 0, Strawberry: 0 })],
      ["Pale ale", 540, bar],
    ],
  };

  for (const [category, items] of Object.entries(dishes)) {
    const categoryId = randomUUID();
    await saveCategory(owner, { id: categoryId, name: category });
    for (const [name, priceMinor, station, ...optionGroups] of items) {
      await saveMenuItem(owner, {
        id: randomUUID(),
        categoryId,
        stationId: station.id,
        name,
        priceMinor,
        optionGroups,
      });
    }
  }
  return (await readMenu(owner)).flatMap(({ items }) => items);
}
