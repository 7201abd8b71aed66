"use client";

import { SIDES } from "@houselights/core/leagues/league-rules";
import type { Match, MatchChange } from "@houselights/core/leagues/match-schemas";
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { Tick } from "@/components/ui/choice-fields";
import { ScoreFields } from "../../_components/score-fields";

type Ending = Pick<Match, "status" | "forfeitedBy"> & { label: string; hint?: string };

function endingsOf(match: Match): Ending[] {
  const endings: Ending[] = [
    { label: "Played", status: "finished", forfeitedBy: null },
    ...SIDES.map((side): Ending => ({ label: `Forfeited by ${match[side]}`, status: "finished", forfeitedBy: side })),
  ];
  if (match.status === "scheduled") return endings;
  const hint = "Clears the score, and puts the match back among the fixtures.";
  return [...endings, { label: "Not played yet", hint, status: "scheduled", forfeitedBy: null }];
}

export function ResultFields({ match }: { match: Match }): ReactNode {
  const { control, reset } = useFormContext<MatchChange>();
  const chosen = useWatch({ control });

  function choose({ status, forfeitedBy }: Ending): void {
    const { id, homeScore, awayScore } = match;
    reset({ id, status, forfeitedBy, ...(status === "finished" && { homeScore, awayScore }) });
  }

  return (
    <>
      {chosen.status === "finished" && !chosen.forfeitedBy && <ScoreFields match={match} />}
      <fieldset className="grid min-w-0 gap-x2">
        <legend className="mb-x1_5 t4-medium">The match was</legend>
        {endingsOf(match).map((ending) => (
          <Tick
            key={ending.label}
            type="radio"
            name="ending"
            label={ending.label}
            hint={ending.hint}
            checked={ending.status === chosen.status && ending.forfeitedBy === chosen.forfeitedBy}
            onChange={() => choose(ending)}
          />
        ))}
      </fieldset>
    </>
  );
}
