import { MINUTE, SECOND } from "@houselights/core/common/time";
import { ticketSchema } from "@houselights/core/kitchen/ticket-schemas";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { nextEvent } from "@dev/testing/clients";
import { openStation } from "@dev/testing/station";
import { onBothServers } from "./both-servers";

const LINES = [
  { name: "Cheeseburger", qty: 4, options: ["Well done"], note: "No pickles" },
  { name: "Hot dog", qty: 1 },
];

async function real(venue) {
  const grill = await openStation(venue);
  return {
    pair: (role) => venue.pair({ role, stationId: grill.id }),
    order: () => grill.order(LINES, "Table 4"),
    voidItem: ({ id, voidedQty }) => venue.api.patch(`/ticket-items/${id}`, { voidedQty }),
  };
}

const fake = ({ kitchen }) => ({ order: () => kitchen.order("Table 4", LINES)[0], voidItem: kitchen.voidItem });

/** A connected screen with one ticket. Taps are timed in seconds from when that ticket arrived. */
async function cookAt(backend) {
  const screen = await backend.pair("kitchen");
  const socket = await screen.connect();
  const ticket = await backend.order();
  const tap =
    (kind) =>
    async (seconds, more = {}) => {
      const at = new Date(Date.parse(ticket.receivedAt) + seconds * SECOND).toISOString();
      return (await socket.emitWithAck(kind, { id: randomUUID(), ticketId: ticket.id, at, ...more })).result;
    };
  const list = async () => (await screen.get("/tickets")).body.items;
  const read = async () => (await list())[0];
  const made = async () => (await read()).items.map(({ bumpedAt }) => bumpedAt !== null);
  const [burger, hotDog] = ticket.items.map(({ id }) => ({ itemId: id }));
  return { screen, socket, ticket, burger, hotDog, bump: tap("bump"), recall: tap("recall"), list, read, made };
}

onBothServers({ real, fake }, () => {
  test("a new ticket is pushed whole, and listed after the older ones", async ({ backend }) => {
    const { socket, ticket, list } = await cookAt(backend);
    const pushed = nextEvent(socket, "ticket:new", ({ id }) => id !== ticket.id);
    const second = await backend.order();

    expect(ticketSchema.strict().parse(await pushed)).toEqual(second);
    expect(second).toMatchObject({ orderNumber: "2", label: "Table 4", status: "open", items: LINES });
    expect(await list()).toEqual([ticket, second]);
  });

  test("bumping every item bumps the ticket, and the other screens hear each version", async ({ backend }) => {
    const { burger, hotDog, bump, read } = await cookAt(backend);
    const other = await (await backend.pair("kitchen")).connect();
    const closed = nextEvent(other, "ticket:update", ({ version }) => version === 3);

    expect(await bump(0, burger)).toBe("applied");
    expect(await read()).toMatchObject({ status: "open", version: 2 });
    expect(await bump(0, { ...hotDog, id: undefined })).toBe("applied");
    expect(await closed).toEqual({ ...(await read()), status: "bumped" });
    expect(await bump(1)).toBe("ignored");
    expect((await read()).version).toBe(3);
  });

  test("a recall reopens what the closing bump closed, and keeps the timer", async ({ backend }) => {
    const { ticket, burger, bump, recall, read, made } = await cookAt(backend);
    await bump(1, burger);
    await bump(2);

    expect(await recall(3)).toBe("applied");
    expect(await read()).toMatchObject({ status: "recalled", receivedAt: ticket.receivedAt });
    expect(await made()).toEqual([true, false]);
  });

  test("the five minutes for a recall run between the taps, however late they arrive", async ({ backend }) => {
    const { bump, recall } = await cookAt(backend);
    backend.clock.advance(60 * MINUTE);
    await bump(60);
    expect(await recall(361)).toBe("ignored");
    expect(await recall(360)).toBe("applied");
  });

  test("a bump that is replayed, or was tapped before the latest recall, is ignored", async ({ backend }) => {
    const { bump, recall, read } = await cookAt(backend);
    const [first, undo] = [{ id: randomUUID() }, { id: randomUUID() }];
    await bump(10, first);
    await recall(20, undo);

    expect([await bump(10, first), await bump(30, first), await bump(19)]).toEqual(["ignored", "ignored", "ignored"]);
    expect(await bump(21)).toBe("applied");
    expect(await recall(22, undo)).toBe("ignored");
    expect(await read()).toMatchObject({ status: "bumped", version: 4 });
  });

  test("a bumped ticket is listed for five minutes", async ({ backend }) => {
    const { bump, list } = await cookAt(backend);
    await bump(0);
    backend.clock.advance(4.5 * MINUTE);
    expect(await list()).toHaveLength(1);
    backend.clock.advance(MINUTE);
    expect(await list()).toEqual([]);
  });

  test("a void stays on the ticket, which is open until the cook bumps it", async ({ backend }) => {
    const { socket, ticket, burger, hotDog, bump, read } = await cookAt(backend);
    const pushed = nextEvent(socket, "ticket:update");
    await backend.voidItem({ id: burger.itemId, voidedQty: 2 });
    expect((await pushed).items[0]).toMatchObject({ qty: 4, voidedQty: 2 });

    await backend.voidItem({ id: burger.itemId, voidedQty: 4 });
    await backend.voidItem({ id: hotDog.itemId, voidedQty: 1 });
    await backend.voidItem({ id: hotDog.itemId, voidedQty: 1 });
    expect(await read()).toMatchObject({ status: "open", receivedAt: ticket.receivedAt, version: 4 });
    expect(await bump(1)).toBe("applied");
  });

  test("a tap that can never apply is ignored, not refused", async ({ backend }) => {
    const { socket, bump, recall, read } = await cookAt(backend);
    for (const wrong of [{ ticketId: randomUUID() }, { itemId: randomUUID() }, { ticketId: 7 }, { at: "soon" }]) {
      expect(await bump(1, wrong)).toBe("ignored");
    }
    expect(await recall(1)).toBe("ignored");
    expect(await socket.emitWithAck("recall", null)).toEqual({ result: "ignored" });
    expect((await read()).version).toBe(1);
  });

  test("a screen that has left the kitchen may still bump there, and no other may", async ({ backend }) => {
    const { screen, ticket, bump } = await cookAt(backend);
    const kiosk = await (await backend.pair("kiosk")).connect();
    const receipt = await kiosk.emitWithAck("bump", { ticketId: ticket.id, at: ticket.receivedAt });
    expect(receipt).toEqual({ result: "ignored" });

    await backend.assign(screen.id, "kiosk");
    expect((await screen.get("/tickets")).status).toBe(403);
    expect(await bump(1)).toBe("applied");
  });
});
