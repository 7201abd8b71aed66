"use client";

import type { Side } from "@houselights/core/leagues/league-rules";
import type { Match } from "@houselights/core/leagues/match-schemas";
import { inkOn } from "@houselights/core/leagues/team-colours";
import { Plus, RotateCw } from "lucide-react";
import { type ReactNode, useState } from "react";
import { v4 as uuid } from "uuid";
import { scoreGoalAction } from "@/actions/scoring";
import { Button } from "@/components/ui/button";
import { FieldNote } from "@/components/ui/fields";
import { useAction } from "@/components/ui/use-action";

interface TeamScoreProps {
  match: Match;
  side: Side;
  /** Every goal that the server has for this match. */
  knownGoalIds: string[];
}

function GoalButton({ match, side, knownGoalIds }: TeamScoreProps): ReactNode {
  const { run, busy } = useAction(scoreGoalAction);
  const [unansweredId, setUnansweredId] = useState<string>();
  // A goal with no reply is sent again under its own id, unless it turns out to have arrived.
  const retryId = unansweredId && knownGoalIds.includes(unansweredId) ? undefined : unansweredId;

  async function score(): Promise<void> {
    const id = retryId ?? uuid();
    const outcome = await run({ id, matchId: match.id, side });
    setUnansweredId(!outcome.ok && outcome.failure.code === "unavailable" ? id : undefined);
  }

  const label = retryId ? "Send again" : "Goal";
  return (
    <div className="px-x3 pb-x3">
      <Button
        look="dark"
        size="large"
        className="h-18! w-full touch-manipulation"
        aria-label={`${label} for ${match[side]}`}
        icon={retryId ? <RotateCw /> : <Plus />}
        busy={busy}
        disabled={match.status !== "live"}
        onClick={score}
      >
        {label}
      </Button>
      <FieldNote problem={retryId && "That goal may not have arrived. It can't count twice."} />
    </div>
  );
}

export function TeamScore(props: TeamScoreProps): ReactNode {
  const { match, side } = props;
  const colour = match[`${side}Colour`];
  return (
    <div className="row-span-3 grid grid-cols-1 grid-rows-subgrid overflow-hidden rounded-r4 border text-center">
      <h2
        className="grid place-items-center p-x3 t5-bold wrap-anywhere"
        style={{ backgroundColor: colour, color: inkOn(colour) }}
      >
        {match[side]}
      </h2>
      <output aria-label={`${match[side]} score`} className="py-x4 text-7xl font-bold tabular-nums">
        {match[`${side}Score`]}
      </output>
      {/* It is there before kick-off too, or it would appear under the thumb that pressed Start. */}
      {match.status !== "finished" && <GoalButton {...props} />}
    </div>
  );
}
