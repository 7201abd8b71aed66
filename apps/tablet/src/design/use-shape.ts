import { useWindowDimensions } from "react-native";

export interface Shape {
  isPortrait: boolean;
  /** A small tablet on its side, where height is scarce. */
  isShort: boolean;
}

export function useShape(): Shape {
  const { width, height } = useWindowDimensions();
  return { isPortrait: height > width, isShort: height < 700 };
}
