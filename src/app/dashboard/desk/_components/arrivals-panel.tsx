import { tradingDate } from "@houselights/core/venues/calendar";
import { formatTime } from "@houselights/core/venues/formats";
import { DoorOpen } from "lucide-react";
import type { ReactNode } from "react";
import { ButtonLink } from "@/components/ui/button";
import { DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import { readTodaysArrivals } from "@/lib/checkins/log";
import { now } from "@/lib/runtime/runtime";
import type { Actor } from "@/lib/venues/actor";
import { CHECK_IN_COLUMNS } from "../../_components/check-in-columns";

export async function ArrivalsPanel({ staff }: { staff: Actor }): Promise<ReactNode> {
  const { count, latest } = await readTodaysArrivals(staff);
  const { guest, grounds, place, undo } = CHECK_IN_COLUMNS;
  return (
    <Panel
      flush
      title="Arrived today"
      count={count}
      actions={
        count > latest.length && (
          <ButtonLink size="small" href={`/dashboard/checkins?date=${tradingDate(now(), staff.venue.timeZone)}`}>
            See them all
          </ButtonLink>
        )
      }
    >
      <DataTable
        label="Arrivals"
        rows={latest}
        rowKey={({ id }) => id}
        empty={<EmptyHint icon={DoorOpen} title="Nobody yet" hint="Guests appear here as they check in." />}
        columns={[
          { heading: "Time", cell: ({ createdAt }) => formatTime(createdAt, staff.venue) },
          guest,
          grounds,
          place,
          undo,
        ]}
      />
    </Panel>
  );
}
