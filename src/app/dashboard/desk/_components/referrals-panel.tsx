import { referralExpiresAt } from "@houselights/core/checkins/decision";
import { REFERRAL_REASON_NAMES } from "@houselights/core/checkins/reasons";
import { ConciergeBell } from "lucide-react";
import type { ReactNode } from "react";
import { decideReferralAction } from "@/actions/desk";
import { TimeLeft } from "@/components/live/server-clock";
import { ActionButton } from "@/components/ui/action-button";
import { Aside } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { listWaitingGuests } from "@/lib/checkins/referrals";
import type { Actor } from "@/lib/venues/actor";
import { GuestLink } from "../../_components/guest-link";
import { Holdings } from "./holdings";

export async function ReferralsPanel({ staff }: { staff: Actor }): Promise<ReactNode> {
  const waiting = await listWaitingGuests(staff);
  return (
    <Panel flush title="Waiting for staff" count={waiting.length}>
      {waiting.length === 0 && (
        <EmptyHint
          icon={ConciergeBell}
          title="Nobody is waiting"
          hint="When the kiosk can't decide, you will hear a chime and see the guest here."
        />
      )}
      <ul>
        {waiting.map(({ checkIn, name, needsTerms, entitlements }) => (
          <li key={checkIn.id} className="flex flex-wrap items-center gap-x3 border-t px-x5 py-x3_5">
            <div className="min-w-0 grow basis-52">
              <GuestLink id={checkIn.guestId} name={name} needsTerms={needsTerms} />
              <div className="my-x1 flex items-center gap-x2">
                {checkIn.reason && <Tag tint="warning">{REFERRAL_REASON_NAMES[checkIn.reason]}</Tag>}
                <Aside>
                  <TimeLeft until={referralExpiresAt(checkIn)} /> left
                </Aside>
              </div>
              <Holdings entitlements={entitlements} region={staff.venue} />
            </div>
            <div className="ml-auto flex gap-x1_5">
              <ActionButton
                size="small"
                action={decideReferralAction}
                input={{ id: checkIn.id, decision: "rejected" }}
                done={`${name} wasn't admitted`}
              >
                Reject
              </ActionButton>
              <ActionButton
                size="small"
                look="dark"
                action={decideReferralAction}
                input={{ id: checkIn.id, decision: "approved" }}
                done={`${name} is checked in`}
              >
                Approve
              </ActionButton>
            </div>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
