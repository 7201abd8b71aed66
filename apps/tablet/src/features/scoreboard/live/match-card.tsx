import { SIDES } from "@houselights/core/leagues/league-rules";
import type { Match } from "@houselights/core/leagues/match-schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { dark } from "~/design/theme";
import type { MatchOnAir } from "../feed/running-order";
import { Dot } from "../stage/graphics";
import { layout } from "../stage/layout";
import { Lettering } from "../stage/lettering";
import type { Box } from "../stage/text-fit";
import { useCanvas } from "../stage/use-canvas";
import { CLOCK_ASPECT, MatchClock } from "./match-clock";
import { TeamSide } from "./team-side";

function PlayState({ match, size }: { match: Match; size: number }): ReactNode {
  const { unit } = useCanvas();
  if (match.status !== "live") return null;
  const ink = match.clockRunning ? "critical" : "warningContrast";
  return (
    <View style={[layout.row, { gap: 0.35 * size * unit, alignSelf: "flex-end" }]}>
      <Dot size={0.55 * size} colour={dark.fg[ink]} />
      <Lettering size={size} ink={ink} style={{ textTransform: "uppercase" }}>
        {match.clockRunning ? "Live" : "Paused"}
      </Lettering>
    </View>
  );
}

/** The strip over a match: where it is, its clock and whether that is running. */
function Strap({ match, leagueName, width, height }: Omit<MatchOnAir, "moment"> & Box): ReactNode {
  const { unit } = useCanvas();
  const inset = 0.22 * height;
  const wing = (width - CLOCK_ASPECT * height) / 2 - 1.5 * inset;
  return (
    <View style={[layout.row, { height: height * unit, paddingHorizontal: inset * unit }]}>
      <View style={layout.fill}>
        <Lettering size={0.38 * height} within={{ width: wing, height: (match.pitch ? 0.5 : 0.8) * height }}>
          {match.pitch ?? leagueName}
        </Lettering>
        {match.pitch !== null && (
          <Lettering size={0.23 * height} weight="medium" ink="neutralSubtle" style={{ maxWidth: wing * unit }}>
            {leagueName}
          </Lettering>
        )}
      </View>
      <MatchClock match={match} height={height} />
      <View style={layout.fill}>
        <PlayState match={match} size={0.32 * height} />
      </View>
    </View>
  );
}

export function MatchCard({ match, leagueName, moment, width, height }: MatchOnAir & Box): ReactNode {
  const { unit } = useCanvas();
  const strapHeight = Math.min(0.22 * height, 0.12 * width);
  const room = height - strapHeight;
  const isStacked = room > 0.9 * width;
  return (
    <View
      role="group"
      aria-label={`${match.home} ${match.homeScore}, ${match.away} ${match.awayScore}`}
      style={{
        width: width * unit,
        height: height * unit,
        borderRadius: 2 * unit,
        overflow: "hidden",
        backgroundColor: dark.bg.layerFill,
      }}
    >
      <Strap match={match} leagueName={leagueName} width={width} height={strapHeight} />
      <View style={{ flexDirection: isStacked ? "column" : "row" }}>
        {SIDES.map((side) => (
          <TeamSide
            key={side}
            name={match[side]}
            colour={match[`${side}Colour`]}
            score={match[`${side}Score`]}
            hasJustScored={moment === `${side} goal`}
            isBanner={isStacked}
            width={isStacked ? width : width / 2}
            height={isStacked ? room / 2 : room}
          />
        ))}
      </View>
    </View>
  );
}
