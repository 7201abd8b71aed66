import { checkInLogQuerySchema } from "@houselights/core/checkins/schemas";
import { CHECK_IN_STATUS_NAMES } from "@houselights/core/checkins/status-names";
import { formatDateTime } from "@houselights/core/venues/formats";
import { History } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { type PageInput, readPageInput } from "@/actions/support/page-input";
import { DataTable } from "@/components/ui/data-table";
import { DateFilter } from "@/components/ui/date-filter";
import { EmptyHint } from "@/components/ui/empty-hint";
import { ListToolbar, PageLinks, PillFilter, SearchBox } from "@/components/ui/list-controls";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { readCheckInLog } from "@/lib/checkins/log";
import { CHECK_IN_COLUMNS } from "../_components/check-in-columns";

export const metadata: Metadata = { title: "Check-in log" };

export default async function CheckInLogPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("desk.operate");
  const query = await readPageInput(checkInLogQuerySchema, page);
  const log = await readCheckInLog(staff, query);
  const isFiltered = Object.values(query).some(Boolean);
  return (
    <>
      <PageHeading title="Check-in log" description="Every attempt to come in, and how it ended." />
      <ListToolbar>
        <SearchBox label="Find a guest's check-ins" />
        <DateFilter label="Day" date={query.date} />
        <PillFilter label="Result" name="status" options={{ "": "All", ...CHECK_IN_STATUS_NAMES }} />
      </ListToolbar>
      <Panel flush>
        <DataTable
          label="Check-ins"
          rows={log.items}
          rowKey={({ id }) => id}
          empty={
            <EmptyHint
              icon={History}
              title="No check-ins"
              hint={
                isFiltered ? "Try another name, day or result." : "Pair a kiosk, or check someone in at the front desk."
              }
            />
          }
          onPhone={["Guest", "Result", "When", "Actions"]}
          columns={[
            { heading: "When", cell: ({ createdAt }) => formatDateTime(createdAt, staff.venue) },
            ...Object.values(CHECK_IN_COLUMNS),
          ]}
        />
        <PageLinks nextCursor={log.nextCursor} />
      </Panel>
    </>
  );
}
