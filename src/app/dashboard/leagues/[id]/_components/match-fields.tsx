import type { Team } from "@houselights/core/leagues/league-schemas";
import type { ReactNode } from "react";
import { type FieldProps, FieldRow, SelectField, TextField } from "@/components/ui/fields";

export function TeamField({ teams, ...field }: FieldProps & { teams: Team[] }): ReactNode {
  return <SelectField {...field} options={teams.map(({ name }) => ({ value: name, label: name }))} />;
}

export function KickOffFields(): ReactNode {
  return (
    <FieldRow>
      <TextField name="startAt" label="Kick-off" type="datetime-local" />
      <TextField name="pitch" label="Pitch" hint="Optional." />
    </FieldRow>
  );
}
