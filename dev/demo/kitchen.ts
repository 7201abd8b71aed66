import { MINUTE } from "@houselights/core/common/time";
import type { MenuItem } from "@houselights/core/kitchen/menu-schemas";
import type { TillLine } from "@houselights/core/kitchen/order-schemas";
import { offeredChoices } from "@houselights/core/kitchen/pricing";
import { randomUUID } from "node:crypto";
import { ringUpOrder } from "@/lib/kitchen/ring-up";
import type { Demo } from "./context";
import { seedKitchenHistory } from "./kitchen-history";
import { seedMenu } from "./kitchen-menu";

type Line = [qty: number, dish: string, options?: string[], note?: string];

/** A red, an amber and two green tickets for the grill. */
const WAITING: { label: string; minutesAgo: number; lines: Line[] }[] = [
  {
    label: "Table 4",
    minutesAgo: 11,
    lines: [
      [2, "Cheeseburger", ["Medium", "Bacon"]],
      [1, "Halloumi wrap", [], "Sesame allergy: no tahini"],
      [2, "Chips", ["Large"]],
    ],
  },
  {
    label: "Priya",
    minutesAgo: 5.5,
    lines: [
      [1, "Steak sandwich", ["Well done"], "Cut in half to share"],
      [2, "Corn on the cob"],
      [2, "Lemonade"],
    ],
  },
  {
    label: "Pitch 2",
    minutesAgo: 1,
    lines: [
      [4, "Hot dog"],
      [1, "Cheeseburger", ["Well done", "No pickles"]],
      [2, "Chicken wings", ["Buffalo"]],
      [4, "Pale ale"],
    ],
  },
  { label: "Table 9", minutesAgo: 0, lines: [[1, "Chicken burger", ["Jalapeños"]]] },
];

function toTillLine([qty, dish, options = [], note]: Line, menu: MenuItem[]): TillLine {
  const item = menu.find(({ name }) => name === dish);
  if (!item) throw new Error(`${dish} isn't on the demo menu.`);
  return {
    menuItemId: item.id,
    qty,
    note,
    choices: offeredChoices(item).filter(({ option }) => options.includes(option)),
  };
}

export async function seedKitchen(demo: Demo): Promise<void> {
  const menu = await seedMenu(demo.owner);
  await seedKitchenHistory(demo, menu);
  for (const { label, minutesAgo, lines } of WAITING) {
    demo.clock.set(new Date(Date.now() - minutesAgo * MINUTE));
    await ringUpOrder(demo.owner, { id: randomUUID(), label, items: lines.map((line) => toTillLine(line, menu)) });
  }
}
