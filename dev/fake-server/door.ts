import { notFound } from "@houselights/core/common/refusal";
import type { CounterOrder, NewOrder } from "@houselights/core/sales/order-schemas";
import type { NewProduct, Product } from "@houselights/core/sales/product-schemas";
import { orderTotal } from "@houselights/core/sales/totals";
import { randomUUID } from "node:crypto";
import type { DeviceServices } from "@/server/device-api/services";
import { createFakeCheckIns } from "./check-ins";
import { createFakeGuests, type FakeGuests } from "./guests";
import type { FakeWorld } from "./world";

export interface FakeDoor {
  services: DeviceServices["door"];
  addGuest: FakeGuests["add"];
  addProduct: (details: NewProduct) => Product;
}

export function createFakeDoor(world: FakeWorld): FakeDoor {
  const guests = createFakeGuests(world);
  const products: Product[] = [];
  const orders = new Map<string, CounterOrder>();

  function store(request: NewOrder): CounterOrder {
    const product = products.find(({ id }) => id === request.productId);
    if (!product) throw notFound("product");
    const order: CounterOrder = {
      ...request,
      guestId: guests.find(request.guestId).id,
      number: orders.size + 1,
      productName: product.name,
      totalMinor: orderTotal(product.priceMinor, request.friends.length),
      status: "unpaid",
      createdAt: world.now().toISOString(),
    };
    orders.set(order.id, order);
    return order;
  }

  return {
    addGuest: guests.add,
    addProduct(details) {
      const product = { ...details, id: randomUUID(), currency: world.venue.currency };
      products.push(product);
      return product;
    },
    services: {
      ...guests.services,
      ...createFakeCheckIns(world, guests),
      listProducts: async () => ({ items: products }),
      placeOrder: async (_kiosk, request) => orders.get(request.id) ?? store(request),
    },
  };
}
