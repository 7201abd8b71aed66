import { tradingDate, tradingDay } from "@houselights/core/venues/calendar";
import { formatDay } from "@houselights/core/venues/formats";
import { may } from "@houselights/core/venues/permissions";
import type { Metadata } from "next";
import { redirect } from "next/navigation";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { destinationsFor } from "@/components/layout/navigation";
import { RefreshOn } from "@/components/live/live-topics";
import { ButtonLink } from "@/components/ui/button";
import { PageHeading } from "@/components/ui/page-heading";
import { readSetUpProgress } from "@/lib/reports/set-up";
import { now } from "@/lib/runtime/runtime";
import { SetUpChecklist } from "./_home/set-up-checklist";
import { TodayOverview } from "./_home/today-overview";

export const metadata: Metadata = { title: "Home" };

export default async function HomePage(): Promise<ReactNode> {
  const staff = await staffWhoMay("dashboard.open");
  const { role, venue } = staff;
  if (!may(role, "reports.view")) redirect(destinationsFor(role)[0]?.href ?? "/dashboard/account");

  const progress = await readSetUpProgress(staff);
  const today = formatDay(tradingDay(tradingDate(now(), venue.timeZone), venue.timeZone).start, venue);
  return (
    <>
      <RefreshOn topics={["arrivals", "tickets", "screens"]} />
      {progress.opened ? (
        <PageHeading title="Today" description={`${today} at ${venue.name}`}>
          <ButtonLink href="/dashboard/reports">See reports</ButtonLink>
        </PageHeading>
      ) : (
        <PageHeading title="Welcome to Houselights" description={`A few steps, and ${venue.name} is ready to open.`} />
      )}
      <div className="grid grid-cols-1 gap-x5">
        {!Object.values(progress).every(Boolean) && <SetUpChecklist progress={progress} />}
        {progress.opened && <TodayOverview staff={staff} />}
      </div>
    </>
  );
}
