"use client";

import { type ReactNode, useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { ActionForm, type ActionFormProps } from "./action-form";
import { Button, type ButtonProps } from "./button";
import { Modal, type ModalProps } from "./modal";

type FormModalProps<Input extends FieldValues, Value> = ModalProps & Omit<ActionFormProps<Input, Value>, "onCancel">;

/** A form in a modal, which closes when the form succeeds. */
export function FormModal<Input extends FieldValues, Value>(props: FormModalProps<Input, Value>): ReactNode {
  const { title, description, wide, onClose, onDone, ...form } = props;
  const typedIn = useRef(false);

  function dismiss(): void {
    if (!typedIn.current || window.confirm("Close without saving what you typed?")) onClose();
  }

  function finish(value: Value): void {
    onClose();
    onDone?.(value);
  }

  return (
    <Modal title={title} description={description} wide={wide} onClose={dismiss}>
      <div onInput={() => (typedIn.current = true)}>
        <ActionForm {...form} onCancel={onClose} onDone={finish} />
      </div>
    </Modal>
  );
}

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
      <Button {...button} onClick={() => setOpen(true)} />
      {open && <FormModal {...modal} onClose={() => setOpen(false)} />}
    </>
  );
}
