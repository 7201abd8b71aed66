import type { Product } from "@houselights/core/sales/product-schemas";
import { useStore } from "zustand";
import { oncePerTablet, useTablet } from "~/lib/tablet";
import type { VisitState } from "./visit/stage";
import { createVisit, type Visit } from "./visit/visit";

export const visitOf = oncePerTablet(createVisit);

export function useVisit(): Visit {
  return visitOf(useTablet());
}

export function useVisitState<Part>(select: (state: VisitState) => Part): Part {
  return useStore(useVisit().store, select);
}

export function useProducts(): Product[] {
  return useStore(useVisit().catalogue.store, ({ products }) => products);
}
