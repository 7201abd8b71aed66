import type { ReactNode } from "react";
import { FieldRow, TextField } from "@/components/ui/fields";

export function GuestFields({ memberNumberHint }: { memberNumberHint?: string }): ReactNode {
  return (
    <>
      <TextField name="name" label="Name" />
      <FieldRow>
        <TextField name="email" label="Email" type="email" />
        <TextField name="phone" label="Phone" type="tel" />
      </FieldRow>
      <FieldRow>
        <TextField name="dateOfBirth" label="Date of birth" type="date" />
        <TextField name="memberNumber" label="Member number" hint={memberNumberHint} />
      </FieldRow>
    </>
  );
}
