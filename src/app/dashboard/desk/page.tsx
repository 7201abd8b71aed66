import { guestSearchSchema } from "@houselights/core/guests/schemas";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { type PageInput, readPageInput } from "@/actions/support/page-input";
import { RefreshOn } from "@/components/live/live-topics";
import { ListToolbar, SearchBox } from "@/components/ui/list-controls";
import { PageHeading } from "@/components/ui/page-heading";
import { UnpaidOrdersPanel } from "../_components/unpaid-orders-panel";
import { ArrivalsPanel } from "./_components/arrivals-panel";
import { MatchesPanel } from "./_components/matches-panel";
import { ReferralsPanel } from "./_components/referrals-panel";

export const metadata: Metadata = { title: "Front desk" };

export default async function DeskPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("desk.operate");
  const { q } = await readPageInput(guestSearchSchema, page);
  return (
    <>
      <RefreshOn topics={["arrivals"]} />
      <PageHeading
        title="Front desk"
        description="Who is waiting, who has to pay and who has arrived, as it happens."
      />
      <ListToolbar>
        <SearchBox label="Find a guest to check in or sell to" />
      </ListToolbar>
      <div className="grid grid-cols-1 gap-x5">
        {q && <MatchesPanel staff={staff} query={q} />}
        <div className="grid grid-cols-1 gap-x5 xl:grid-cols-2">
          <ReferralsPanel staff={staff} />
          <UnpaidOrdersPanel staff={staff} />
        </div>
        <ArrivalsPanel staff={staff} />
      </div>
    </>
  );
}
