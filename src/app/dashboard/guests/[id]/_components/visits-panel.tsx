import { REFERRAL_REASON_NAMES } from "@houselights/core/checkins/reasons";
import type { GuestRecord } from "@houselights/core/guests/schemas";
import { formatDateTime } from "@houselights/core/venues/formats";
import { DoorOpen } from "lucide-react";
import type { ReactNode } from "react";
import { CheckInTag } from "@/app/dashboard/_components/check-in-tag";
import { DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { PageLinks } from "@/components/ui/list-controls";
import { Panel } from "@/components/ui/panel";
import { listCheckIns } from "@/lib/checkins/log";
import type { Actor } from "@/lib/venues/actor";

interface VisitsPanelProps {
  staff: Actor;
  guest: GuestRecord;
  cursor: string | undefined;
}

export async function VisitsPanel({ staff, guest, cursor }: VisitsPanelProps): Promise<ReactNode> {
  const visits = await listCheckIns(staff, { guestId: guest.id, cursor });
  return (
    <Panel flush title="Visits">
      <DataTable
        label="Visits"
        rows={visits.items}
        rowKey={({ id }) => id}
        empty={<EmptyHint icon={DoorOpen} title="No visits yet" hint="Each check-in will be listed here." />}
        columns={[
          { heading: "When", cell: ({ createdAt }) => formatDateTime(createdAt, staff.venue) },
          {
            heading: "Pass used, or reason",
            cell: ({ entitlementId, reason }) =>
              guest.entitlements.find(({ id }) => id === entitlementId)?.label ??
              (reason && REFERRAL_REASON_NAMES[reason]),
          },
          { heading: "Result", cell: ({ status }) => <CheckInTag status={status} /> },
        ]}
      />
      <PageLinks nextCursor={visits.nextCursor} />
    </Panel>
  );
}
