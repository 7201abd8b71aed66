import { formatDateTime } from "@houselights/core/venues/formats";
import { DoorOpen } from "lucide-react";
import type { ReactNode } from "react";
import { CHECK_IN_COLUMNS } from "@/app/dashboard/_components/check-in-columns";
import { DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { PageLinks } from "@/components/ui/list-controls";
import { Panel } from "@/components/ui/panel";
import { readCheckInLog } from "@/lib/checkins/log";
import type { Actor } from "@/lib/venues/actor";

interface VisitsPanelProps {
  staff: Actor;
  guestId: string;
  cursor: string | undefined;
}

export async function VisitsPanel({ staff, ...query }: VisitsPanelProps): Promise<ReactNode> {
  const visits = await readCheckInLog(staff, query);
  const { result, grounds, undo } = CHECK_IN_COLUMNS;
  return (
    <Panel flush title="Visits">
      <DataTable
        label="Visits"
        rows={visits.items}
        rowKey={({ id }) => id}
        empty={<EmptyHint icon={DoorOpen} title="No visits yet" hint="Each check-in will be listed here." />}
        columns={[
          { heading: "When", cell: ({ createdAt }) => formatDateTime(createdAt, staff.venue) },
          result,
          grounds,
          undo,
        ]}
      />
      <PageLinks nextCursor={visits.nextCursor} />
    </Panel>
  );
}
