import { seedMenu } from "@dev/demo/kitchen-menu";
import { listOpenOrders } from "@/lib/kitchen/open-orders";
import { expect, openPage } from "./fixtures";

/** Gives the venue the demo menu, and returns what makes a screen the Grill's. */
export async function setUpGrill(venue) {
  const [{ stationId }] = await seedMenu(venue.owner);
  return { role: "kitchen", stationId };
}

export const tile = (till, name) => till.getByRole("region", { name: "Menu" }).getByRole("button", { name });
export const card = (tablet, number) => tablet.getByRole("group", { name: `Order ${number}`, exact: true });
export const headerOf = (ticket) => ticket.getByRole("button").first();

export async function sendOrder(till, confirmation) {
  await till.getByRole("button", { name: "Send to kitchen" }).click();
  await expect(till.getByText(confirmation)).toBeVisible();
}

/** Order 1: a burger with options and a note, two hot dogs and a wrap. */
export async function ringUpTableFour(till) {
  await openPage(till, "/dashboard/till");
  await tile(till, "Cheeseburger").click();
  await till.getByLabel("Well done").check();
  await till.getByLabel("Bacon").check();
  await till.getByLabel("Note for the kitchen").fill("Sesame allergy");
  await till.getByRole("button", { name: "Add · £11.00" }).click();
  for (const name of ["Hot dog", "Hot dog", "Halloumi wrap"]) await tile(till, name).click();
  await till.getByLabel("Table or name").fill("Table 4");
  await sendOrder(till, "Charge £32.25");
}

export async function bumpedOnServer(venue) {
  const [{ tickets }] = await listOpenOrders(venue.owner);
  return tickets[0].items.filter(({ bumpedAt }) => bumpedAt).map(({ name }) => name);
}
