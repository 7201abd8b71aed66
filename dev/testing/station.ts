import type { OrderLine } from "@houselights/core/kitchen/order-schemas";
import type { Station } from "@houselights/core/kitchen/station-schemas";
import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { randomUUID } from "node:crypto";
import { sendKitchenOrder } from "@/lib/kitchen/send-order";
import { createStation } from "@/lib/kitchen/stations";
import { findTickets } from "@/lib/kitchen/ticket-rows";
import { rows, sql } from "@/lib/runtime/sql";
import type { Assignment, TestVenue } from "./venue";

const USUAL_LINES = [
  { name: "Cheeseburger", qty: 4 },
  { name: "Hot dog", qty: 1 },
  { name: "Halloumi wrap", qty: 2 },
];

export interface TestStation extends Station {
  /** Makes a screen this station's display. */
  assignment: Assignment;
  order: (lines?: Omit<OrderLine, "stationId">[], label?: string) => Promise<Ticket | undefined>;
  /** Every ticket that it has ever had, as stored. */
  tickets: () => Promise<Ticket[]>;
}

export async function openStation({ owner }: TestVenue, name: string = "Grill"): Promise<TestStation> {
  const station = await createStation(owner, { name });
  const stationId = station.id;
  return {
    ...station,
    assignment: { role: "kitchen", stationId },
    async order(lines = USUAL_LINES, label = "Table 4"): Promise<Ticket | undefined> {
      const items = lines.map((line) => ({ ...line, stationId }));
      return (await sendKitchenOrder(owner, { id: randomUUID(), label, items })).tickets[0];
    },
    tickets: () => findTickets({ rows }, owner.venue.id, sql`t."stationId" = ${stationId}`),
  };
}
