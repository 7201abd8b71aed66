import { MINUTE } from "@houselights/core/common/time";
import type { ItemVoid, OrderLine } from "@houselights/core/kitchen/order-schemas";
import { applyVoids, splitIntoTickets } from "@houselights/core/kitchen/orders";
import { applyTap, isInPlay } from "@houselights/core/kitchen/taps";
import type { TapReceipt, Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { oldestFirst } from "@houselights/core/kitchen/ticket-state";
import { randomUUID } from "node:crypto";
import type { DeviceServices } from "@/server/device-api/services";
import { FAKE_STATION } from "./screens";
import type { FakeWorld } from "./world";

export interface FakeKitchen {
  services: DeviceServices["kitchen"];
  /** Sends an order to the fake server's one station. */
  order: (label: string, lines: Omit<OrderLine, "stationId">[], minutesAgo?: number) => Ticket[];
  voidItem: (request: ItemVoid) => void;
  /** Puts something on the board, for someone trying the fake server by hand. */
  addSamples: () => void;
}

export function createFakeKitchen({ venue, now, publish }: FakeWorld): FakeKitchen {
  const tickets = new Map<string, Ticket>();

  function keep(type: "ticket.created" | "ticket.changed", ticket: Ticket): void {
    tickets.set(ticket.id, ticket);
    publish({ type, venueId: venue.id, ticket });
  }

  function save(changed: Ticket | undefined): TapReceipt {
    if (changed) keep("ticket.changed", { ...changed, version: changed.version + 1 });
    return { result: changed ? "applied" : "ignored" };
  }

  const order: FakeKitchen["order"] = (label, lines, minutesAgo = 0) => {
    const made = splitIntoTickets(
      { id: randomUUID(), number: tickets.size + 1, label },
      lines.map((line) => ({ ...line, id: randomUUID(), stationId: FAKE_STATION.id })),
      { receivedAt: new Date(now().getTime() - minutesAgo * MINUTE).toISOString(), isAddition: false },
      randomUUID,
    );
    made.forEach((ticket) => keep("ticket.created", ticket));
    return made;
  };

  return {
    order,
    voidItem: (request) => tickets.forEach((ticket) => save(applyVoids(ticket, [request]))),
    addSamples(): void {
      order("Table 2", [{ name: "Hot dog", qty: 2, options: ["Fried onions"] }], 11);
      order("Priya", [{ name: "Cheeseburger", qty: 1, options: ["Well done"], note: "No pickles" }], 6);
      order("Table 9", [{ name: "Halloumi wrap", qty: 3 }]);
    },
    services: {
      listStationTickets: async () => ({
        items: [...tickets.values()].filter((ticket) => isInPlay(ticket, now().getTime())).sort(oldestFirst),
      }),
      async takeTap({ stationId, formerStationIds }, tap): Promise<TapReceipt> {
        const ticket = [stationId, ...formerStationIds].includes(FAKE_STATION.id)
          ? tickets.get(tap.ticketId)
          : undefined;
        return save(ticket && applyTap(ticket, tap, now().getTime()));
      },
    },
  };
}
