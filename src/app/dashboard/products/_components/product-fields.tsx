import type { Region } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { FieldRow, SelectField, TextField } from "@/components/ui/fields";
import { MoneyField } from "@/components/ui/money-field";

const KINDS = [
  { value: "visit", label: "Single visit" },
  { value: "pack", label: "Pack of visits" },
];

export function ProductFields({ region }: { region: Region }): ReactNode {
  return (
    <>
      <TextField name="name" label="Name" placeholder="Day pass" />
      <FieldRow>
        <SelectField name="kind" label="Kind" options={KINDS} />
        <TextField name="visits" label="Visits" type="number" min={1} />
      </FieldRow>
      <FieldRow>
        <MoneyField name="priceMinor" label="Price" region={region} />
        <TextField
          name="validDays"
          label="Days it lasts"
          type="number"
          min={1}
          hint="The day it is paid for is the first."
        />
      </FieldRow>
    </>
  );
}
