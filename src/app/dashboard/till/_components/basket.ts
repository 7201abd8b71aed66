import type { MenuItem } from "@houselights/core/kitchen/menu-schemas";
import { ORDER_LIMITS } from "@houselights/core/kitchen/order-limits";
import type { Choice } from "@houselights/core/kitchen/order-schemas";
import { isChosen, type Quote, quote } from "@houselights/core/kitchen/pricing";

export interface BasketLine {
  key: string;
  item: MenuItem;
  qty: number;
  choices: Choice[];
  note: string;
}

export type PricedLine = BasketLine & Quote;

function isSameDish(a: BasketLine, b: BasketLine): boolean {
  const hasSameChoices = a.choices.length === b.choices.length && a.choices.every((each) => isChosen(b.choices, each));
  return a.item.id === b.item.id && a.note === b.note && hasSameChoices;
}

/** Replaces the line of that key, or drops it at a quantity of nought. A new line joins its like, if it has one. */
export function withLine(lines: BasketLine[], line: BasketLine): BasketLine[] {
  if (lines.some(({ key }) => key === line.key)) {
    return lines.map((each) => (each.key === line.key ? line : each)).filter(({ qty }) => qty > 0);
  }
  const like = lines.find((each) => isSameDish(each, line));
  return like ? withLine(lines, { ...like, qty: Math.min(like.qty + line.qty, ORDER_LIMITS.qty) }) : [...lines, line];
}

/** By the menu as it is now, which may have changed since the line was added. */
export function priceLines(lines: BasketLine[], menu: MenuItem[]): PricedLine[] {
  return lines.map((line) => {
    const item = menu.find(({ id }) => id === line.item.id);
    return item
      ? { ...line, item, problem: undefined, ...quote(item, line.choices) }
      : { ...line, ...quote(line.item, line.choices), problem: "No longer on the menu." };
  });
}
