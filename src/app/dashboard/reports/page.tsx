import { daysUpTo, problemWith, reportQuerySchema } from "@houselights/core/reports/range";
import { tradingDate } from "@houselights/core/venues/calendar";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { type PageInput, readPageInput } from "@/actions/support/page-input";
import { Callout } from "@/components/ui/callout";
import { PageHeading } from "@/components/ui/page-heading";
import { now } from "@/lib/runtime/runtime";
import { RangePicker } from "./_components/range-picker";
import { ReportBody } from "./_components/report-body";

export const metadata: Metadata = { title: "Reports" };

export default async function ReportsPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("reports.view");
  const today = tradingDate(now(), staff.venue.timeZone);
  const range = { ...daysUpTo(today), ...(await readPageInput(reportQuerySchema, page)) };
  const problem = problemWith(range);
  return (
    <>
      <PageHeading title="Reports" description="A day runs from 04:00 to 04:00, so a late night counts as one." />
      <RangePicker range={range} today={today} />
      {problem ? <Callout tint="critical">{problem}</Callout> : <ReportBody staff={staff} range={range} />}
    </>
  );
}
