import { Refusal } from "@houselights/core/common/refusal";
import { MAX_AMOUNT } from "@houselights/core/common/schemas";
import type { MenuItem } from "@houselights/core/kitchen/menu-schemas";
import type { KitchenOrder, OrderLine, TillLine, TillOrder } from "@houselights/core/kitchen/order-schemas";
import { quote, totalOf } from "@houselights/core/kitchen/pricing";
import { formatMoney } from "@houselights/core/venues/formats";
import { prepared } from "@/lib/runtime/sql";
import { fixCurrency } from "@/lib/sales/currency";
import type { Actor } from "@/lib/venues/actor";
import { sendOnce, storeOrder } from "./send-order";

function priceLine({ menuItemId, choices, qty, note }: TillLine, menu: MenuItem[]): OrderLine & { priceMinor: number } {
  const item = menu.find(({ id }) => id === menuItemId);
  if (!item) throw new Refusal("not_found", "An item on this order is no longer on the menu.");
  const { problem, ...priced } = quote(item, choices);
  if (problem) throw new Refusal("conflict", problem);
  return { stationId: item.stationId, name: item.name, qty, note, ...priced };
}

/** An order, or an addition to one, from the dashboard's till. Names, stations and prices come from the menu. */
export function ringUpOrder({ venue }: Actor, request: TillOrder): Promise<KitchenOrder> {
  return sendOnce(venue, request.id, async (tx) => {
    const ids = request.items.map(({ menuItemId }) => menuItemId);
    const menu = await tx.rows<MenuItem>(
      prepared`SELECT * FROM "MenuItem" WHERE id = ANY(${ids}) AND "venueId" = ${venue.id}`,
    );
    const items = request.items.map((line) => priceLine(line, menu));
    const total = totalOf(items);
    if (total > MAX_AMOUNT) throw new Refusal("invalid_input", "That total is too large.");
    if (total !== (request.shownTotalMinor ?? total)) {
      throw new Refusal("conflict", `A price has changed. The total is now ${formatMoney(total, venue)}.`);
    }

    const order = await storeOrder(tx, venue, { ...request, items });
    await fixCurrency(tx, venue);
    return order;
  });
}
