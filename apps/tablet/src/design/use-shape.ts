import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { MAX_TEXT_SCALE } from "./text";

/** The height that a page has left, which the on-screen keyboard cuts down. */
export const RoomContext = createContext(Infinity);

export interface Shape {
  isPortrait: boolean;
  /** Height is scarce. That comes sooner in portrait, where two cards share it. */
  isShort: boolean;
  /** The keyboard leaves room for little more than the field that is being typed in. */
  isCramped: boolean;
}

export function useShape(): Shape {
  const { width, height, fontScale } = useWindowDimensions();
  // Larger text uses up height just as a smaller screen would.
  const textScale = Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
  const room = Math.min(height, use(RoomContext)) / textScale;
  const isPortrait = height > width;
  return { isPortrait, isShort: room < (isPortrait ? 1000 : 700), isCramped: room < 500 };
}
