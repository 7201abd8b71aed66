import type { GuestRecord } from "@houselights/core/guests/schemas";
import { mergedDetails } from "@houselights/core/privacy/merged-details";
import { formatDate, type Region } from "@houselights/core/venues/formats";
import { ArrowLeftRight } from "lucide-react";
import type { ReactNode } from "react";
import { ButtonLink } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Facts } from "@/components/ui/facts";
import { ButtonRow } from "@/components/ui/modal";
import { Panel } from "@/components/ui/panel";
import { MergeButton } from "../../_components/privacy-buttons";

function RecordPanel({ title, guest, region }: { title: string; guest: GuestRecord; region: Region }): ReactNode {
  return (
    <Panel title={title}>
      <Facts
        facts={{
          Name: guest.name,
          Email: guest.email,
          Phone: guest.phone,
          Born: guest.dateOfBirth && formatDate(guest.dateOfBirth, { ...region, timeZone: "UTC" }),
          "Member no.": guest.memberNumber,
          Added: formatDate(guest.createdAt, region),
          Holds: guest.entitlements.map(({ label }) => label).join(", ") || null,
        }}
      />
    </Panel>
  );
}

interface MergePreviewProps {
  kept: GuestRecord;
  duplicate: GuestRecord;
  region: Region;
}

export function MergePreview({ kept, duplicate, region }: MergePreviewProps): ReactNode {
  const merged = { ...mergedDetails(kept, duplicate), entitlements: [...kept.entitlements, ...duplicate.entitlements] };
  return (
    <div className="grid gap-x5">
      <div className="grid gap-x5 xl:grid-cols-3">
        <RecordPanel title="Keep" guest={kept} region={region} />
        <RecordPanel title="Duplicate" guest={duplicate} region={region} />
        <RecordPanel title="After merging" guest={merged} region={region} />
      </div>
      <Callout>
        The duplicate&apos;s card will stop working
        {duplicate.memberNumber && kept.memberNumber && `, and so will member number ${duplicate.memberNumber}`}. Keep
        the record whose card they carry.
      </Callout>
      <ButtonRow>
        <ButtonLink replace href={`/dashboard/guests/${duplicate.id}/merge?duplicate=${kept.id}`}>
          <ArrowLeftRight /> Keep the other one
        </ButtonLink>
        <MergeButton id={kept.id} duplicateId={duplicate.id} />
      </ButtonRow>
    </div>
  );
}
