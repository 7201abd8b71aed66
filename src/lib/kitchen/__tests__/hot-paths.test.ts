import { usualChoices } from "@houselights/core/kitchen/pricing";
import { randomUUID } from "node:crypto";
import pg from "pg";
import { expect, vi } from "vitest";
import { seedMenu } from "@dev/demo/kitchen-menu";
import { test } from "@dev/testing/fixtures";
import { openStation } from "@dev/testing/station";
import { ringUpOrder } from "../ring-up";

/** Besides BEGIN, COMMIT and messages to other servers. The least of three runs leaves out the server's own chores. */
async function statementsIn(work) {
  const query = vi.spyOn(pg.Client.prototype, "query");
  const counts = [];
  for (const run of [0, 1, 2]) {
    query.mockClear();
    await work(run);
    counts.push(query.mock.calls.filter(([sent]) => !/^(BEGIN|COMMIT)|pg_notify/.test(sent.text ?? sent)).length);
  }
  query.mockRestore();
  return Math.min(...counts);
}

test("an order takes the same few statements however many lines and stations it has", async ({ venue }) => {
  const menu = await seedMenu(venue.owner);
  const items = menu.map((item) => ({ ...item, menuItemId: item.id, qty: 1, choices: usualChoices(item) }));
  const order = () => ({ id: randomUUID(), label: "Table 4", items });

  expect(await statementsIn(() => venue.api.post("/kitchen-orders", order()))).toBe(3);
  expect(await statementsIn(() => ringUpOrder(venue.owner, order()))).toBe(4);
});

test("a bump takes three statements with its token's check, and tells each screen in under 2 KB", async ({ venue }) => {
  const grill = await openStation(venue);
  const socket = await (await venue.pair(grill.assignment)).connect();
  const { id: ticketId, items, receivedAt: at } = await grill.order();
  const bump = (run) => socket.emitWithAck("bump", { id: randomUUID(), ticketId, itemId: items[run].id, at });

  expect(await statementsIn(bump)).toBe(3);
  const [ticket] = await grill.tickets();
  expect(ticket.status).toBe("bumped");
  expect(JSON.stringify(ticket).length).toBeLessThan(2000);
});
