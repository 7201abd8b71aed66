import type { ReactNode } from "react";
import { Text, type TextProps } from "~/design/text";
import { FONTS } from "~/design/theme";
import { type Box, fitText, LINE_HEIGHT } from "./text-fit";
import { useCanvas } from "./use-canvas";

interface LetteringProps extends Omit<TextProps, "kind"> {
  /** In canvas units. */
  size: number;
  /** Shrinks and wraps to stay inside this. */
  within?: Box;
  weight?: keyof typeof FONTS;
  children: string | number;
}

/** Text that is sized by the screen, not by the system's setting: it is already as large as there is room for. */
export function Lettering({
  size: largest,
  within,
  weight = "bold",
  style,
  children,
  ...rest
}: LetteringProps): ReactNode {
  const { size, lines } = within ? fitText(String(children), within, largest) : { size: largest, lines: 1 };
  const fontSize = size * useCanvas().unit;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lines}
      style={[{ fontFamily: FONTS[weight], fontSize, lineHeight: fontSize * LINE_HEIGHT }, style]}
      {...rest}
    >
      {children}
    </Text>
  );
}
