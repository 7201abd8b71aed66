import { space } from "~/design/theme";

export const GUTTER = space.x3;

const NARROWEST_CARD = 256;

export interface RailLayout {
  columns: number;
  /** A card and the gap after it. */
  pitch: number;
}

/** Whole cards fill the width, so none is ever half on the screen. */
export function railLayout(width: number): RailLayout {
  const columns = Math.max(1, Math.floor((width + GUTTER) / (NARROWEST_CARD + GUTTER)));
  return { columns, pitch: Math.floor((width + GUTTER) / columns) };
}
