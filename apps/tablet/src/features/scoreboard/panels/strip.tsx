import type { ReactNode } from "react";
import { View } from "react-native";
import { dark } from "~/design/theme";
import { layout } from "../stage/layout";
import { useCanvas } from "../stage/use-canvas";

export const STRIP_GAP = 0.5;

/** One line of a panel. Its height, in canvas units, takes in the gap below it. */
export function Strip({ height, children }: { height: number; children: ReactNode }): ReactNode {
  const { unit } = useCanvas();
  const shape = { height: (height - STRIP_GAP) * unit, marginBottom: STRIP_GAP * unit, borderRadius: unit };
  return (
    <View style={[layout.row, shape, { overflow: "hidden", backgroundColor: dark.bg.layerFill }]}>{children}</View>
  );
}

/** A column of a strip, with its content centred. */
export function Cell({ width, fill, children }: { width: number; fill?: string; children?: ReactNode }): ReactNode {
  const { unit } = useCanvas();
  return (
    <View style={[layout.centre, { width: width * unit, alignSelf: "stretch", backgroundColor: fill }]}>
      {children}
    </View>
  );
}
