import { createContext, use } from "react";
import type { TextStyle } from "react-native";
import { dark, light } from "./tokens.generated";

export { dark, light, radius, space } from "./tokens.generated";

export type Palette = typeof light;

/** Light unless a screen says otherwise: the kitchen and the scoreboard provide `dark`. */
export const PaletteContext = createContext<Palette>(light);

export function usePalette(): Palette {
  return use(PaletteContext);
}

export const TOUCH_TARGET = 56;

/** Each weight is a font file of its own, which is the form that both platforms draw alike. */
export const FONTS = { regular: "Pretendard-Regular", medium: "Pretendard-Medium", bold: "Pretendard-Bold" } as const;

/** Larger than SEED's phone scale, since a tablet on a stand is read at arm's length. */
export const TEXT_STYLES = {
  hero: { fontFamily: FONTS.bold, fontSize: 48, lineHeight: 58 },
  title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
  lead: { fontFamily: FONTS.regular, fontSize: 24, lineHeight: 32 },
  action: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 20, lineHeight: 28 },
  label: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24 },
  caption: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export type Tint = "neutral" | "brand" | "positive" | "warning" | "critical";

/** A soft fill, and the ink that reads on it. */
export function tintColours(palette: Palette, tint: Tint): { fill: string; ink: string } {
  if (tint === "neutral") return { fill: palette.bg.neutralWeak, ink: palette.fg.neutralMuted };
  return { fill: palette.bg[`${tint}Weak`], ink: palette === dark ? palette.fg[`${tint}Contrast`] : palette.fg[tint] };
}
