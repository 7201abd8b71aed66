import { may } from "@houselights/core/venues/permissions";
import { ChevronRight, Timer } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { RefreshOn } from "@/components/live/live-topics";
import { ButtonLink } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Link } from "@/components/ui/link";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { listMatchesToScore } from "@/lib/leagues/scoring";
import { MatchSummary } from "../leagues/_components/match-summary";

export const metadata: Metadata = { title: "Scoring" };

export default async function ScoringPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("matches.score");
  const { live, tonight, overdue, later } = await listMatchesToScore(staff);
  const groups = Object.entries({
    "Live now": live,
    Tonight: tonight,
    "Waiting for a result": overdue,
    "Coming up": later,
  });
  const shown = groups.filter(([, matches]) => matches.length > 0);
  return (
    <>
      <RefreshOn topics={["matches"]} />
      <PageHeading
        title="Scoring"
        description="Choose a match to run its clock and score from the side of the pitch."
      />
      <div className="grid gap-x5">
        {shown.length === 0 && (
          <Panel flush>
            <EmptyHint icon={Timer} title="No matches to score" hint="They appear here once a league has fixtures.">
              {may(staff.role, "leagues.manage") && <ButtonLink href="/dashboard/leagues">Go to Leagues</ButtonLink>}
            </EmptyHint>
          </Panel>
        )}
        {shown.map(([title, matches]) => (
          <Panel key={title} flush title={title}>
            <ul>
              {matches.map((match) => (
                <li key={match.id} className="border-t">
                  <Link
                    href={`/dashboard/scoring/${match.id}`}
                    className="flex items-center gap-x4 px-x5 py-x3 -outline-offset-2 hover:bg-bg-layer-default-pressed active:bg-bg-neutral-weak"
                  >
                    <MatchSummary match={match} region={staff.venue} />
                    <ChevronRight className="size-5 shrink-0 text-fg-neutral-muted" />
                  </Link>
                </li>
              ))}
            </ul>
          </Panel>
        ))}
      </div>
    </>
  );
}
