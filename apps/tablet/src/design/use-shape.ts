import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

/** The height that a page has left, which the on-screen keyboard cuts down. */
export const RoomContext = createContext(Infinity);

export interface Shape {
  isPortrait: boolean;
  /** A small tablet on its side, where height is scarce. */
  isShort: boolean;
  /** The keyboard leaves room for little more than the field that is being typed in. */
  isCramped: boolean;
}

export function useShape(): Shape {
  const { width, height } = useWindowDimensions();
  const room = Math.min(height, use(RoomContext));
  return { isPortrait: height > width, isShort: room < 700, isCramped: room < 500 };
}
