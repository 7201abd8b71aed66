import { SIDES } from "@houselights/core/leagues/league-rules";
import type { Match } from "@houselights/core/leagues/match-schemas";
import type { ReactNode } from "react";
import { TextField } from "@/components/ui/fields";

export function ScoreFields({ match }: { match: Match }): ReactNode {
  return (
    <div className="grid grid-cols-2 items-end gap-x4">
      {SIDES.map((side) => (
        <TextField key={side} name={`${side}Score`} label={match[side]} type="number" inputMode="numeric" min={0} />
      ))}
    </div>
  );
}
