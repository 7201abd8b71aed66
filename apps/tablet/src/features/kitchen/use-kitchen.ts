import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { oncePerTablet, useTablet } from "~/lib/tablet";
import { type BoardState, createKitchen, type Kitchen } from "./logic/kitchen";
import { createSqliteTaps } from "./sqlite-taps";

export const kitchenOf = oncePerTablet((tablet) => createKitchen(tablet, createSqliteTaps()));

export function useKitchen(): Kitchen {
  return kitchenOf(useTablet());
}

export function useBoard<Part>(select: (state: BoardState) => Part): Part {
  return useStore(useKitchen().store, useShallow(select));
}
