import { isLeftRunning } from "@houselights/core/leagues/match-clock";
import type { Match } from "@houselights/core/leagues/match-schemas";
import type { ReactNode } from "react";
import { Tag } from "@/components/ui/tag";
import { now } from "@/lib/runtime/runtime";

/** Nothing for a match that is simply still to be played. */
export function MatchTag({ match }: { match: Match }): ReactNode {
  if (isLeftRunning(match, now().getTime())) return <Tag tint="warning">Left running</Tag>;
  if (match.status === "live") return <Tag tint="critical">Live</Tag>;
  if (match.status === "finished") return <Tag>{match.forfeitedBy ? "Forfeit" : "Full time"}</Tag>;
  return match.postponed && <Tag tint="warning">Postponed</Tag>;
}
