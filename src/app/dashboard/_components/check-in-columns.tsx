import { isAdmitted } from "@houselights/core/checkins/decision";
import { REFERRAL_REASON_NAMES } from "@houselights/core/checkins/reasons";
import { undoCheckInAction } from "@/actions/desk";
import { ActionButton } from "@/components/ui/action-button";
import { Aside, type Column } from "@/components/ui/data-table";
import { Tag } from "@/components/ui/tag";
import type { LoggedCheckIn } from "@/lib/checkins/log";
import { CheckInTag } from "./check-in-tag";
import { GuestLink } from "./guest-link";

export const CHECK_IN_COLUMNS: Record<"guest" | "result" | "grounds" | "place" | "undo", Column<LoggedCheckIn>> = {
  guest: {
    heading: "Guest",
    cell: ({ guestId, guestName, needsTerms }) => <GuestLink id={guestId} name={guestName} needsTerms={needsTerms} />,
  },
  result: {
    heading: "Result",
    cell: ({ status, undoneAt }) => (undoneAt ? <Tag>Undone</Tag> : <CheckInTag status={status} />),
  },
  grounds: {
    heading: "Pass used, or reason",
    minor: true,
    cell: ({ entitlementLabel, reason, decidedAt, decidedBy }) => (
      <>
        {entitlementLabel ?? (reason && REFERRAL_REASON_NAMES[reason])}
        {decidedAt && <Aside>{decidedBy ? `Decided by ${decidedBy}` : "Nobody decided in time"}</Aside>}
      </>
    ),
  },
  place: { heading: "Where", minor: true, cell: ({ screenName }) => screenName ?? "Front desk" },
  undo: {
    heading: "Actions",
    kind: "actions",
    cell: ({ id, status, guestName }) =>
      guestName !== null &&
      isAdmitted({ status }) && (
        <ActionButton
          size="small"
          action={undoCheckInAction}
          input={{ id }}
          done="Check-in undone"
          confirm={{
            title: `Undo this check-in of ${guestName}?`,
            description: "If it used a visit, they get it back.",
            label: "Undo",
          }}
        >
          Undo
        </ActionButton>
      ),
  },
};
