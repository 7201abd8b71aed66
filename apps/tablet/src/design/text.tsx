import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type Palette, TEXT_STYLES, usePalette } from "./theme";

/** The scale is large already. Past this, system text sizes would push buttons off a small tablet. */
export const MAX_TEXT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  kind?: keyof typeof TEXT_STYLES;
  ink?: keyof Palette["fg"];
  centred?: boolean;
  /** Digits of equal width, for numbers that change or line up. */
  tabular?: boolean;
}

export function Text({ kind = "body", ink = "neutral", centred, tabular, style, ...rest }: TextProps): ReactNode {
  const { fg } = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        TEXT_STYLES[kind],
        { color: fg[ink] },
        centred && { textAlign: "center" },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...rest}
    />
  );
}
