import type { ReactNode } from "react";
import { TextField } from "@/components/ui/fields";

export function StaffPinField(): ReactNode {
  return <TextField name="pin" label="Staff PIN" inputMode="numeric" maxLength={6} hint="4 to 6 digits." />;
}
