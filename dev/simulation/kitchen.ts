import type { KitchenOrder } from "@houselights/core/kitchen/order-schemas";
import { isOpen } from "@houselights/core/kitchen/ticket-state";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { TapStorage } from "~/features/kitchen/logic/tap-queue";
import { listStationTickets } from "@/lib/kitchen/board";
import type { ScreenActor } from "@/lib/screens/screen-actor";
import type { Dice } from "../dice";
import { createHeadlessKitchen, type HeadlessKitchen, memoryTaps } from "../testing/headless-kitchen";
import { openStation } from "../testing/station";
import type { TestVenue } from "../testing/venue";
import type { Ledger } from "./ledger";
import { type Department, insist, several, type Turn } from "./people";
import { installScreen } from "./screens";
import type { World } from "./world";

const SCREENS_PER_STATION = 2;
/** Cooks leave these, so that the night doesn't end with empty boards, which would agree with anything. */
const TICKETS_LEFT_OPEN = 2;
const FULL_BOARD = 30;
const MAX_QUEUED_TAPS = 20;

/** A tap leaves a tablet's storage only on the server's receipt. */
function watchedTaps(ledger: Ledger): TapStorage {
  const taps = memoryTaps();
  return {
    ...taps,
    remove(id): Promise<void> {
      ledger.acknowledge("bump or recall", id);
      return taps.remove(id);
    },
  };
}

function cookAt({ store, bump, recall }: HeadlessKitchen): Turn {
  return async (dice) => {
    const { open, bumped, queuedTaps } = store.getState();
    if (open.length <= TICKETS_LEFT_OPEN || queuedTaps >= MAX_QUEUED_TAPS) return;
    const latest = bumped.at(-1);
    if (latest && dice.chance(10)) return recall(latest.id);
    const { id, items } = dice.pick(open.slice(0, -TICKETS_LEFT_OPEN));
    bump(id, dice.chance(80) ? items.find(({ bumpedAt }) => !bumpedAt)?.id : undefined);
  };
}

async function boardAgrees({ store }: HeadlessKitchen, stored: ScreenActor): Promise<boolean> {
  const { items } = await listStationTickets(stored);
  const { open, queuedTaps } = store.getState();
  return queuedTaps === 0 && isDeepStrictEqual(open, items.filter(isOpen));
}

export async function openKitchen(world: World, venue: TestVenue): Promise<Department> {
  const { ledger } = world;
  const stations = [await openStation(venue, "Grill"), await openStation(venue, "Fryer")];
  const screens = await several(stations.length * SCREENS_PER_STATION, (index) =>
    installScreen(world, venue, { role: "kitchen", stationId: stations[index % stations.length]?.id }, (parts) =>
      createHeadlessKitchen({ ...parts, taps: watchedTaps(ledger) }),
    ),
  );

  async function ringUp(dice: Dice): Promise<void> {
    if (screens.every(({ tablet }) => tablet.store.getState().openTickets >= FULL_BOARD)) return;
    const items = Array.from({ length: dice.between(1, 6) }, (_, line) => ({
      stationId: dice.pick(stations).id,
      name: `Dish ${line}`,
      qty: dice.between(1, 4),
    }));
    const request = { id: randomUUID(), label: `Table ${dice.between(1, 30)}`, items };
    const { tickets } = await insist(() => venue.api.post<KitchenOrder>("/kitchen-orders", request));
    ledger.acknowledge("kitchen order", `${request.id} ${items.length}`);
    if (!dice.chance(15)) return;

    const { id } = dice.pick(dice.pick(tickets).items);
    await insist(() => venue.api.patch(`/ticket-items/${id}`, { voidedQty: 1 }));
    ledger.acknowledge("void", id);
  }

  return {
    screens: screens.map((screen) => ({ ...screen, agreesWith: (stored) => boardAgrees(screen.tablet, stored) })),
    people: [ringUp, ...screens.map(({ tablet }) => cookAt(tablet))],
  };
}
