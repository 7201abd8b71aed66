import type { MenuItem, OptionGroup } from "./menu-schemas";
import type { Choice } from "./order-schemas";

export function isChosen(choices: Choice[], { group, option }: Choice): boolean {
  return choices.some((choice) => choice.group === group && choice.option === option);
}

export function offeredChoices({ optionGroups }: MenuItem): Choice[] {
  return optionGroups.flatMap((group) => group.options.map(({ name }) => ({ group: group.name, option: name })));
}

/** The first option of each pick-one group. */
export function usualChoices({ optionGroups }: MenuItem): Choice[] {
  return optionGroups.flatMap(({ name, pick, options: [first] }) =>
    pick === "one" && first ? [{ group: name, option: first.name }] : [],
  );
}

export interface Quote {
  /** For one, with its options. */
  priceMinor: number;
  /** In the menu's order, as the cook will read them. */
  options: string[];
  /** Why it can't be sold like this. */
  problem?: string;
}

/** The till shows this, and the server works it out again from its own menu. */
export function quote(item: MenuItem, choices: Choice[]): Quote {
  const chosenFrom = (group: OptionGroup): OptionGroup["options"] =>
    group.options.filter(({ name }) => isChosen(choices, { group: group.name, option: name }));
  const chosen = item.optionGroups.flatMap(chosenFrom);
  const undecided = item.optionGroups.find((group) => group.pick === "one" && chosenFrom(group).length !== 1);

  const priced = {
    priceMinor: chosen.reduce((sum, { priceMinor }) => sum + priceMinor, item.priceMinor),
    options: chosen.map(({ name }) => name),
  };
  if (item.soldOut) return { ...priced, problem: `${item.name} is sold out.` };
  if (chosen.length < choices.length) return { ...priced, problem: `The options for ${item.name} have changed.` };
  return undecided ? { ...priced, problem: `Choose one “${undecided.name}” option for ${item.name}.` } : priced;
}

export function totalOf(lines: { qty: number; priceMinor: number }[]): number {
  return lines.reduce((sum, { qty, priceMinor }) => sum + qty * priceMinor, 0);
}
