import { isOpen, oldestFirst } from "@houselights/core/kitchen/ticket-state";
import fc from "fast-check";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, vi } from "vitest";
import { test } from "@dev/testing/fixtures";
import { openStation } from "@dev/testing/station";
import { takeTap } from "@/lib/kitchen/board";
import { voidTicketItem } from "@/lib/kitchen/voids";
import { kitchenServices } from "@/server/device-api/kitchen";
import { startCook } from "./cook";

const one = (list, dice) => list[dice % list.length];

function tap({ cook, made }, kind, ticket, itemId) {
  const before = cook.board().queuedTaps;
  if (ticket) cook.screen[kind](ticket.id, itemId);
  if (cook.board().queuedTaps === before) return;
  const shown = [...cook.board().open, ...cook.board().bumped].find(({ id }) => id === ticket.id);
  made.push({ id: shown.tapIds.at(-1), cook, kind, ticketId: ticket.id, itemId });
}

function tapItem(shift, kind, dice) {
  const ticket = one(shift.cook.board().open, dice);
  tap(shift, kind, ticket, ticket && one(ticket.items, dice >> 3).id);
}

const STEPS = {
  order: ({ station }) => station.order(),
  bumpItem: (shift, dice) => tapItem(shift, "bump", dice),
  undoItem: (shift, dice) => tapItem(shift, "recall", dice),
  bumpTicket: (shift, dice) => tap(shift, "bump", one(shift.cook.board().open, dice)),
  recall: (shift, dice) => tap(shift, "recall", one(shift.cook.board().bumped, dice)),
  async voidOne({ venue, station }, dice) {
    const items = (await station.tickets()).flatMap((ticket) => ticket.items);
    const { id, qty, voidedQty } = one(items, dice);
    await voidTicketItem(venue.owner, { id, voidedQty: Math.min(qty, voidedQty + 1) });
  },
  loseNextReceipt({ cook }) {
    const { socket } = cook.screen.device.link;
    socket.emitWithAck = async (...event) => {
      delete socket.emitWithAck;
      await socket.emitWithAck(...event);
      throw new Error("The receipt was lost.");
    };
  },
  goOffline: ({ cook }) => cook.goOffline(),
  reconnect: ({ cook }) => cook.goOnline(),
  restart: ({ cook }) => cook.restart(),
  catchUp: ({ cook }) => cook.screen.flush(),
};

const steps = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), "bumpItem", "bumpItem", "bumpTicket", "recall"),
    screen: fc.nat(1),
    dice: fc.noBias(fc.nat(1000)),
  }),
  { minLength: 30, maxLength: 50 },
);

async function settle(cooks) {
  for (const cook of cooks) {
    delete cook.screen.device.link.socket.emitWithAck;
    await cook.goOnline();
    await cook.sees(({ queuedTaps }) => queuedTaps === 0);
  }
  for (const cook of cooks) await cook.screen.refresh();
}

test(
  "whatever befalls two screens, both end equal to the server, with no tap lost or applied twice",
  { timeout: 180_000 },
  async ({ server, venue }) => {
    const decided = [];
    vi.spyOn(kitchenServices, "takeTap").mockImplementation(async (screen, sent) => {
      const receipt = await takeTap(screen, sent);
      decided.push({ ...sent, ...receipt });
      return receipt;
    });
    let shifts = 0;

    const property = fc.asyncProperty(steps, async (plan) => {
      const station = await openStation(venue, `Station ${++shifts}`);
      await Promise.all([station.order(), station.order()]);
      const cooks = [await startCook(server, venue, station), await startCook(server, venue, station)];
      const made = [];
      for (const { name, screen, dice } of plan) {
        await STEPS[name]({ venue, station, made, cook: cooks[screen] }, dice);
        await nextTurn();
      }
      await settle(cooks);

      const stored = (await station.tickets()).sort(oldestFirst);
      for (const cook of cooks) {
        expect(cook.board().open).toEqual(stored.filter(isOpen));
        expect(cook.board().bumped).toEqual(stored.filter((ticket) => !isOpen(ticket)));
        const own = made.filter((each) => each.cook === cook).map(({ id }) => id);
        expect([...new Set(decided.map(({ id }) => id))].filter((id) => own.includes(id))).toEqual(own);
        cook.screen.device.link.close();
      }
      for (const { id, items, version } of stored) {
        const applied = decided.filter(({ ticketId, result }) => ticketId === id && result === "applied");
        expect(new Set(applied.map((each) => each.id)).size).toBe(applied.length);
        expect(version).toBe(1 + applied.length + items.reduce((sum, { voidedQty }) => sum + voidedQty, 0));

        // Where nobody recalled anything, exactly what the cooks tapped is bumped, in whatever order it arrived.
        const taps = made.filter(({ ticketId }) => ticketId === id);
        if (taps.some(({ kind }) => kind === "recall")) continue;
        for (const item of items.filter(({ qty, voidedQty }) => voidedQty < qty)) {
          expect(item.bumpedAt !== null).toBe(taps.some(({ itemId = item.id }) => itemId === item.id));
        }
      }
    });
    await fc.assert(property, { seed: 2030, numRuns: 20, endOnFailure: true });

    const sentAgain = decided.length - new Set(decided.map(({ id }) => id)).size;
    expect(sentAgain).toBeGreaterThan(5);
  },
);
