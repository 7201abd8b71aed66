import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { dark } from "~/design/theme";
import { useCanvas } from "./use-canvas";

interface GraphicProps {
  /** In canvas units. */
  size: number;
  colour: string;
}

function Graphic({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const pixels = size * useCanvas().unit;
  return (
    <Svg width={pixels} height={pixels} viewBox="0 0 24 24" aria-hidden>
      {children}
    </Svg>
  );
}

/** The outline keeps a dark kit visible on the dark ground. */
export function Shirt({ size, colour }: GraphicProps): ReactNode {
  return (
    <Graphic size={size}>
      <Path
        d="M8.5 3a3.6 3 0 0 0 7 0L19 4l4 5-3.5 2.6L18 10v11H6V10l-1.5 1.6L1 9l4-5z"
        fill={colour}
        stroke={dark.stroke.neutralContrast}
        strokeOpacity={0.4}
        strokeWidth={0.7}
        strokeLinejoin="round"
      />
    </Graphic>
  );
}

const RING_LENGTH = 2 * Math.PI * 10;

/** A ring that is filled clockwise from the top, by a share from 0 to 1. */
export function Dial({ size, colour, filled }: GraphicProps & { filled: number }): ReactNode {
  return (
    <Graphic size={size}>
      <Circle cx={12} cy={12} r={10} fill="none" stroke={colour} strokeOpacity={0.25} strokeWidth={3.5} />
      <Path
        d="M12 2a10 10 0 0 1 0 20 10 10 0 0 1 0-20"
        fill="none"
        stroke={colour}
        strokeWidth={3.5}
        strokeDasharray={[filled * RING_LENGTH, RING_LENGTH]}
      />
    </Graphic>
  );
}

export function PauseMark({ size, colour }: GraphicProps): ReactNode {
  return (
    <Graphic size={size}>
      <Path d="M4 2h6v20H4zM14 2h6v20h-6z" fill={colour} />
    </Graphic>
  );
}

export function Dot({ size, colour }: GraphicProps): ReactNode {
  return (
    <Graphic size={size}>
      <Circle cx={12} cy={12} r={12} fill={colour} />
    </Graphic>
  );
}
