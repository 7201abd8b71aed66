import { splitIntoTickets } from "@houselights/core/kitchen/orders";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { launch } from "./launch";

const station = { id: "grill", name: "Grill", amberAfterSeconds: 300, redAfterSeconds: 600 };

function ticketFrom(minutesAgo) {
  const lines = [
    { id: "burger", stationId: "grill", name: "Cheeseburger", qty: 4, options: ["Medium"], note: "No pickles" },
    { id: "wrap", stationId: "grill", name: "Halloumi wrap", qty: 1 },
  ];
  const arrival = { receivedAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(), isAddition: false };
  return splitIntoTickets({ id: "order", number: 7, label: "Table 4" }, lines, arrival, () => "ticket")[0];
}

const launchBoard = (items) =>
  launch({ paired: { role: "kitchen", stationId: "grill", station }, replies: { "get /tickets": { items } } });
const touch = (text, gesture = "press") => act(async () => fireEvent(screen.getByText(text), gesture));

test("the board shows a ticket, and sends its bumps and recalls in order", async () => {
  const { socket } = await launchBoard([ticketFrom(6)]);
  expect(await screen.findByText("Due")).toBeVisible();
  for (const text of ["Grill", "Table 4", "Medium", "No pickles"]) expect(screen.getByText(text)).toBeVisible();

  await touch("4 × Cheeseburger");
  expect(screen.getByText("4 × Cheeseburger")).toHaveStyle({ textDecorationLine: "line-through" });
  await touch("4 × Cheeseburger", "longPress");
  expect(screen.queryByText(/^Bumped/)).toBeNull();
  await touch("#7");
  expect(screen.getByText("All clear")).toBeVisible();
  await touch("#7 Table 4");
  expect(screen.getByText("Recalled")).toBeVisible();

  const taps = socket.emitWithAck.mock.calls.filter(([, event]) => event?.ticketId);
  expect(taps.map(([kind, { itemId = "ticket" }]) => `${kind} ${itemId}`)).toEqual([
    "bump burger",
    "recall burger",
    "bump ticket",
    "recall ticket",
  ]);
});

test("a pushed ticket appears, shows its cancellation over older news, and queues its bump offline", async () => {
  const { socket, push } = await launchBoard([]);
  const ticket = ticketFrom(11);
  await push("ticket:new", ticket);
  expect(await screen.findByText("Late")).toBeVisible();

  await push("ticket:update", {
    ...ticket,
    version: 2,
    items: ticket.items.map((item) => ({ ...item, voidedQty: item.qty })),
  });
  await push("ticket:update", ticket);
  socket.connected = false;
  await push("disconnect");
  await touch("Cancelled");
  expect(screen.getByText("Offline · 1 queued")).toBeVisible();
});
