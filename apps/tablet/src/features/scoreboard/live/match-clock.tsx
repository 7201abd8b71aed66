import { formatStopwatch, SECOND } from "@houselights/core/common/time";
import { clockReading } from "@houselights/core/leagues/match-clock";
import type { Match } from "@houselights/core/leagues/match-schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { dark } from "~/design/theme";
import { useNow } from "~/lib/use-now";
import { Dial, PauseMark } from "../stage/graphics";
import { layout } from "../stage/layout";
import { Lettering } from "../stage/lettering";
import { useCanvas } from "../stage/use-canvas";

/** The clock's width over its height. */
export const CLOCK_ASPECT = 3.1;

interface MatchClockProps {
  match: Match;
  height: number;
}

function Reading({ match, height }: MatchClockProps): ReactNode {
  // Read once a second, the clock would now and then skip one.
  const seconds = Math.floor(clockReading(match, useNow(SECOND / 4)) / SECOND);
  const mark = { size: 0.42 * height, colour: dark.fg.neutralInverted };
  return (
    <>
      {match.clockRunning ? <Dial {...mark} filled={(seconds % 60) / 60} /> : <PauseMark {...mark} />}
      <Lettering
        role="timer"
        size={0.66 * height}
        within={{ width: 2.2 * height, height }}
        ink="neutralInverted"
        tabular
      >
        {formatStopwatch(seconds * SECOND)}
      </Lettering>
    </>
  );
}

export function MatchClock({ match, height }: MatchClockProps): ReactNode {
  const pixels = height * useCanvas().unit;
  const isLive = match.status === "live";
  const backgroundColor = isLive && !match.clockRunning ? dark.bg.warningSolid : dark.bg.neutralInverted;
  return (
    <View
      style={[
        layout.row,
        layout.centre,
        { backgroundColor, height: pixels, width: CLOCK_ASPECT * pixels, gap: 0.16 * pixels },
      ]}
    >
      {isLive ? (
        <Reading match={match} height={height} />
      ) : (
        <Lettering size={0.56 * height} ink="neutralInverted">
          Full time
        </Lettering>
      )}
    </View>
  );
}
