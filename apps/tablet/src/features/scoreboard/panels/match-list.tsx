import type { Side } from "@houselights/core/leagues/league-rules";
import type { Match } from "@houselights/core/leagues/match-schemas";
import { formatDay, formatTime } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { View } from "react-native";
import { dark } from "~/design/theme";
import { useConfig } from "~/lib/tablet";
import { Shirt } from "../stage/graphics";
import { layout } from "../stage/layout";
import { Lettering } from "../stage/lettering";
import type { Box } from "../stage/text-fit";
import { useCanvas } from "../stage/use-canvas";
import { Cell, Strip, STRIP_GAP } from "./strip";

const SHORTEST_ROW = 10;
const TALLEST_ROW = 26;

export const matchesThatFit = (height: number): number => Math.floor(height / SHORTEST_ROW);

function Team({ match, side, width, height }: Box & { match: Match; side: Side }): ReactNode {
  const { unit, isPortrait } = useCanvas();
  const size = Math.min(isPortrait ? 3.8 : 4.6, 0.5 * height);
  const shirtRoom = 2.2 * size;
  const nameBox = { width: width - shirtRoom - 2, height: Math.min(0.85 * height, 4 * size) };
  const hasLost = match.status === "finished" && match[`${side}Score`] < Math.max(match.homeScore, match.awayScore);
  return (
    <View style={[layout.fill, layout.row, side === "home" && { flexDirection: "row-reverse" }]}>
      <Cell width={shirtRoom}>
        <Shirt size={1.3 * size} colour={match[`${side}Colour`]} />
      </Cell>
      <Lettering
        size={size}
        within={nameBox}
        weight={hasLost ? "medium" : "bold"}
        ink={hasLost ? "neutralSubtle" : "neutral"}
        style={{ width: nameBox.width * unit, textAlign: side === "home" ? "right" : "left" }}
      >
        {match[side]}
      </Lettering>
    </View>
  );
}

/** Between the teams: the score or the kick-off time, over a word about it. */
function Centrepiece({ match, withDay, width, height }: Box & { match: Match; withDay: boolean }): ReactNode {
  const { region } = useConfig();
  const isResult = match.status === "finished";
  const kickOff = match.postponed ? "Postponed" : formatTime(match.startAt, region);
  const played = withDay ? formatDay(match.startAt, region) : "Finished";
  const note = match.forfeitedBy ? "Forfeit" : isResult ? played : !match.postponed && match.pitch;
  const ink = isResult ? "neutralInverted" : match.postponed ? "warningContrast" : "neutral";
  const line = (share: number): Box => ({ width: width - 2, height: share * height });
  return (
    <Cell width={width} fill={isResult ? dark.bg.neutralInverted : dark.bg.neutralSolidMuted}>
      <Lettering size={Math.min(6.6, 0.54 * height)} within={line(0.66)} ink={ink} tabular centred>
        {isResult ? `${match.homeScore}–${match.awayScore}` : kickOff}
      </Lettering>
      {note && (
        <Lettering size={Math.min(3, 0.22 * height)} within={line(0.28)} weight="medium" ink={ink} centred>
          {note}
        </Lettering>
      )}
    </Cell>
  );
}

export function MatchList({ matches, withDays }: { matches: Match[]; withDays: boolean }): ReactNode {
  const canvas = useCanvas();
  const rowHeight = Math.min(TALLEST_ROW, canvas.height / matches.length);
  const centre = { width: canvas.isPortrait ? 20 : 26, height: rowHeight - STRIP_GAP };
  const wing = { ...centre, width: (canvas.width - centre.width) / 2 };
  return (
    <View>
      {matches.map((match) => (
        <Strip key={match.id} height={rowHeight}>
          <Team match={match} side="home" {...wing} />
          <Centrepiece match={match} withDay={withDays} {...centre} />
          <Team match={match} side="away" {...wing} />
        </Strip>
      ))}
    </View>
  );
}
