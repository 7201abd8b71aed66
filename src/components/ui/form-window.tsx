import { type ReactNode, useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { ActionForm, type ActionFormProps } from "./action-form";
import { type ModalProps, ModalWindow } from "./modal-window";

export type FormModalProps<Input extends FieldValues, Value> = ModalProps &
  Omit<ActionFormProps<Input, Value>, "onCancel">;

/** A form in a modal, which closes when the form succeeds. */
export function FormWindow<Input extends FieldValues, Value>(props: FormModalProps<Input, Value>): ReactNode {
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
    <ModalWindow title={title} description={description} wide={wide} onClose={dismiss}>
      <div onInput={() => (typedIn.current = true)}>
        <ActionForm {...form} onCancel={onClose} onDone={finish} />
      </div>
    </ModalWindow>
  );
}
