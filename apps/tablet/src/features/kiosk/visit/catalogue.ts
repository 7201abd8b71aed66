import type { List } from "@houselights/core/common/schemas";
import type { Product } from "@houselights/core/sales/product-schemas";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Device } from "~/lib/device/device";

export interface Catalogue {
  store: StoreApi<{ products: Product[] }>;
  /** Says whether the server answered. */
  refresh: () => Promise<boolean>;
}

/** What the venue sells, kept at hand so that a result can offer it at once. */
export function createCatalogue(device: Device): Catalogue {
  const store: Catalogue["store"] = createStore(() => ({ products: [] as Product[] }));

  async function refresh(): Promise<boolean> {
    if (device.store.getState().config?.role !== "kiosk") return false;
    const reply = await device.api<List<Product>>("get", "/products");
    if (reply.ok) store.setState({ products: reply.value.items });
    return reply.ok;
  }

  // A change to the products comes as a new config.
  device.store.subscribe(refresh);
  device.link.socket.on("connect", refresh);
  device.onWipe(() => store.setState({ products: [] }));
  void refresh();

  return { store, refresh };
}
