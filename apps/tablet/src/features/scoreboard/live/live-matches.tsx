import type { ReactNode } from "react";
import { View } from "react-native";
import { useConfig } from "~/lib/tablet";
import { type MatchOnAir, paginate } from "../feed/running-order";
import { layout } from "../stage/layout";
import { Masthead } from "../stage/masthead";
import { GAP, useCanvas } from "../stage/use-canvas";
import { useTurn } from "../stage/use-turn";
import { MatchCard } from "./match-card";

const MOST_AT_ONCE = 4;

const shareOf = (room: number, count: number): number => (room - GAP * (count - 1)) / count;

export function LiveMatches({ onAir, now }: { onAir: MatchOnAir[]; now: number }): ReactNode {
  const { unit, width, height, isPortrait } = useCanvas();
  const pages = paginate(onAir, MOST_AT_ONCE);
  const turn = useTurn(pages.length);
  // A finished match would otherwise leave before its page came round.
  const ending = pages.find((page) => page.some(({ moment }) => moment === "full time"));
  const rows = paginate(ending ?? pages[turn.index] ?? [], isPortrait ? 1 : 2);
  return (
    <>
      <Masthead title="Live scores" subtitle={useConfig().venueName} turn={turn} now={now} />
      {rows.map((row, index) => (
        <View key={index} style={[layout.row, { gap: GAP * unit }]}>
          {row.map((shown) => (
            <MatchCard
              key={shown.match.id}
              {...shown}
              width={shareOf(width, row.length)}
              height={shareOf(height, rows.length)}
            />
          ))}
        </View>
      ))}
    </>
  );
}
