import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { describeRemainder, ENTITLEMENT_TYPE_NAMES, standingOf } from "@houselights/core/guests/entitlement-standing";
import { formatDate, type Region } from "@houselights/core/venues/formats";
import { Ticket } from "lucide-react";
import type { ReactNode } from "react";
import { changeEntitlementAction } from "@/actions/guests";
import { StandingTag } from "@/app/dashboard/_components/standing-tag";
import { ActionButton } from "@/components/ui/action-button";
import { Aside, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import { now } from "@/lib/runtime/runtime";
import { RenewEntitlement } from "./entitlement-forms";

function SuspendOrResume({ entitlement }: { entitlement: Entitlement }): ReactNode {
  if (standingOf(entitlement, now()) === "expired") return null;
  const isSuspended = entitlement.status === "suspended";
  return (
    <ActionButton
      size="small"
      action={changeEntitlementAction}
      input={{ id: entitlement.id, status: isSuspended ? "active" : "suspended" }}
      done={isSuspended ? "Resumed" : "Suspended"}
    >
      {isSuspended ? "Resume" : "Suspend"}
    </ActionButton>
  );
}

export function EntitlementsPanel({
  entitlements,
  region,
}: {
  entitlements: Entitlement[];
  region: Region;
}): ReactNode {
  return (
    <Panel flush title="Bookings, memberships and passes" count={entitlements.length}>
      <DataTable
        label="Bookings, memberships and passes"
        rows={entitlements}
        rowKey={({ id }) => id}
        empty={
          <EmptyHint
            icon={Ticket}
            title="Nothing to check in with"
            hint="Until you add something, the kiosk will send this guest to staff."
          />
        }
        columns={[
          {
            heading: "Name",
            cell: (entitlement) => (
              <>
                <b className="wrap-anywhere">{entitlement.label}</b>
                <Aside>{describeRemainder(entitlement, region)}</Aside>
              </>
            ),
          },
          {
            heading: "Type",
            minor: true,
            cell: ({ type, validFrom }) => (
              <>
                {ENTITLEMENT_TYPE_NAMES[type]}
                <Aside>From {formatDate(validFrom, region)}</Aside>
              </>
            ),
          },
          { heading: "Status", cell: (entitlement) => <StandingTag entitlement={entitlement} at={now()} /> },
          {
            heading: "Actions",
            kind: "actions",
            cell: (entitlement) => (
              <>
                <SuspendOrResume entitlement={entitlement} />
                {entitlement.type !== "booking" && <RenewEntitlement entitlement={entitlement} region={region} />}
              </>
            ),
          },
        ]}
      />
    </Panel>
  );
}
