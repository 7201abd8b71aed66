import type { Scoreboard } from "@houselights/core/leagues/match-schemas";
import type { ReactNode } from "react";
import { slidesOf } from "../feed/running-order";
import { Masthead } from "../stage/masthead";
import { useCanvas } from "../stage/use-canvas";
import { useTurn } from "../stage/use-turn";
import { matchesThatFit, MatchList } from "./match-list";
import { LeagueTable, rowsThatFit } from "./league-table";
import { Standby } from "./standby";

export function Rotation({ board, now }: { board: Scoreboard | undefined; now: number }): ReactNode {
  const { height } = useCanvas();
  const capacity = { matches: matchesThatFit(height), rows: rowsThatFit(height) };
  const slides = board ? slidesOf(board, now, capacity) : [];
  const turn = useTurn(slides.length);
  const slide = slides[turn.index];
  if (!slide) return <Standby now={now} />;

  const { title, leagueName, page, pages } = slide;
  return (
    <>
      <Masthead
        title={title}
        subtitle={pages > 1 ? `${leagueName} · ${page} of ${pages}` : leagueName}
        turn={turn}
        now={now}
      />
      {slide.title === "Table" ? (
        <LeagueTable rows={slide.rows} />
      ) : (
        <MatchList matches={slide.matches} withDays={title === "Results"} />
      )}
    </>
  );
}
