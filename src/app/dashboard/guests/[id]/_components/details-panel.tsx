import type { Guest } from "@houselights/core/guests/schemas";
import { formatDate } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { changeGuestAction } from "@/actions/guests";
import { Facts } from "@/components/ui/facts";
import { FormDialog } from "@/components/ui/form-dialog";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import type { ActingVenue } from "@/lib/venues/actor";
import { GuestFields } from "../../_components/guest-fields";

export function DetailsPanel({ guest, venue }: { guest: Guest; venue: ActingVenue }): ReactNode {
  const { id, name, email, phone, dateOfBirth, memberNumber, termsAcceptedAt, termsVersion } = guest;
  return (
    <Panel
      title="Details"
      actions={
        <FormDialog
          button={{ size: "small", children: "Edit" }}
          title="Edit details"
          action={changeGuestAction}
          defaults={{ id, name, email, phone, dateOfBirth, memberNumber }}
          submitLabel="Save"
          done="Details saved"
        >
          <GuestFields />
        </FormDialog>
      }
    >
      <Facts
        facts={{
          Email: email,
          Phone: phone,
          "Date of birth": dateOfBirth && formatDate(dateOfBirth, { ...venue, timeZone: "UTC" }),
          "Member no.": memberNumber,
          Terms:
            termsAcceptedAt && termsVersion === venue.termsVersion ? (
              `Accepted ${formatDate(termsAcceptedAt, venue)}`
            ) : (
              <Tag tint="warning">{termsAcceptedAt ? "Accepted an older version" : "Not accepted"}</Tag>
            ),
        }}
      />
    </Panel>
  );
}
