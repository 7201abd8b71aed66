import { randomUUID } from "node:crypto";

/** A kiosk and a £10 visit, to make history with through the two APIs. */
export async function openShop({ api, pair }) {
  const kiosk = await pair({ role: "kiosk", name: "Front door" });
  const { body: visit } = await api.post("/products", { name: "Day pass", kind: "visit", visits: 1, priceMinor: 1000 });
  return {
    kiosk,
    checkIn: async (guest) => (await kiosk.post("/checkins", { id: randomUUID(), guestId: guest.id })).body.checkIn,
    order: async (guest, friends = [], product = visit) =>
      (await kiosk.post("/orders", { id: randomUUID(), guestId: guest.id, productId: product.id, friends })).body,
    pay: async (order) => (await api.post(`/orders/${order.id}/payment`, { checkIn: false })).body,
  };
}
