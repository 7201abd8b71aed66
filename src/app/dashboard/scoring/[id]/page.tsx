import { byIdSchema } from "@houselights/core/common/schemas";
import { isLeftRunning } from "@houselights/core/leagues/match-clock";
import { formatDay, formatTime } from "@houselights/core/venues/formats";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { orNotFound, type PageInput, readPageInput } from "@/actions/support/page-input";
import { RefreshOn } from "@/components/live/live-topics";
import { Callout } from "@/components/ui/callout";
import { PageHeading } from "@/components/ui/page-heading";
import { readScoreSheet } from "@/lib/leagues/scoring";
import { now } from "@/lib/runtime/runtime";
import { MatchTag } from "../../leagues/_components/match-tag";
import { ClockFace } from "./_components/clock-face";
import { GoalsPanel } from "./_components/goals-panel";
import { MatchControls } from "./_components/match-controls";
import { TeamScore } from "./_components/team-score";

export const metadata: Metadata = { title: "Score a match" };

export default async function ScoreMatchPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("matches.score");
  const { match, goals } = await orNotFound(readScoreSheet(staff, await readPageInput(byIdSchema, page)));
  const kickOff = `${formatDay(match.startAt, staff.venue)}, ${formatTime(match.startAt, staff.venue)}`;
  const knownGoalIds = goals.map(({ id }) => id);
  return (
    <div className="mx-auto max-w-xl">
      <RefreshOn topics={["matches"]} />
      <PageHeading
        title={match.pitch ?? "Score the match"}
        description={`${match.leagueName} · ${kickOff}`}
        back={{ href: "/dashboard/scoring", label: "All matches" }}
      />
      <div className="grid gap-x4">
        {isLeftRunning(match, now().getTime()) && (
          <Callout tint="warning">
            This match has been live for hours. If it is over, press Full time so that it counts.
          </Callout>
        )}
        <div className="flex items-center justify-between gap-x3">
          <ClockFace match={match} />
          <MatchTag match={match} />
        </div>
        <div className="grid grid-cols-2 gap-x-x3">
          <TeamScore match={match} side="home" knownGoalIds={knownGoalIds} />
          <TeamScore match={match} side="away" knownGoalIds={knownGoalIds} />
        </div>
        <MatchControls match={match} />
        {match.status !== "scheduled" && <GoalsPanel match={match} goals={goals} region={staff.venue} />}
      </div>
    </div>
  );
}
