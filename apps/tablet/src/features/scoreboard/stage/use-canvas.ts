import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const MARGIN = 3;
export const MASTHEAD_HEIGHT = 9;
export const GAP = 2;

/** The scoreboard is laid out in units, so that a small tablet and a television show the same picture. */
export interface Canvas {
  /** Pixels in a unit. The screen is at least 160 units by 100, or 100 by 140 in portrait. */
  unit: number;
  isPortrait: boolean;
  /** The room under the masthead, in units. */
  width: number;
  height: number;
}

export function useCanvas(): Canvas {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [width, height] = [window.width - left - right, window.height - top - bottom];
  const isPortrait = height > width;
  const unit = isPortrait ? Math.min(width / 100, height / 140) : Math.min(width / 160, height / 100);
  return {
    unit,
    isPortrait,
    width: width / unit - 2 * MARGIN,
    height: height / unit - 2 * MARGIN - MASTHEAD_HEIGHT - GAP,
  };
}
