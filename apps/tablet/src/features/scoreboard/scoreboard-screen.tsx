import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Page } from "~/design/surfaces";
import { dark, PaletteContext } from "~/design/theme";
import { useTablet } from "~/lib/tablet";
import { useNow } from "~/lib/use-now";
import { matchesOnAir } from "./feed/running-order";
import { LiveMatches } from "./live/live-matches";
import { Rotation } from "./panels/rotation";
import { scoresOf } from "./scoreboard-status";
import { GAP, MARGIN, useCanvas } from "./stage/use-canvas";

export function ScoreboardScreen(): ReactNode {
  const scores = useStore(scoresOf(useTablet()));
  const { unit } = useCanvas();
  const now = useNow();
  const onAir = matchesOnAir(scores, now);
  return (
    <PaletteContext value={dark}>
      <Page style={{ padding: MARGIN * unit, gap: GAP * unit }}>
        {onAir.length > 0 ? <LiveMatches onAir={onAir} now={now} /> : <Rotation board={scores.board} now={now} />}
      </Page>
    </PaletteContext>
  );
}
