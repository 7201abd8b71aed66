import { MIN_PASSWORD_LENGTH } from "@houselights/core/venues/passwords";
import type { ReactNode } from "react";
import { type FieldProps, TextField } from "@/components/ui/fields";

export function NewPasswordField(field: Omit<FieldProps, "hint">): ReactNode {
  return (
    <TextField
      {...field}
      type="password"
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
    />
  );
}
