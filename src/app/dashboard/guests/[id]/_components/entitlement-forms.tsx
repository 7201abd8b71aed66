import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { ENTITLEMENT_TYPE_NAMES } from "@houselights/core/guests/entitlement-standing";
import { proposeRenewal } from "@houselights/core/guests/renewal";
import { shiftDate, venueDate } from "@houselights/core/venues/calendar";
import type { Region } from "@houselights/core/venues/formats";
import { Plus } from "lucide-react";
import type { ReactNode } from "react";
import { addEntitlementAction, changeEntitlementAction } from "@/actions/guests";
import { FieldRow, SelectField, TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";
import { now } from "@/lib/runtime/runtime";

const TYPE_OPTIONS = Object.entries(ENTITLEMENT_TYPE_NAMES).map(([value, label]) => ({ value, label }));

function VisitsField(): ReactNode {
  return (
    <TextField name="visitsLeft" label="Visits" type="number" min={0} hint="Leave it empty for unlimited visits." />
  );
}

export function AddEntitlement({ guestId, region }: { guestId: string; region: Region }): ReactNode {
  const today = venueDate(now(), region.timeZone);
  return (
    <FormDialog
      button={{ look: "brand", icon: <Plus />, children: "Add a membership or pass" }}
      title="Add a membership or pass"
      action={addEntitlementAction}
      withNewId
      defaults={{ guestId, type: "membership", label: "", validFrom: today, validTo: shiftDate(today, 364) }}
      submitLabel="Add"
      done="Added"
    >
      <FieldRow>
        <SelectField name="type" label="Type" options={TYPE_OPTIONS} />
        <TextField name="label" label="Name" placeholder="Annual membership" />
      </FieldRow>
      <FieldRow>
        <TextField name="validFrom" label="First day" type="date" />
        <TextField name="validTo" label="Last day" type="date" />
      </FieldRow>
      <VisitsField />
    </FormDialog>
  );
}

export function RenewEntitlement({ entitlement, region }: { entitlement: Entitlement; region: Region }): ReactNode {
  const { id, label, visitsLeft, status } = entitlement;
  return (
    <FormDialog
      button={{ size: "small", children: "Renew" }}
      title={`Renew ${label}`}
      description="Set its new last day, and how many visits it holds from now."
      action={changeEntitlementAction}
      defaults={{
        id,
        visitsLeft,
        validTo: proposeRenewal(entitlement, now(), region.timeZone),
        status: status === "expired" ? "active" : undefined,
      }}
      submitLabel="Renew"
      done="Renewed"
    >
      <FieldRow>
        <TextField name="validTo" label="Last day" type="date" />
        <VisitsField />
      </FieldRow>
    </FormDialog>
  );
}
