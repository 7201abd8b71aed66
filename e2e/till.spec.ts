import { listOpenOrders } from "@/lib/kitchen/open-orders";
import { expect, openPage, test } from "./support/fixtures";
import { card, headerOf, ringUpTableFour, sendOrder, setUpGrill, tile } from "./support/kitchen";

const press = (within, name) => within.getByRole("button", { name, exact: true }).click();

test("a new venue sets up a station and a menu, sells from it and sells out", async ({ dashboard }) => {
  const dialog = dashboard.getByRole("dialog");
  const fill = (label, text) => dialog.getByLabel(label, { exact: true }).last().fill(text);
  await openPage(dashboard, "/dashboard/stations");
  await press(dashboard, "Add a station");
  await fill("Name", "Oven");
  await fill("Amber from (minutes)", "12");
  await press(dialog, "Add station");
  await expect(dialog.getByText("Red has to come later than amber.")).toBeVisible();
  await fill("Red after (minutes)", "17.5");
  await press(dialog, "Add station");
  await expect(dashboard.getByRole("row", { name: "Oven" })).toContainText("12 min17:30 min");

  await openPage(dashboard, "/dashboard/menu");
  await press(dashboard, "Add a category");
  await fill("Name", "Pizza");
  await press(dialog, "Add category");
  await press(dashboard, "Add an item");
  await fill("Name", "Margherita");
  await fill("Price (GBP)", "8.95");
  await press(dialog, "Add a group of options");
  await fill("Group name", "Size");
  await fill("Option 1", "Small");
  await press(dialog, "Add an option");
  await fill("Extra (GBP)", "3");
  await press(dialog, "Add item");
  await expect(dialog.getByLabel("Option 2", { exact: true })).toHaveAccessibleDescription("Enter a name.");
  await fill("Option 2", "Large");
  await press(dialog, "Add item");
  await expect(dashboard.getByRole("row", { name: "Margherita" })).toContainText("Oven£8.95");

  await openPage(dashboard, "/dashboard/till");
  await expect(dashboard.getByText("No screen is online at Oven.")).toBeVisible();
  await expect(dashboard.getByRole("region", { name: "To pay at the counter" })).toBeVisible();
  await tile(dashboard, "Margherita").click();
  await dialog.getByLabel("Large").check();
  await press(dialog, "Add · £11.95");
  await sendOrder(dashboard, "Order #1 sent");
  await press(dashboard, "Mark sold out");
  await tile(dashboard, "Margherita").click();
  await press(dashboard, "Back to selling");
  await expect(tile(dashboard, "Margherita Sold out")).toBeDisabled();
});

test("an order is voided, readied, added to and cancelled", async ({ dashboard, venue, pairTablet }) => {
  const tablet = await pairTablet(await setUpGrill(venue));
  await ringUpTableFour(dashboard);
  const [order, ticket] = [dashboard.getByRole("article", { name: "Order 1" }), card(tablet, 1)];
  await expect(dashboard.getByText("No screen is online at Bar or Fryer.")).toBeVisible();

  await press(order, "Void");
  await press(dashboard, "One more Hot dog to void");
  await press(dashboard, "Void 1 item");
  await expect(ticket.getByText("2 × Hot dog")).toHaveCSS("text-decoration-line", "line-through");
  await expect(ticket.getByText("1 × Hot dog")).toHaveCSS("text-decoration-line", "none");
  await expect(order).toContainText("£25.75");

  await headerOf(ticket).click();
  await expect(order.getByText("Ready")).toBeVisible();

  await press(order, "Add items");
  await tile(dashboard, "Corn on the cob").click();
  await sendOrder(dashboard, "Added to order #1");
  await expect(ticket).toContainText("Added to order1 × Corn on the cob");
  await expect(order.getByText("Ready")).toBeHidden();

  await press(order, "Void");
  await press(dashboard, "Void whole order");
  await ticket.getByText("Cancelled").click();
  await expect(tablet.getByText("All clear")).toBeVisible();
  await expect(dashboard.getByText("Nothing in the kitchen")).toBeVisible();
});

test("an order whose reply is lost is kept, and sending it again makes it once", async ({ dashboard, venue }) => {
  await setUpGrill(venue);
  await openPage(dashboard, "/dashboard/till");
  await tile(dashboard, "Lemonade").click();
  await dashboard.route("**/dashboard/till", (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await sendOrder(dashboard, "The kitchen may not have this yet.");
  expect(await listOpenOrders(venue.owner)).toHaveLength(1);
  await sendOrder(dashboard, "Order #1 sent");
  expect(await listOpenOrders(venue.owner)).toHaveLength(1);
});
