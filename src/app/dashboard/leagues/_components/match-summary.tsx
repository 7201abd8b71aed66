import { SIDES } from "@houselights/core/leagues/league-rules";
import type { Match } from "@houselights/core/leagues/match-schemas";
import { formatDay, formatTime, type Region } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { Aside } from "@/components/ui/data-table";
import { MatchTag } from "./match-tag";
import { TeamName } from "./team-name";

interface MatchSummaryProps {
  match: Match & { leagueName?: string };
  region: Region;
  /** More tags. */
  children?: ReactNode;
}

/** A match as a list shows it: who, the score, when and where. */
export function MatchSummary({ match, region, children }: MatchSummaryProps): ReactNode {
  return (
    <div className="grid min-w-0 grow items-center gap-x-x8 gap-y-x2 sm:grid-cols-[minmax(0,20rem)_minmax(12rem,1fr)]">
      <div className="grid gap-x1">
        {SIDES.map((side) => (
          <div key={side} className="flex items-center justify-between gap-x3">
            <TeamName colour={match[`${side}Colour`]}>{match[side]}</TeamName>
            {match.status !== "scheduled" && <span className="t5-bold tabular-nums">{match[`${side}Score`]}</span>}
          </div>
        ))}
      </div>
      <div className="flex flex-wrap items-center gap-x-x3 gap-y-x1">
        <div className="min-w-36 wrap-anywhere">
          {formatDay(match.startAt, region)}, {formatTime(match.startAt, region)}
          <Aside>{[match.pitch, match.leagueName].filter(Boolean).join(" · ")}</Aside>
        </div>
        <MatchTag match={match} />
        {children}
      </div>
    </div>
  );
}
