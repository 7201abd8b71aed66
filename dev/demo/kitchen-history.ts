import { HOUR, MINUTE, SECOND } from "@houselights/core/common/time";
import type { MenuItem } from "@houselights/core/kitchen/menu-schemas";
import { quote, usualChoices } from "@houselights/core/kitchen/pricing";
import { atVenueTime, shiftDate, tradingDate } from "@houselights/core/venues/calendar";
import { randomUUID } from "node:crypto";
import type { Prisma } from "@/generated/prisma/client";
import { listStations } from "@/lib/kitchen/stations";
import { db } from "@/lib/runtime/runtime";
import type { Dice } from "../dice";
import type { Demo } from "./context";

const DAYS = 28;

/** A lunch and a dinner service, busier from Friday to Sunday. */
function orderTimes(date: string, timeZone: string, dice: Dice): Date[] {
  const noon = atVenueTime(date, "12:00", timeZone).getTime();
  const length = [5, 6, 0].includes(new Date(date).getUTCDay()) ? dice.between(24, 34) : dice.between(12, 20);
  const minutes = Array.from({ length }, () => (dice.chance(35) ? dice.between(0, 130) : dice.between(330, 570)));
  return minutes.sort((a, b) => a - b).map((minute) => new Date(noon + minute * MINUTE));
}

/** Four weeks of finished orders, written in bulk: through the till they would take many seconds. */
export async function seedKitchenHistory({ owner, clock, dice }: Demo, menu: MenuItem[]): Promise<void> {
  const { id: venueId, timeZone } = owner.venue;
  const stations = (await listStations(owner)).items;
  const orders: Prisma.KitchenOrderCreateManyInput[] = [];
  const tickets: Prisma.TicketCreateManyInput[] = [];
  const items: Prisma.TicketItemCreateManyInput[] = [];

  function addOrder(receivedAt: Date, index: number): void {
    const orderId = randomUUID();
    const dishes = [...new Set(Array.from({ length: dice.between(1, 3) }, () => dice.pick(menu)))];
    orders.push({
      id: orderId,
      venueId,
      number: index + 1,
      label: `Table ${dice.between(1, 14)}`,
      createdAt: receivedAt,
    });

    for (const [position, { id: stationId, amberAfterSeconds }] of stations.entries()) {
      const own = dishes.filter((dish) => dish.stationId === stationId);
      if (own.length === 0) continue;
      const percentOfAmber = dice.chance(12) ? dice.between(150, 280) : dice.between(45, 135);
      const bumpedAt = new Date(receivedAt.getTime() + (amberAfterSeconds * percentOfAmber * SECOND) / 100);
      const id = randomUUID();
      tickets.push({
        id,
        venueId,
        orderId,
        requestId: orderId,
        stationId,
        position,
        status: "bumped",
        receivedAt,
        bumpedAt,
      });
      own.forEach((dish, line) => {
        const made = { name: dish.name, qty: dice.between(1, 3), ...quote(dish, usualChoices(dish)) };
        items.push({ id: randomUUID(), ticketId: id, position: line, bumpedAt, ...made });
      });
    }
  }

  const today = tradingDate(clock.now(), timeZone);
  const isLongDone = (time: Date): boolean => clock.now().getTime() - time.getTime() > HOUR;
  for (let day = -DAYS; day <= 0; day++) {
    orderTimes(shiftDate(today, day), timeZone, dice).filter(isLongDone).forEach(addOrder);
  }
  await db().kitchenOrder.createMany({ data: orders });
  await db().ticket.createMany({ data: tickets });
  await db().ticketItem.createMany({ data: items });
}
