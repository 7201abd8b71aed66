import { parseInput } from "@houselights/core/common/parse-input";
import { menuItemSchema } from "@houselights/core/kitchen/menu-schemas";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { seedMenu } from "@dev/demo/kitchen-menu";
import { test } from "@dev/testing/fixtures";
import { createTestVenue } from "@dev/testing/venue";
import { db } from "@/lib/runtime/runtime";
import {
  orderCategories,
  readMenu,
  removeCategory,
  removeMenuItem,
  saveCategory,
  saveMenuItem,
  setSoldOut,
} from "../menu";
import { listOpenOrders } from "../open-orders";
import { ringUpOrder } from "../ring-up";
import { voidOrderItems } from "../voids";

const MEDIUM = { group: "Cooked", option: "Medium" };
const BACON = { group: "Extras", option: "Bacon" };

const burgerOf = async ({ owner }) => (await seedMenu(owner)).find(({ name }) => name === "Cheeseburger");
const twoOf = (item, choices) => ({ id: randomUUID(), label: "", items: [{ menuItemId: item.id, qty: 2, choices }] });

test("the menu sets an order's names, station and total, and a void lowers the total", async ({ venue }) => {
  const burger = await burgerOf(venue);
  const { id, tickets } = await ringUpOrder(venue.owner, twoOf(burger, [BACON, MEDIUM]));
  expect(tickets).toMatchObject([
    { stationId: burger.stationId, items: [{ name: "Cheeseburger", options: ["Medium", "Bacon"] }] },
  ]);
  expect(await listOpenOrders(venue.owner)).toMatchObject([{ totalMinor: 2200 }]);
  expect(await db().venue.findUnique({ where: { id: venue.owner.venue.id } })).toMatchObject({ currencyFixed: true });

  await voidOrderItems(venue.owner, { id, items: [{ id: tickets[0].items[0].id, voidedQty: 1 }] });
  await removeMenuItem(venue.owner, burger);
  expect(await listOpenOrders(venue.owner)).toMatchObject([{ totalMinor: 1100 }]);
});

test("an order that doesn't fit the menu as it now stands is refused", async ({ venue }) => {
  const burger = await burgerOf(venue);
  const send = (choices, more) => ringUpOrder(venue.owner, { ...twoOf(burger, choices), ...more });

  await expect(send([BACON])).rejects.toThrow("Choose one “Cooked” option");
  await expect(send([MEDIUM, { ...MEDIUM, option: "Well done" }])).rejects.toThrow("Choose one “Cooked” option");
  await expect(send([MEDIUM, { ...BACON, option: "Truffle" }])).rejects.toThrow(
    "options for Cheeseburger have changed",
  );
  await expect(send([MEDIUM], { shownTotalMinor: 1800 })).rejects.toThrow("The total is now £19.00.");
  expect(await listOpenOrders(venue.owner)).toEqual([]);
});

test("a sold-out item is refused, but the retry of an order that got the last one isn't", async ({ venue }) => {
  const burger = await burgerOf(venue);
  const request = twoOf(burger, [MEDIUM]);
  const sent = await ringUpOrder(venue.owner, request);
  await setSoldOut(venue.owner, { id: burger.id, soldOut: true });

  expect(await ringUpOrder(venue.owner, request)).toEqual(sent);
  await expect(ringUpOrder(venue.owner, twoOf(burger, [MEDIUM]))).rejects.toThrow("Cheeseburger is sold out.");
});

test("categories keep the order that they are given, and saving one twice makes one", async ({ venue }) => {
  const [drinks, mains] = ["Drinks", "Mains"].map((name) => ({ id: randomUUID(), name }));
  for (const category of [mains, drinks, mains]) await saveCategory(venue.owner, category);
  expect(await readMenu(venue.owner)).toMatchObject([mains, drinks]);
  await orderCategories(venue.owner, { ids: [drinks.id, mains.id] });
  expect(await readMenu(venue.owner)).toMatchObject([drinks, mains]);
});

test("two options of one name are refused, beside the second", async ({ venue }) => {
  const burger = await burgerOf(venue);
  burger.optionGroups[0].options[1].name = "Medium";
  expect(() => parseInput(menuItemSchema, burger)).toThrow("optionGroups.0.options.1.name: That name is used twice.");
});

test("another venue can't sell from or change the menu", async ({ server, venue }) => {
  const burger = await burgerOf(venue);
  const before = await readMenu(venue.owner);
  const rival = await createTestVenue(server);
  const theirs = await burgerOf(rival);
  const category = { id: burger.categoryId, name: "Ours" };

  for (const attempt of [
    () => ringUpOrder(rival.owner, twoOf(burger, [MEDIUM])),
    () => saveMenuItem(rival.owner, { ...theirs, id: burger.id }),
    () => saveMenuItem(rival.owner, { ...theirs, categoryId: burger.categoryId }),
    () => saveMenuItem(rival.owner, { ...theirs, stationId: burger.stationId }),
    () => setSoldOut(rival.owner, { id: burger.id, soldOut: true }),
    () => removeMenuItem(rival.owner, burger),
    () => saveCategory(rival.owner, category),
    () => orderCategories(rival.owner, { ids: [category.id] }),
    () => removeCategory(rival.owner, category),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ failure: { code: "not_found" } });
  }
  expect(await readMenu(venue.owner)).toEqual(before);
});
