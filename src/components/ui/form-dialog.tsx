"use client";

import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Button, type ButtonProps } from "./button";
import type { FormModalProps, FormWindow } from "./form-window";
import { onDemand } from "./on-demand";

export const FormModal = onDemand(async () => (await import("./form-window")).FormWindow) as typeof FormWindow;

type FormDialogProps<Input extends FieldValues, Value> = Omit<FormModalProps<Input, Value>, "onClose"> & {
  button: Omit<ButtonProps, "onClick">;
};

/** A button that opens a `FormModal`. */
export function FormDialog<Input extends FieldValues, Value>({
  button,
  ...modal
}: FormDialogProps<Input, Value>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button {...button} aria-haspopup="dialog" onClick={() => setOpen(true)} />
      {open && <FormModal {...modal} onClose={() => setOpen(false)} />}
    </>
  );
}
