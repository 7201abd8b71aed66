import { byIdSchema, pageQuerySchema } from "@houselights/core/common/schemas";
import { counted } from "@houselights/core/common/wording";
import { type LeagueRules, PLACING_NAMES } from "@houselights/core/leagues/league-rules";
import { ArrowDownUp, Settings2 } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { z } from "zod";
import { changeLeagueAction } from "@/actions/leagues";
import { staffWhoMay } from "@/actions/support/current-staff";
import { orNotFound, type PageInput, readPageInput } from "@/actions/support/page-input";
import { RefreshOn } from "@/components/live/live-topics";
import { ButtonLink } from "@/components/ui/button";
import { FormDialog } from "@/components/ui/form-dialog";
import { ListToolbar, PillFilter } from "@/components/ui/list-controls";
import { PageHeading } from "@/components/ui/page-heading";
import { readSeason } from "@/lib/leagues/seasons";
import { LeagueFields } from "../_components/league-fields";
import { AdjustmentsPanel } from "./_components/adjustments-panel";
import { FixturesPanel, ResultsPanel } from "./_components/match-panels";
import { TablePanel } from "./_components/table-panel";
import { TeamsPanel } from "./_components/teams-panel";

export const metadata: Metadata = { title: "League" };

const TABS = { "": "Table", fixtures: "Fixtures", results: "Results", teams: "Teams" };

const addressSchema = byIdSchema.extend({
  ...pageQuerySchema.shape,
  tab: z.enum(["fixtures", "results", "teams"]).optional(),
});

function describeRules({ points, tieBreakers }: LeagueRules): string {
  const order = [...tieBreakers.map((rule) => PLACING_NAMES[rule].toLowerCase()), "name"].join(", then ");
  const worth = `${counted(points.win, "point")} for a win, ${points.draw} for a draw and ${points.loss} for a loss`;
  return `${worth}. Ties go by ${order}.`;
}

export default async function LeaguePage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("leagues.manage");
  const { id, tab, cursor } = await readPageInput(addressSchema, page);
  const season = await orNotFound(readSeason(staff, { id }));
  const { league } = season;
  return (
    <>
      <RefreshOn topics={["matches"]} />
      <PageHeading
        title={league.name}
        description={describeRules(league)}
        back={{ href: "/dashboard/leagues", label: "Leagues" }}
      >
        <ButtonLink href={`/dashboard/data?league=${id}`}>
          <ArrowDownUp /> Import or export
        </ButtonLink>
        <FormDialog
          button={{ icon: <Settings2 />, children: "Edit league" }}
          title="Edit league"
          description="The table is worked out again from every result."
          action={changeLeagueAction}
          defaults={league}
          submitLabel="Save"
          done="League saved"
        >
          <LeagueFields />
        </FormDialog>
      </PageHeading>
      <ListToolbar>
        <PillFilter label="Parts of the league" name="tab" options={TABS} />
      </ListToolbar>
      {tab === undefined && (
        <div className="grid gap-x5">
          <TablePanel season={season} />
          {season.teams.length > 0 && <AdjustmentsPanel season={season} />}
        </div>
      )}
      {tab === "fixtures" && <FixturesPanel staff={staff} season={season} cursor={cursor} />}
      {tab === "results" && <ResultsPanel staff={staff} season={season} cursor={cursor} />}
      {tab === "teams" && <TeamsPanel season={season} />}
    </>
  );
}
